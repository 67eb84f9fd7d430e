import { buildItem } from '../../../dev/sampleData/builders';

import {
  buildCustomFood,
  buildManualItem,
  findExcessMacroKcal,
  findReplacedFood,
} from './customFood';
import { scaleFoodItem } from './foodItem';
import { convertItem, replaceFoodItems } from './loggableFood';
import {
  convertCustomFood,
  convertRecipe,
  createUserFoodSearch,
  indexItemDefinitions,
  refreshFood,
} from './userFoods';

function buildSoup({ id = 'soup', name = 'Soup', kcal = 200, barcode = undefined } = {}) {
  const portion = { quantity: 1, label: 'bowl' };
  const item = buildItem({
    name,
    grams: 0,
    portion,
    nutrients: { kcal, micros: {} },
    nutrientSource: 'user',
  });
  return buildCustomFood(id, item, barcode);
}

function buildStew(kcal, title = 'Stew') {
  return convertRecipe({
    id: 'stew',
    title,
    servings: 4,
    ingredients: [],
    instructions: '',
    perServing: { kcal, micros: {} },
  });
}

describe('createUserFoodSearch', () => {
  test('returns the food of the earliest list when two lists contain it', () => {
    const { item } = buildSoup();
    const lastPortion = convertItem(scaleFoodItem(item, 2));

    expect(createUserFoodSearch([lastPortion], [convertItem(item)])('soup')).toEqual([lastPortion]);
  });

  test('finds a food when the query has a typo', () => {
    const food = convertCustomFood(buildSoup({ name: 'Minestrone' }));

    expect(createUserFoodSearch([food])('minestorne')).toEqual([food]);
  });
});

describe('refreshFood', () => {
  test('applies an edit of a custom food to its last portion', () => {
    const lastPortion = convertItem(scaleFoodItem(buildSoup().item, 2));
    const definitions = indexItemDefinitions([
      convertCustomFood(buildSoup({ name: 'Broth', kcal: 50 })),
    ]);

    expect(refreshFood(lastPortion, definitions)).toMatchObject({
      name: 'Broth',
      items: [{ nutrients: { kcal: 100 } }],
    });
  });

  test('offers 700 kcal when a recipe logged at 500 kcal is edited to 700', () => {
    const food = refreshFood(buildStew(500), indexItemDefinitions([buildStew(700)]));

    expect(food.items[0].nutrients.kcal).toBe(700);
  });

  test('applies the new title of a renamed recipe', () => {
    const definitions = indexItemDefinitions([buildStew(500, 'Hotpot')]);

    expect(refreshFood(buildStew(500), definitions).name).toBe('Hotpot');
  });

  test('returns undefined when the custom food was deleted', () => {
    expect(refreshFood(convertCustomFood(buildSoup()), new Map())).toBeUndefined();
  });
});

test.each([
  ['keeps', ['milk'], 'milk, celery'],
  ['omits', [], undefined],
])(
  'buildManualItem %s the original ingredients when the allergens are %j',
  (_, allergenIds, expectedText) => {
    const originalItem = buildItem({
      allergens: [{ id: 'milk', level: 'contains' }],
      ingredientsText: 'milk, celery',
    });
    const input = { name: 'Soup', amount: { grams: 300 }, kcal: 200, allergenIds };

    expect(buildManualItem(input, originalItem).ingredientsText).toBe(expectedText);
  },
);

describe('findReplacedFood', () => {
  test('returns the food with the same barcode', () => {
    const storedFood = buildSoup({ barcode: '12345670' });

    expect(findReplacedFood([storedFood], buildItem(), '12345670')).toBe(storedFood);
  });

  test('returns a food with the same name and values', () => {
    expect(
      findReplacedFood([buildSoup()], buildSoup({ id: 'new', name: 'soup' }).item, undefined).id,
    ).toBe('soup');
  });

  test('returns undefined for the same name with other calories', () => {
    expect(
      findReplacedFood([buildSoup()], buildSoup({ kcal: 350 }).item, undefined),
    ).toBeUndefined();
  });
});

test.each([
  [{ kcal: 200, fatG: 90 }, 810],
  [{ kcal: 200, proteinG: 10, carbsG: 25, fatG: 9 }, undefined],
  [{ kcal: 200 }, undefined],
])('findExcessMacroKcal of %j is %s', (nutrients, expectedKcal) => {
  expect(findExcessMacroKcal(nutrients)).toBe(expectedKcal);
});

test.each([
  ['Egg + Toast', 'Egg'],
  ['Sunday breakfast', 'Sunday breakfast'],
])('replaceFoodItems names "%s" without its toast "%s"', (name, expectedName) => {
  const items = [buildItem({ name: 'Egg' }), buildItem({ name: 'Toast' })];

  expect(replaceFoodItems({ name, source: 'manual', items }, [items[0]]).name).toBe(expectedName);
});
