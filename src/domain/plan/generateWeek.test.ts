import {
  buildPlanContext,
  buildPlannedMeal,
  buildUserRecipe,
  buildWeekRequest,
  PLAN_DATES,
} from '../../../test/support/planBuilders';

import { summarizeDay } from './dayTargets';
import { generateWeek } from './generateWeek';
import { findLeftoverSource } from './plannedMeal';
import { buildRecipeIndex } from './planRecipe';

const [MONDAY, TUESDAY, , , FRIDAY] = PLAN_DATES;
const context = buildPlanContext();
const familyContext = buildPlanContext({
  portionFactors: [1, 1, 0.75, 0.75, 0.75],
  allergies: ['peanut'],
});

const listDayMeals = (week, date) => week.meals.filter(meal => meal.date === date);
const listRecipeIds = week => [...new Set(week.meals.map(meal => meal.recipeId))];
const filterRecipes = (recipes, predicate) =>
  new Map([...recipes].filter(([, planRecipe]) => predicate(planRecipe)));

describe('seed', () => {
  test('returns the same week for the same seed', () => {
    expect(generateWeek(buildWeekRequest(), context)).toEqual(
      generateWeek(buildWeekRequest(), context),
    );
  });

  test('replaces most recipes when generating again with another seed', () => {
    const first = generateWeek(buildWeekRequest(), context);
    const second = generateWeek(buildWeekRequest({ seed: 2, meals: first.meals }), context);

    const sharedIds = listRecipeIds(second).filter(id => listRecipeIds(first).includes(id));
    expect(sharedIds.length).toBeLessThan(listRecipeIds(second).length / 2);
  });

  test('returns another week for another seed when the budget cannot be met', () => {
    const [first, second] = [1, 2].map(seed =>
      generateWeek(buildWeekRequest({ seed, budgetPerWeek: 0 }), familyContext).meals.map(
        meal => meal.recipeId,
      ),
    );

    expect(second).not.toEqual(first);
  });
});

describe('budget', () => {
  test.each([1, 2, 3])('feeds five people without peanuts for $135 with seed %i', seed => {
    expect(
      generateWeek(buildWeekRequest({ seed, budgetPerWeek: 13_500 }), familyContext).cost,
    ).toBeLessThanOrEqual(13_500);
  });

  test.each([0, 1, 2])('cooks no dinner on consecutive days to save money with seed %i', seed => {
    const week = generateWeek(buildWeekRequest({ seed, budgetPerWeek: 0 }), familyContext);

    const dinnerIds = week.meals.filter(meal => meal.slot === 'dinner').map(meal => meal.recipeId);
    expect(dinnerIds.filter((id, index) => id === dinnerIds[index + 1])).toEqual([]);
  });

  test('reports cost minus budget as the shortfall when the budget cannot be met', () => {
    const week = generateWeek(buildWeekRequest({ budgetPerWeek: 2000 }), familyContext);

    expect(week.shortfall).toBe(week.cost - 2000);
  });

  test('returns a week under $120 for five people when the budget cannot be met', () => {
    expect(
      generateWeek(buildWeekRequest({ budgetPerWeek: 2000 }), familyContext).cost,
    ).toBeLessThan(12_000);
  });

  test('allows three sevenths of the budget when three dates remain', () => {
    const request = buildWeekRequest({ dates: PLAN_DATES.slice(4), budgetPerWeek: 7000 });

    expect(generateWeek(request, context).budget).toBe(3000);
  });

  test('avoids a grocery whose price the user has raised', () => {
    const prices = { currency: 'USD', overrides: [{ id: 'banana', currency: 'USD', price: 5000 }] };

    expect(
      listRecipeIds(generateWeek(buildWeekRequest(), buildPlanContext({ prices }))).join(),
    ).not.toContain('banana');
  });
});

