import { findAllergenWarnings } from '../allergens/allergenWarnings';
import type { LocalDate } from '../common/dates';
import { getDietExclusions } from '../diets/dietRules';
import { detectFoodCategories } from '../diets/foodCategories';
import type { FoodCategory } from '../food/foodCategory';
import type { DietPreference } from '../profile/profile';

import type { PlanContext } from './planContext';
import type { PlanRecipe } from './planRecipe';

export type Restriction =
  | { kind: 'allergy'; value: string }
  | { kind: 'diet'; value: DietPreference }
  | { kind: 'fast'; value: FoodCategory };

// Detection scans text and costs more than the search itself, so its results are cached.
const categoryCache = new WeakMap<PlanRecipe, FoodCategory[]>();
const allergyCache = new WeakMap<PlanRecipe, Map<string, string[]>>();

function hasAnyCategory(planRecipe: PlanRecipe, exclusions: readonly FoodCategory[]): boolean {
  if (exclusions.length === 0) {
    return false;
  }
  const categories = categoryCache.get(planRecipe) ?? detectFoodCategories(planRecipe.item);
  categoryCache.set(planRecipe, categories);
  return categories.some(category => exclusions.includes(category));
}

/** Both warning levels count: a recipe that only may contain an allergen is excluded too. */
function listTriggeredAllergies(planRecipe: PlanRecipe, allergies: readonly string[]): string[] {
  const cacheKey = allergies.join('\n');
  const results = allergyCache.get(planRecipe) ?? new Map<string, string[]>();
  const triggered =
    results.get(cacheKey) ??
    findAllergenWarnings([planRecipe.item], [{ allergies }]).map(warning => warning.allergy);
  allergyCache.set(planRecipe, results.set(cacheKey, triggered));
  return triggered;
}

/** Returns each allergy, diet and fast that `planRecipe` violates on `date`. */
export function listViolatedRestrictions(
  planRecipe: PlanRecipe,
  date: LocalDate,
  context: PlanContext,
): Restriction[] {
  return [
    ...listTriggeredAllergies(planRecipe, context.allergies).map((value): Restriction => ({
      kind: 'allergy',
      value,
    })),
    ...context.preferences
      .filter(preference => hasAnyCategory(planRecipe, getDietExclusions([preference])))
      .map((value): Restriction => ({ kind: 'diet', value })),
    ...(context.fastExclusions[date] ?? [])
      .filter(category => hasAnyCategory(planRecipe, [category]))
      .map((value): Restriction => ({ kind: 'fast', value })),
  ];
}

/** Returns a function that lists the recipes that violate no restriction on a date. */
export function createAllowedRecipeFilter(context: PlanContext): (date: LocalDate) => PlanRecipe[] {
  const dietExclusions = getDietExclusions(context.preferences);
  const planRecipes = [...context.recipes.values()].filter(
    planRecipe =>
      !hasAnyCategory(planRecipe, dietExclusions) &&
      listTriggeredAllergies(planRecipe, context.allergies).length === 0,
  );
  return date => {
    const exclusions = context.fastExclusions[date] ?? [];
    return planRecipes.filter(planRecipe => !hasAnyCategory(planRecipe, exclusions));
  };
}
