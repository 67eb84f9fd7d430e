import {
  buildPlanContext,
  buildUserRecipe,
  buildWeekRequest,
  PLAN_WEEK_START,
} from '../../../test/support/planBuilders';
import { findAllergenWarnings } from '../allergens/allergenWarnings';
import { listRecipeItems } from '../recipes/recipeItem';

import { summarizeBudget } from './budget';
import { summarizeDay } from './dayTargets';
import { generateWeek } from './generateWeek';
import { buildRecipeIndex } from './planRecipe';
import { applySwap, listBestFits, suggestServings, suggestSwaps } from './swapSuggestions';

const context = buildPlanContext({ allergies: ['milk'], portionFactors: [1, 1] });
const request = buildWeekRequest({ budgetPerWeek: 15_000 });
const week = generateWeek(request, context);
const dinner = week.meals.find(meal => meal.slot === 'dinner');
const suggestions = suggestSwaps(dinner, week.meals, context);

const applySuggestion = suggestion => applySwap(suggestion, dinner, week.meals, context);

describe('suggestSwaps', () => {
  test('omits the current recipe', () => {
    expect(suggestions.map(({ planRecipe }) => planRecipe.recipe.id)).not.toContain(
      dinner.recipeId,
    );
  });

  test('omits each recipe that triggers an allergy', () => {
    const items = suggestions.flatMap(({ planRecipe }) => listRecipeItems(planRecipe.recipe));

    expect(findAllergenWarnings(items, [{ allergies: ['milk'] }])).toEqual([]);
  });

  test('keeps the day within 5% of the target with each of the first ten portions', () => {
    const summaries = suggestions.slice(0, 10).map(suggestion =>
      summarizeDay(
        applySuggestion(suggestion).filter(meal => meal.date === dinner.date),
        context,
      ),
    );

    expect(summaries.map(summary => summary.isKcalOnTarget)).toEqual(Array(10).fill(true));
  });

  test('predicts the change of the plan cost', () => {
    const { cost } = summarizeBudget(
      { ...request, meals: applySuggestion(suggestions[0]) },
      context,
    );

    expect(suggestions[0].costChange).toBe(cost - week.cost);
  });

  test('leaves costChange undefined for a recipe with an unpriced ingredient', () => {
    const recipes = buildRecipeIndex([buildUserRecipe('own', ['200 g venison', '300 g potatoes'])]);

    const suggestion = suggestSwaps(dinner, week.meals, { ...context, recipes }).find(
      ({ planRecipe }) => planRecipe.recipe.id === 'own',
    );

    expect(suggestion.costChange).toBeUndefined();
  });
});

test('suggestServings returns one serving of a dinner on an empty day', () => {
  const position = { id: 'new', date: PLAN_WEEK_START, slot: 'dinner' };

  expect(suggestServings(context.recipes.get('koshari'), position, [], context)).toBe(1);
});

describe('applySwap', () => {
  const lunch = week.meals.find(meal => meal.leftoverOfId === dinner.id);

  function swapDinner(recipeId, swapContext = context) {
    const meals = applySwap(
      { planRecipe: context.recipes.get(recipeId), servings: 1 },
      dinner,
      week.meals,
      swapContext,
    );
    return {
      dinner: meals.find(({ id }) => id === dinner.id),
      lunch: meals.find(({ id }) => id === lunch.id),
    };
  }

  test('marks the swapped meal as placed by the user', () => {
    expect(swapDinner('koshari').dinner).toMatchObject({ recipeId: 'koshari', source: 'user' });
  });

  test('gives the leftovers the new recipe', () => {
    expect(swapDinner('koshari').lunch.recipeId).toBe('koshari');
  });

  test('leaves the next lunch unchanged when it is logged', () => {
    const loggedLunch = { ...lunch, loggedEntryId: 'entry' };
    const choice = { planRecipe: context.recipes.get('koshari'), servings: 1 };

    expect(applySwap(choice, dinner, [dinner, loggedLunch], context)).toContain(loggedLunch);
  });

  test('leaves the next lunch unchanged when isGoodAsLeftovers is false', () => {
    expect(swapDinner('garlic-shrimp-zucchini-rice').lunch).toBe(lunch);
  });

  test("leaves the next lunch unchanged when the new recipe breaks that day's fast", () => {
    const fastContext = { ...context, fastExclusions: { [lunch.date]: ['meat'] } };

    expect(swapDinner('arroz-con-pollo', fastContext).lunch).toBe(lunch);
  });
});

describe('listBestFits', () => {
  const suggestions = [900, 150, -400, 300, -20].map(costChange => ({ costChange }));
  const listCostChanges = remainingBudget =>
    listBestFits(suggestions, remainingBudget).map(suggestion => suggestion.costChange);

  test('lists the suggestions within the remaining budget first, in their order', () => {
    expect(listCostChanges(200)).toEqual([150, -400, -20, 300]);
  });

  test('lists the largest saving first when the week is over budget', () => {
    expect(listCostChanges(-1000)).toEqual([-400, -20, 150, 300]);
  });
});
