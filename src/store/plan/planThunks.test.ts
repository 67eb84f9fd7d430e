import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/sampleData/builders';
import { buildSampleFast } from '../../../dev/sampleData/fasts';
import { openTestStore } from '../../../test/support/openTestStore';
import {
  buildPlannedMeal,
  buildUserRecipe,
  PLAN_DATES,
  PLAN_WEEK_START,
} from '../../../test/support/planBuilders';
import { detectItemAllergens } from '../../domain/allergens/detectAllergens';
import { removeDuplicates } from '../../domain/common/arrays';
import { findExcludedCategories } from '../../domain/diets/foodCategories';
import { invertMealChange } from '../../domain/plan/mealChange';
import { recipeRemoved, recipeSaved } from '../recipes/recipesSlice';
import { selectShoppingList } from '../shopping/shoppingSelectors';

import { selectTemplateItems } from './mealSelectors';
import { selectWeekMeals } from './planContextSelectors';
import { mealsChanged } from './planSlice';
import { generatePlanWeek, saveMeals } from './planThunks';

async function openPlan(options = {}) {
  const { store } = await openTestStore(options);
  const getMeals = () => selectWeekMeals(store.getState(), PLAN_WEEK_START);
  return {
    store,
    getMeals,
    getItems: () => selectTemplateItems(store.getState(), getMeals()),
    generateMeals: () => store.dispatch(generatePlanWeek(PLAN_WEEK_START)),
  };
}

describe('generatePlanWeek', () => {
  test('fills the dates from today on', async () => {
    const { generateMeals, getMeals } = await openPlan();

    generateMeals();

    expect(removeDuplicates(getMeals().map(meal => meal.date))).toEqual(PLAN_DATES.slice(1));
  });

  test('gives other recipes on a second call', async () => {
    const { generateMeals, getMeals } = await openPlan();
    generateMeals();
    const firstRecipeIds = getMeals().map(meal => meal.recipeId);

    generateMeals();

    expect(getMeals().map(meal => meal.recipeId)).not.toEqual(firstRecipeIds);
  });

  test.each([
    ['that the user placed', buildPlannedMeal({ date: TOMORROW })],
    ['of a past date', buildPlannedMeal({ date: YESTERDAY, source: 'generated' })],
  ])('keeps a meal %s', async (_description, meal) => {
    const { generateMeals } = await openPlan({ slices: { plan: { meals: [meal] } } });

    expect(generateMeals().change.removed).toEqual([]);
  });

  test('returns a change whose inverse restores the previous week', async () => {
    const { store, generateMeals, getMeals } = await openPlan();
    generateMeals();
    const previousMeals = getMeals();

    store.dispatch(mealsChanged(invertMealChange(generateMeals().change)));

    expect(getMeals()).toEqual(previousMeals);
  });

  test("excludes a household member's allergen", async () => {
    const members = [{ id: 'tom', name: 'Tom', portionFactor: 1, allergies: ['milk'] }];
    const { generateMeals, getItems } = await openPlan({ slices: { household: { members } } });

    generateMeals();

    expect(detectItemAllergens(getItems()).map(tag => tag.id)).not.toContain('milk');
  });

  test('excludes the categories of an active fast', async () => {
    const fast = buildSampleFast('daniel');
    const { generateMeals, getItems } = await openPlan({ slices: { fasts: { fasts: [fast] } } });

    generateMeals();

    expect(findExcludedCategories(getItems(), fast.exclusions)).toEqual([]);
  });
});

test('saveMeals refuses to move a meal to a past date', async () => {
  const meal = buildPlannedMeal({ date: TODAY });
  const { store, getMeals } = await openPlan({ slices: { plan: { meals: [meal] } } });

  store.dispatch(saveMeals([{ ...meal, date: YESTERDAY }]));

  expect(getMeals()).toEqual([meal]);
});

describe('a planned recipe of the user', () => {
  const slices = {
    recipes: { recipes: [buildUserRecipe('soup', ['1 onion'])] },
    plan: { meals: [buildPlannedMeal({ date: TODAY, recipeId: 'soup' })] },
  };

  test('changes the shopping list when it is edited', async () => {
    const { store } = await openPlan({ slices });

    store.dispatch(recipeSaved(buildUserRecipe('soup', ['3 onions'])));

    expect(selectShoppingList(store.getState(), PLAN_WEEK_START).sections).toMatchObject([
      { rows: [{ item: { name: 'Onions', quantity: '3' } }] },
    ]);
  });

  test('leaves the shopping list when it is deleted', async () => {
    const { store } = await openPlan({ slices });

    store.dispatch(recipeRemoved('soup'));

    expect(selectShoppingList(store.getState(), PLAN_WEEK_START).sections).toEqual([]);
  });
});
