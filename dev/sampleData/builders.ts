import { buildFoodEntry, type FoodEntryDraft } from '../../src/domain/diary/buildFoodEntry';
import type { FoodEntry } from '../../src/domain/diary/foodEntry';
import type { SleepEntry, WaterEntry, WeightEntry, Workout } from '../../src/domain/diary/records';
import type { FoodItem } from '../../src/domain/food/foodItem';
import type { Profile } from '../../src/domain/profile/profile';
import type { MacroTargets } from '../../src/domain/targets/macroTargets';

/** The default date of the builders and of the test clock: a Tuesday. */
export const TODAY = '2027-01-12';
export const YESTERDAY = '2027-01-11';
export const TOMORROW = '2027-01-13';
export const NOW = `${TODAY}T13:00:00`;

let idCount = 0;

function createId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile-1',
    weightKg: 70,
    heightCm: 170,
    activity: 'moderate',
    goals: ['maintain'],
    allergies: [],
    budgetPerWeek: 15_000,
    currency: 'USD',
    householdSize: 1,
    preferences: [],
    units: 'metric',
    theme: 'light',
    coachId: 'grace',
    createdAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildTargets(overrides: Partial<MacroTargets> = {}): MacroTargets {
  return {
    kcal: 2100,
    proteinG: 130,
    carbsG: 236,
    fatG: 70,
    waterMl: 2800,
    waterOverride: false,
    ...overrides,
  };
}

export function buildItem(overrides: Partial<FoodItem> = {}): FoodItem {
  return {
    name: 'White rice',
    grams: 100,
    nutrients: { kcal: 130, proteinG: 2.7, carbsG: 28, fatG: 0.3, micros: {} },
    edited: false,
    nutrientSource: 'usda',
    ...overrides,
  };
}

export function buildEntry({
  id = createId(),
  ...overrides
}: Partial<FoodEntryDraft & { id: string }> = {}): FoodEntry {
  return buildFoodEntry(id, {
    date: TODAY,
    slot: 'lunch',
    source: 'manual',
    items: [buildItem()],
    ...overrides,
  });
}

export function buildWaterEntry(overrides: Partial<WaterEntry> = {}): WaterEntry {
  return { id: createId(), date: TODAY, ml: 250, source: 'quick', ...overrides };
}

export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    id: createId(),
    date: TODAY,
    type: 'Running',
    minutes: 35,
    intensity: 'medium',
    ...overrides,
  };
}

export function buildSleepEntry(overrides: Partial<SleepEntry> = {}): SleepEntry {
  return { id: createId(), date: TODAY, minutes: 450, quality: 'good', ...overrides };
}

export function buildWeightEntry(overrides: Partial<WeightEntry> = {}): WeightEntry {
  return { id: createId(), date: TODAY, weightKg: 70, ...overrides };
}
