import type { MealSlot } from '../diary/mealSlot';
import type { FoodItem } from '../food/foodItem';
import type { NutrientKey, Nutrients } from '../nutrition/nutrients';
import type { Goal } from '../profile/profile';
import type { MacroTargets } from '../targets/macroTargets';

/** How well a meal fits in each situation. */
export const FIT_LEVELS = {
  allergen: 'avoid',
  possibleAllergen: 'check',
  unresolvedLine: 'incomplete',
  unknownMacros: 'incomplete',
  lowTarget: 'caution',
  overTarget: 'over',
  overTargetUnrestricted: 'over',
  smallExtra: 'over',
  largeMeal: 'partial',
  nutrientExcess: 'partial',
  smallMeal: 'partial',
  lowProtein: 'partial',
  lowCarbs: 'partial',
  lowFibre: 'partial',
  fasting: 'fasting',
  proteinRemaining: 'good',
  caloriesRemaining: 'good',
  dayComplete: 'good',
  balanced: 'good',
} as const;
export type VerdictSituation = keyof typeof FIT_LEVELS;

/** The reason for a goal fit and one change. It has no wording, so every coach states the same numbers. */
export interface Verdict {
  situation: VerdictSituation;
  /** The item that the change applies to. */
  itemName?: string;
  allergy?: string;
  /** The nutrient that `amount`, `reference` and `change` measure; kcal when absent. */
  key?: NutrientKey;
  amount?: number;
  /** The limit or the aim that `amount` is compared with. */
  reference?: number;
  /** The amount that the change adds or removes. */
  change?: number;
  remainingKcal?: number;
}

/** The rest of the meal's day. No figure includes the meal itself. */
export interface DayContext {
  targets: Pick<MacroTargets, 'kcal' | 'proteinG'>;
  consumed: Nutrients;
  slot: MealSlot;
  slotKcal: number;
  /** Suppresses every verdict that asks the user to eat more. */
  isFasting: boolean;
  /** False suppresses every verdict that asks the user to eat fewer calories. */
  canRestrictEnergy: boolean;
}

export interface MealInput {
  items: readonly FoodItem[];
  goals: readonly Goal[];
  allergies: readonly string[];
  /** Ingredient lines that have no item. */
  unresolvedLines?: readonly string[];
  /** Absent on the server, which knows neither the targets nor the diary. */
  day?: DayContext;
}

export interface RuleInput extends MealInput {
  totals: Nutrients;
  /** The one of `goals` that selects the thresholds. */
  goal: Goal;
}
