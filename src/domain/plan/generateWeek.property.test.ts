import fc from 'fast-check';

import {
  buildPlanContext,
  buildWeekRequest,
  PLAN_DATES,
  PLAN_WEEK_START,
} from '../../../test/support/planBuilders';
import { ALLERGEN_IDS } from '../allergens/allergen';
import { findAllergenWarnings } from '../allergens/allergenWarnings';
import { sumBy } from '../common/math';
import { getDietExclusions } from '../diets/dietRules';
import { findExcludedCategories } from '../diets/foodCategories';
import { FOOD_CATEGORIES } from '../food/foodCategory';
import { CURRENCIES, DIET_PREFERENCES } from '../profile/profile';
import { getLibraryRecipe } from '../recipes/library';
import { buildRecipeItem, listRecipeItems } from '../recipes/recipeItem';
import { buildShoppingList } from '../shopping/shoppingList';
import { KCAL_TARGET_RANGE } from '../targets/macroTargets';

import { summarizeDay } from './dayTargets';
import { generateWeek } from './generateWeek';
import { plannedMealSchema } from './plannedMeal';

const profileArbitrary = fc.record({
  kcal: fc.integer(KCAL_TARGET_RANGE),
  proteinG: fc.integer({ min: 0, max: 250 }),
  memberFactors: fc.array(fc.constantFrom(0.5, 0.75, 1, 1.43), { maxLength: 6 }),
  allergies: fc.subarray([...ALLERGEN_IDS, 'kiwi', 'mushrooms', 'mustard'], { maxLength: 4 }),
  preferences: fc.subarray([...DIET_PREFERENCES], { maxLength: 2 }),
  fastExclusions: fc.dictionary(fc.constantFrom(...PLAN_DATES), fc.subarray([...FOOD_CATEGORIES])),
  currency: fc.constantFrom(...CURRENCIES),
  budgetPerWeek: fc.integer({ min: 0, max: 60_000 }),
  seed: fc.integer(),
});

function assertForAllWeeks(assertWeek) {
  const property = fc.property(profileArbitrary, profile => {
    const { kcal, proteinG, memberFactors, currency, budgetPerWeek, seed, ...restrictions } =
      profile;
    const context = buildPlanContext({
      ...restrictions,
      targets: { kcal, proteinG },
      portionFactors: [1, ...memberFactors],
      prices: { currency, overrides: [] },
    });
    const week = generateWeek(buildWeekRequest({ budgetPerWeek, seed }), context);
    const days = PLAN_DATES.map(date => ({
      date,
      meals: week.meals.filter(meal => meal.date === date),
    }));
    assertWeek({ week, days, context });
  });
  fc.assert(property, { seed: 6, numRuns: 40 });
}

const listIngredientItems = meals =>
  meals.flatMap(meal => listRecipeItems(getLibraryRecipe(meal.recipeId)));

test('no ingredient triggers an allergy of the household', () => {
  assertForAllWeeks(({ week, context }) => {
    expect(
      findAllergenWarnings(listIngredientItems(week.meals), [{ allergies: context.allergies }]),
    ).toEqual([]);
  });
});

test('no ingredient violates a diet or the fast of its date', () => {
  assertForAllWeeks(({ days, context }) => {
    for (const { date, meals } of days) {
      const exclusions = [
        ...getDietExclusions(context.preferences),
        ...(context.fastExclusions[date] ?? []),
      ];
      expect(findExcludedCategories(listIngredientItems(meals), exclusions)).toEqual([]);
    }
  });
});

test('each day is within 5% of the calorie target at any budget', () => {
  assertForAllWeeks(({ days, context }) => {
    for (const { meals } of days) {
      const kcal = sumBy(
        meals,
        meal => buildRecipeItem(getLibraryRecipe(meal.recipeId), meal.servings).nutrients.kcal,
      );
      expect(Math.abs(kcal / context.targets.kcal - 1)).toBeLessThanOrEqual(0.05);
    }
  });
});

test('each day has at least 400 g of fruit and vegetables per 2,000 kcal', () => {
  assertForAllWeeks(({ days, context }) => {
    for (const { meals } of days) {
      expect(summarizeDay(meals, context).totals.produceG).toBeGreaterThanOrEqual(
        (context.targets.kcal * 400) / 2000,
      );
    }
  });
});

test('a week has at least 12 different recipes', () => {
  assertForAllWeeks(({ week }) => {
    expect(new Set(week.meals.map(meal => meal.recipeId)).size).toBeGreaterThanOrEqual(12);
  });
});

test('each meal satisfies plannedMealSchema, which requires quarter servings', () => {
  assertForAllWeeks(({ week }) => {
    expect(plannedMealSchema.array().safeParse(week.meals).error).toBeUndefined();
  });
});

test('the shopping list total equals the plan cost', () => {
  assertForAllWeeks(({ week, context }) => {
    const request = {
      weekStart: PLAN_WEEK_START,
      meals: week.meals,
      savedItems: [],
      units: 'imperial',
    };
    expect(buildShoppingList(request, context).total).toBe(week.cost);
  });
});
