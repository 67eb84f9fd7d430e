import {
  buildPlanContext,
  buildPlannedMeal,
  buildUserRecipe,
  PLAN_WEEK_START,
} from '../../../test/support/planBuilders';
import { buildRecipeIndex } from '../plan/planRecipe';

import { buildPriceOverride } from './planLines';
import { shoppingItemSchema } from './shoppingItem';
import { buildShoppingList } from './shoppingList';

/** Plans one user recipe for each of `lines`. */
function buildList(
  lines,
  { savedItems = [], units = 'imperial', currency = 'USD', overrides = [], otherMeals = [] } = {},
) {
  const recipes = lines.map((line, index) => buildUserRecipe(`own-${index}`, [line]));
  const meals = [...recipes.map(({ id }) => buildPlannedMeal({ id, recipeId: id })), ...otherMeals];
  const context = buildPlanContext({
    recipes: buildRecipeIndex(recipes),
    prices: { currency, overrides },
  });
  const list = buildShoppingList({ weekStart: PLAN_WEEK_START, meals, savedItems, units }, context);
  const rows = list.sections.flatMap(section => section.rows);
  return { ...list, rows, items: rows.map(row => row.item) };
}

function buildOverrides(ingredientLine, price) {
  const [{ line }] = buildList([ingredientLine]).rows;
  return [buildPriceOverride(line, price, 'USD')];
}

describe('quantities', () => {
  test('merges "1 onion" and "2 onions" into one line of 3 onions', () => {
    expect(buildList(['1 onion', '2 onions']).items).toMatchObject([
      { name: 'Onions', quantity: '3' },
    ]);
  });

  test("merges a user recipe's onion with the 2 onions of a library recipe", () => {
    const { items } = buildList(['1 onion'], { otherMeals: [buildPlannedMeal({ servings: 4 })] });

    expect(items.filter(item => item.name === 'Onions')).toMatchObject([{ quantity: '3' }]);
  });

  test('merges a count and a weight of the same grocery', () => {
    expect(buildList(['1 onion', '220 g onions']).items).toMatchObject([{ quantity: '3' }]);
  });

  test('merges a food that is not in the grocery table', () => {
    expect(buildList(['1 leek', '2 leeks']).items).toMatchObject([
      { quantity: '3', aisle: 'produce' },
    ]);
  });

  test.each([
    ['7 eggs', 'imperial', '12'],
    ['2 cloves garlic', 'imperial', '1 bulb'],
    ['600 g chicken breast', 'imperial', '1½ lb'],
    ['600 g chicken breast', 'metric', '680 g'],
    ['2 cans black beans', 'imperial', '2 cans (15 oz)'],
    ['1 cup whole milk', 'metric', '1 carton (1.9 l)'],
  ])('rounds "%s" in %s units up to "%s"', (line, units, quantity) => {
    expect(buildList([line], { units }).items).toMatchObject([{ quantity }]);
  });

  test('omits tap water', () => {
    expect(buildList(['2 cups water']).items).toEqual([]);
  });

  test('omits the meals of another week', () => {
    expect(buildList([], { otherMeals: [buildPlannedMeal({ date: '2027-01-18' })] }).items).toEqual(
      [],
    );
  });

  test('orders the sections by aisle', () => {
    const { sections } = buildList(['1 tsp salt', '2 eggs', '1 onion']);

    expect(sections.map(section => section.aisle)).toEqual([
      'produce',
      'dairy_eggs',
      'oils_spices',
    ]);
  });

  test('returns items that satisfy shoppingItemSchema', () => {
    const { items } = buildList(['1 onion', '1 leek', '1 cup zzqx', 'constructor']);

    expect(shoppingItemSchema.array().parse(items)).toHaveLength(4);
  });
});

describe('cost', () => {
  test('charges the reference price of $2.28 for a dozen eggs when 7 are used', () => {
    expect(buildList(['7 eggs']).total).toBe(228);
  });

  test('charges a pantry staple for the half pack that is used', () => {
    expect(buildList(['227 g dry pasta']).total).toBe(69);
  });

  test("reports the rest of a pantry staple's pack as restockExtra", () => {
    expect(buildList(['100 g dry pasta'])).toMatchObject({ total: 31, restockExtra: 107 });
  });

  test('applies the price factor of the currency', () => {
    expect(buildList(['12 eggs'], { currency: 'AUD' }).total).toBe(342);
  });

  test('applies a price override to each pack', () => {
    expect(
      buildList(['3 onions'], { overrides: [{ id: 'onion', currency: 'USD', price: 50 }] }).total,
    ).toBe(150);
  });

  test('ignores a price override in another currency', () => {
    const overrides = [{ id: 'onion', currency: 'GBP', price: 50 }];

    expect(buildList(['3 onions'], { overrides }).total).toBe(buildList(['3 onions']).total);
  });

  test('reports a food without a price as unknown rather than 0', () => {
    expect(buildList(['200 g venison'])).toMatchObject({
      unpricedCount: 1,
      items: [{ estCost: undefined }],
    });
  });

  test('counts a food without an estimate once the user prices it', () => {
    const overrides = buildOverrides('200 g venison', 900);

    expect(buildList(['200 g venison'], { overrides })).toMatchObject({
      total: 900,
      unpricedCount: 0,
    });
  });
});

describe('saved items', () => {
  const [onions] = buildList(['1 onion']).items;
  const soap = {
    ...onions,
    id: 'soap',
    name: 'Soap',
    aisle: 'other',
    estCost: 300,
    source: 'user',
  };

  test('keeps an item checked when the plan changes its quantity', () => {
    const { rows } = buildList(['3 onions'], { savedItems: [{ ...onions, checked: true }] });

    expect(rows).toMatchObject([{ item: { quantity: '3', checked: true }, previousQuantity: '1' }]);
  });

  test('omits an item that is in stock from the total', () => {
    expect(buildList(['1 onion'], { savedItems: [{ ...onions, isInStock: true }] }).total).toBe(0);
  });

  test("adds the user's own item to the total", () => {
    expect(buildList([], { savedItems: [soap] }).total).toBe(300);
  });

  test("omits the user's own item of another week", () => {
    expect(buildList([], { savedItems: [{ ...soap, weekStart: '2027-01-04' }] }).items).toEqual([]);
  });
});

describe('buildPriceOverride', () => {
  test('prices loose produce by the pound', () => {
    const overrides = buildOverrides('2 carrots', 99);

    expect(buildList(['2 carrots'], { overrides }).rows).toMatchObject([
      { line: { priceQuantity: '1 lb', price: 99 } },
    ]);
  });

  test('scales the price of a food outside the grocery table with its quantity', () => {
    const overrides = buildOverrides('2 leeks', 250);

    expect(buildList(['6 leeks'], { overrides }).total).toBe(750);
  });
});
