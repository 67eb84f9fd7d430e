import type { MealSlot } from '../../diary/mealSlot';
import type { PlanRecipe } from '../planRecipe';

/** Outweighs every other penalty, so a limit is exceeded only when no candidate is within it. */
const LIMIT_PENALTY = 100_000;
const ADJACENT_DAY_PENALTY = 1.5;

interface RepeatRule {
  maxCookCount: number;
  /** The least number of days between two dates on which the recipe is cooked. */
  minIntervalDays: number;
  /** Added for each other time that the recipe is cooked. */
  recipePenalty: number;
  /** Added for each other dish that has the same main food. */
  foodPenalty: number;
  /** Replaces `foodPenalty` when that dish is on the same or an adjacent day. */
  nearbyFoodPenalty: number;
}

const MAIN_MEAL_RULE: RepeatRule = {
  maxCookCount: 2,
  minIntervalDays: 3,
  recipePenalty: 10,
  foodPenalty: 0.6,
  nearbyFoodPenalty: 2,
};
const SMALL_MEAL_RULE: RepeatRule = {
  maxCookCount: 3,
  minIntervalDays: 1,
  recipePenalty: 0.6,
  foodPenalty: 0.15,
  nearbyFoodPenalty: 0.5,
};
const REPEAT_RULES: Record<MealSlot, RepeatRule> = {
  breakfast: SMALL_MEAL_RULE,
  lunch: MAIN_MEAL_RULE,
  dinner: MAIN_MEAL_RULE,
  snack: SMALL_MEAL_RULE,
};

function addOccurrence<Key>(occurrences: Map<Key, number[]>, key: Key, dayIndex: number): void {
  occurrences.set(key, [...(occurrences.get(key) ?? []), dayIndex]);
}

function removeOccurrence<Key>(occurrences: Map<Key, number[]>, key: Key, dayIndex: number): void {
  const dayIndexes = occurrences.get(key) ?? [];
  dayIndexes.splice(dayIndexes.indexOf(dayIndex), 1);
  if (dayIndexes.length === 0) {
    occurrences.delete(key);
  }
}

/** Records the days on which each recipe and main food is cooked, and penalises repetition. */
export class VarietyTracker {
  /** Keyed by title, so that the user's copy of a library recipe counts as the same recipe. */
  private readonly dayIndexesByTitle = new Map<string, number[]>();
  private readonly dayIndexesByFood = new Map<string, number[]>();

  constructor(private readonly minRecipeCount: number) {}

  addRecipe({ recipe, mainFoods }: PlanRecipe, dayIndex: number): void {
    addOccurrence(this.dayIndexesByTitle, recipe.title, dayIndex);
    mainFoods.forEach(food => addOccurrence(this.dayIndexesByFood, food, dayIndex));
  }

  removeRecipe({ recipe, mainFoods }: PlanRecipe, dayIndex: number): void {
    removeOccurrence(this.dayIndexesByTitle, recipe.title, dayIndex);
    mainFoods.forEach(food => removeOccurrence(this.dayIndexesByFood, food, dayIndex));
  }

  /** Returns the penalty for adding `planRecipe` in `slot` on the day `dayIndex`. */
  calculatePenalty({ recipe, mainFoods }: PlanRecipe, slot: MealSlot, dayIndex: number): number {
    const rule = REPEAT_RULES[slot];
    const recipeDayIndexes = this.dayIndexesByTitle.get(recipe.title);
    let penalty = recipeDayIndexes
      ? this.calculateRepeatPenalty(recipeDayIndexes, rule, dayIndex)
      : 0;
    for (const food of mainFoods) {
      for (const otherDayIndex of this.dayIndexesByFood.get(food) ?? []) {
        const isNearby = Math.abs(otherDayIndex - dayIndex) <= 1;
        penalty += isNearby ? rule.nearbyFoodPenalty : rule.foodPenalty;
      }
    }
    return penalty;
  }

  private calculateRepeatPenalty(
    dayIndexes: readonly number[],
    rule: RepeatRule,
    dayIndex: number,
  ): number {
    const exceededLimitCount =
      Math.max(0, dayIndexes.length + 1 - rule.maxCookCount) +
      Number(dayIndexes.some(other => Math.abs(other - dayIndex) < rule.minIntervalDays)) +
      Number(this.dayIndexesByTitle.size < this.minRecipeCount);
    const isAdjacent = dayIndexes.includes(dayIndex - 1) || dayIndexes.includes(dayIndex + 1);
    return (
      LIMIT_PENALTY * exceededLimitCount +
      rule.recipePenalty * dayIndexes.length +
      (isAdjacent ? ADJACENT_DAY_PENALTY : 0)
    );
  }
}
