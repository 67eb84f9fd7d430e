import { addLocalDays, type LocalDate } from '../../src/domain/common/dates';
import { MILESTONES, type Streak } from '../../src/domain/streak/streak';

import { buildWaterEntry } from './builders';
import { buildSampleHistory } from './sampleHistory';
import type { StoredData } from './storedData';

export const TEN_YEARS_IN_DAYS = 3650;

export function buildStreak(current: number, lastOpenDate: LocalDate): Streak {
  return {
    current,
    best: current,
    lastOpenDate,
    celebrated: MILESTONES.filter(day => day <= current),
  };
}

/** An athlete with `dayCount` days of history, who has logged breakfast and lunch on `today`. */
export function buildAthleteData(today: LocalDate, dayCount: number): StoredData {
  const history = buildSampleHistory(today, dayCount);
  return {
    profile: { nickname: 'Ruth', goals: ['performance'], sex: 'female', birthYear: 1992 },
    slices: { streak: buildStreak(12, today) },
    diary: {
      ...history,
      foods: history.foods.filter(
        ({ date, slot }) => date < today || slot === 'breakfast' || slot === 'lunch',
      ),
      water: [
        ...history.water.filter(({ date }) => date < today),
        buildWaterEntry({ date: today, ml: 1500 }),
      ],
    },
  };
}

/** A peanut-free household of five, whose streak reaches day 7 on `today`. */
export function buildFamilyData(today: LocalDate): StoredData {
  const yesterday = addLocalDays(today, -1);
  return {
    profile: {
      allergies: ['peanut'],
      householdSize: 5,
      budgetPerWeek: 15_000,
      units: 'imperial',
      coachId: 'bible',
    },
    targets: { kcal: 2000, proteinG: 85, carbsG: 264, fatG: 67 },
    slices: { streak: buildStreak(6, yesterday) },
    diary: buildSampleHistory(yesterday, 6),
  };
}