describe('existing meals', () => {
  test.each([
    ['placed by the user', { source: 'user' }],
    ['logged', { source: 'generated', loggedEntryId: 'entry' }],
    ['annotated', { source: 'generated', note: 'Ruth is coming' }],
  ])('keeps a meal that is %s as the only one in its slot', (_, fields) => {
    const meal = buildPlannedMeal(fields);

    const week = generateWeek(buildWeekRequest({ meals: [meal] }), context);

    expect(listDayMeals(week, MONDAY).filter(({ slot }) => slot === 'dinner')).toEqual([meal]);
  });

  test('keeps the day on target around a double portion that the user placed', () => {
    const week = generateWeek(
      buildWeekRequest({ meals: [buildPlannedMeal({ servings: 2 })] }),
      context,
    );

    expect(summarizeDay(listDayMeals(week, MONDAY), context).isKcalOnTarget).toBe(true);
  });

  test('adds no meal to a day whose user meals exceed the target', () => {
    const meal = buildPlannedMeal({ servings: 4 });

    expect(
      listDayMeals(generateWeek(buildWeekRequest({ meals: [meal] }), context), MONDAY),
    ).toEqual([meal]);
  });

  test('reserves a third of the calories for a dinner that is only a note', () => {
    const meal = buildPlannedMeal({ recipeId: undefined, note: 'Church supper' });

    const week = generateWeek(buildWeekRequest({ meals: [meal] }), context);

    expect(summarizeDay(listDayMeals(week, MONDAY), context).totals.kcal / 2000).toBeCloseTo(
      0.67,
      1,
    );
  });

  test('does not minimise the cost when user meals make one day miss its vegetables', () => {
    const recipes = buildRecipeIndex([buildUserRecipe('own', ['150 g dry pasta'])]);
    const meals = ['breakfast', 'lunch', 'dinner'].map(slot =>
      buildPlannedMeal({ id: slot, slot, recipeId: 'own' }),
    );

    const [cheapestCost, ampleCost] = [0, 40_000].map(
      budgetPerWeek =>
        generateWeek(buildWeekRequest({ meals, budgetPerWeek }), { ...familyContext, recipes })
          .cost,
    );

    expect(ampleCost).toBeGreaterThan(cheapestCost * 1.3);
  });

  test('leaves the meals of past dates unchanged', () => {
    const first = generateWeek(buildWeekRequest(), context);

    const second = generateWeek(
      buildWeekRequest({ seed: 2, meals: first.meals, dates: PLAN_DATES.slice(1) }),
      context,
    );

    expect(listDayMeals(second, MONDAY)).toEqual(listDayMeals(first, MONDAY));
  });

  test('returns only the existing meals when dates is empty', () => {
    const meals = [buildPlannedMeal()];

    expect(generateWeek(buildWeekRequest({ dates: [], meals }), context).meals).toEqual(meals);
  });
});

describe('leftovers', () => {
  const dinner = buildPlannedMeal({ id: 'dinner', source: 'generated' });
  const lunch = { ...dinner, id: 'lunch', date: TUESDAY, slot: 'lunch', leftoverOfId: 'dinner' };
  const midweekRequest = { dates: PLAN_DATES.slice(1), meals: [dinner, lunch] };

  test("labels a family's lunches from Tuesday to Friday as leftovers", () => {
    const { meals } = generateWeek(buildWeekRequest(), familyContext);

    expect(meals.filter(meal => findLeftoverSource(meal, meals))).toMatchObject(
      PLAN_DATES.slice(1, 5).map(date => ({ date, slot: 'lunch' })),
    );
  });

  test("keeps the leftovers of yesterday's dinner", () => {
    expect(generateWeek(buildWeekRequest(midweekRequest), context).meals).toContain(lunch);
  });

  test("replaces the leftovers of yesterday's dinner when they trigger a new allergy", () => {
    const week = generateWeek(
      buildWeekRequest(midweekRequest),
      buildPlanContext({ allergies: ['lentils'] }),
    );

    expect(week.meals).not.toContain(lunch);
  });
});

