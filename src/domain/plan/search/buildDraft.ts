import { countDaysBetween, type LocalDate } from '../../common/dates';
import { sumBy } from '../../common/math';
import type { RandomGenerator } from '../../common/random';
import { MEAL_SLOTS, type MealSlot } from '../../diary/mealSlot';
import { getPreferredMinutes, isWeekday } from '../cookingTime';
import { calculateDayTargets, listServingAmounts, SLOT_ENERGY_SHARES } from '../dayTargets';
import type { PlanContext } from '../planContext';
import type { PlannedMeal } from '../plannedMeal';
import { createAllowedRecipeFilter } from '../restrictions';

import {
  fitServings,
  sumDraftDay,
  type Dish,
  type Draft,
  type DraftDay,
  type DraftMeal,
} from './draft';

const MIN_MEAL_KCAL = 90;
/** A snack with more calories than this is planned as two snacks. */
const MAX_SNACK_KCAL = 360;
const MIN_LEFTOVER_CANDIDATE_COUNT = 4;

interface SlotEnergy {
  slot: MealSlot;
  idealKcal: number;
}

/** Divides `kcal` among `slots`, and drops the smallest slot while its share is too small to serve. */
function divideEnergy(kcal: number, slots: readonly MealSlot[]): SlotEnergy[] {
  const totalShare = sumBy(slots, slot => SLOT_ENERGY_SHARES[slot]);
  const energies = slots.map(slot => ({
    slot,
    idealKcal: (kcal * SLOT_ENERGY_SHARES[slot]) / totalShare,
  }));
  const [smallest] = [...energies].sort(
    (first, second) => SLOT_ENERGY_SHARES[first.slot] - SLOT_ENERGY_SHARES[second.slot],
  );
  if (smallest && smallest.idealKcal < MIN_MEAL_KCAL) {
    return divideEnergy(
      kcal,
      slots.filter(slot => slot !== smallest.slot),
    );
  }
  return energies.flatMap(({ slot, idealKcal }) => {
    const mealCount = slot === 'snack' && idealKcal > MAX_SNACK_KCAL ? 2 : 1;
    return Array.from({ length: mealCount }, () => ({ slot, idealKcal: idealKcal / mealCount }));
  });
}

function buildMeals(
  day: DraftDay,
  emptySlots: readonly MealSlot[],
  random: RandomGenerator,
): DraftMeal[] {
  const { allowedRecipes } = day;
  const fillableSlots = emptySlots.filter(slot =>
    allowedRecipes.some(({ slots }) => slots.includes(slot)),
  );
  const remainingKcal = day.targets.kcal - sumDraftDay(day).kcal;
  return divideEnergy(remainingKcal, fillableSlots).flatMap(({ slot, idealKcal }) => {
    const candidates = allowedRecipes.filter(({ slots }) => slots.includes(slot));
    const planRecipe = candidates[Math.floor(random() * candidates.length)];
    return planRecipe
      ? {
          day,
          slot,
          idealKcal,
          candidates,
          planRecipe,
          servings: fitServings(planRecipe, idealKcal),
        }
      : [];
  });
}

/** A dinner also supplies the next day's lunch on a weekday, or on any day for one person. */
function buildDish(meal: DraftMeal, meals: readonly DraftMeal[], personCount: number): Dish {
  const dish = {
    meal,
    candidates: meal.candidates,
    preferredMinutes: getPreferredMinutes(meal.day.date, meal.slot),
  };
  const nextLunch = meals.find(
    ({ day, slot }) => slot === 'lunch' && day.index === meal.day.index + 1,
  );
  if (meal.slot !== 'dinner' || !nextLunch || (personCount > 1 && !isWeekday(nextLunch.day.date))) {
    return dish;
  }
  const allowedNextDay = new Set(nextLunch.day.allowedRecipes);
  const candidates = meal.candidates.filter(
    candidate => candidate.isGoodAsLeftovers && allowedNextDay.has(candidate),
  );
  return candidates.length >= MIN_LEFTOVER_CANDIDATE_COUNT
    ? { ...dish, leftoverMeal: nextLunch, candidates }
    : dish;
}

/** Returns a random allowed recipe for each slot of `dates` that `keptMeals` leave empty. */
export function buildDraft(
  dates: readonly LocalDate[],
  keptMeals: readonly PlannedMeal[],
  context: PlanContext,
  random: RandomGenerator,
): Draft {
  const listAllowedRecipes = createAllowedRecipeFilter(context);
  const days = dates.map(date => {
    const dayMeals = keptMeals.filter(meal => meal.date === date);
    const day: DraftDay = {
      date,
      index: countDaysBetween(dates[0] ?? date, date),
      targets: calculateDayTargets(dayMeals, context),
      allowedRecipes: listAllowedRecipes(date),
      keptAmounts: listServingAmounts(dayMeals, context),
      meals: [],
    };
    const emptySlots = MEAL_SLOTS.filter(slot => dayMeals.every(meal => meal.slot !== slot));
    day.meals = buildMeals(day, emptySlots, random);
    return day;
  });
  const meals = days.flatMap(day => day.meals);
  const dishes = meals.map(meal => buildDish(meal, meals, context.portionFactors.length));
  const cookedDishes = dishes.filter(({ meal }) =>
    dishes.every(other => other.leftoverMeal !== meal),
  );
  return {
    days: days.filter(day => day.meals.length > 0),
    dishes: cookedDishes.sort((first, second) => second.meal.idealKcal - first.meal.idealKcal),
  };
}