describe('protein', () => {
  test.each([
    ['a target of 130 g', { targets: { kcal: 1700, proteinG: 130 } }, 130],
    ['high_protein', { preferences: ['high_protein'] }, 125],
    ['high_protein and vegan', { preferences: ['high_protein', 'vegan'] }, 125],
  ])('reaches 85%% of the protein each day with %s', (_, overrides, expectedG) => {
    const proteinContext = buildPlanContext(overrides);

    const week = generateWeek(buildWeekRequest(), proteinContext);

    const amountsG = PLAN_DATES.map(
      date => summarizeDay(listDayMeals(week, date), proteinContext).totals.proteinG,
    );
    expect(Math.min(...amountsG)).toBeGreaterThanOrEqual(expectedG * 0.85);
  });
});

describe('recipe shortage', () => {
  const eggBreakfastContext = buildPlanContext({
    recipes: filterRecipes(
      context.recipes,
      ({ slots, groceryAmounts }) =>
        !slots.includes('breakfast') || groceryAmounts.some(({ groceryId }) => groceryId === 'egg'),
    ),
  });

  test('names the slot and the allergy that excludes its recipes', () => {
    const week = generateWeek(buildWeekRequest(), {
      ...eggBreakfastContext,
      allergies: ['shellfish', 'egg'],
    });

    expect(week.recipeShortage).toEqual({
      slots: ['breakfast'],
      restrictions: [{ kind: 'allergy', value: 'egg' }],
    });
  });

  test('leaves the slot empty only on the date of the fast that excludes its recipes', () => {
    const week = generateWeek(buildWeekRequest(), {
      ...eggBreakfastContext,
      fastExclusions: { [FRIDAY]: ['egg'] },
    });

    const breakfastDates = week.meals
      .filter(meal => meal.slot === 'breakfast')
      .map(meal => meal.date);
    expect(breakfastDates).toEqual(PLAN_DATES.filter(date => date !== FRIDAY));
  });

  test('returns no meals when no recipe exists', () => {
    expect(
      generateWeek(buildWeekRequest(), buildPlanContext({ recipes: new Map() })).meals,
    ).toEqual([]);
  });
});

describe('user recipes', () => {
  function generateWithOnlyDinner(lines, allergies = []) {
    const recipes = filterRecipes(
      buildRecipeIndex([buildUserRecipe('own', lines)]),
      ({ recipe, slots }) => recipe.id === 'own' || !slots.includes('dinner'),
    );
    return generateWeek(buildWeekRequest(), buildPlanContext({ recipes, allergies }));
  }

  test('plans a main meal of the user', () => {
    expect(listRecipeIds(generateWithOnlyDinner(['200 g venison', '300 g potatoes']))).toContain(
      'own',
    );
  });

  test.each([
    ['peanut', '2 tbsp peanut butter'],
    ['sesame', '1 tbsp tahini'],
    ['kiwi', '2 kiwis'],
  ])('does not plan a recipe that triggers the allergy %s with "%s"', (allergy, line) => {
    const lines = ['200 g venison', '300 g potatoes', line];

    expect(listRecipeIds(generateWithOnlyDinner(lines))).toContain('own');
    expect(listRecipeIds(generateWithOnlyDinner(lines, [allergy]))).not.toContain('own');
  });

  test('reports an ingredient without a price', () => {
    expect(generateWithOnlyDinner(['200 g venison', '300 g potatoes']).unpricedNames).toEqual([
      expect.stringMatching(/venison/i),
    ]);
  });

  test('does not plan a recipe with an unresolved ingredient', () => {
    expect(
      listRecipeIds(generateWithOnlyDinner(['300 g chicken breast', '1 cup zzqx'])),
    ).not.toContain('own');
  });

  test('does not plan a dessert as a main meal', () => {
    expect(
      listRecipeIds(generateWithOnlyDinner(['50 g flour', '30 g sugar', '30 g butter'])),
    ).not.toContain('own');
  });
});
