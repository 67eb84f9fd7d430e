import type { Page } from '@playwright/test';

import { buildEntry, buildItem, TODAY, YESTERDAY } from '../../dev/sampleData/builders';
import type { StoredData } from '../../dev/sampleData/storedData';
import { buildCustomFood } from '../../src/domain/food/customFood';
import { convertItem } from '../../src/domain/food/loggableFood';
import { addEntryUses } from '../../src/domain/food/recentFoods';
import { resolveTypedMeal } from '../../src/domain/ingredients/typedMeal';
import { clickButton, clickControl } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

const TYPED_MEAL = '2 eggs, toast with peanut butter and a banana';

function resolveItems(text: string) {
  return resolveTypedMeal(text).flatMap(line => line.item ?? []);
}

function buildData(customFoodName: string, kcal: number): StoredData {
  const customFood = buildCustomFood(
    'custom-1',
    buildItem({
      name: customFoodName,
      grams: 0,
      portion: { quantity: 1, label: 'bowl' },
      nutrients: { kcal, proteinG: 45, carbsG: 52, micros: {} },
      nutrientSource: 'user',
      illustration: 'green-salad',
    }),
  );
  const meals = [
    'half an avocado',
    '2 tbsp peanut butter',
    '170 g greek yogurt and blueberries',
    'a banana',
  ];
  const entries = [...meals.map(resolveItems), [customFood.item]].map(items =>
    buildEntry({ items }),
  );
  const ingredients = resolveTypedMeal('900 g lentils, 2 onions, 3 carrots');
  return {
    profile: { allergies: ['peanut'] },
    diary: { foods: entries.slice(-1) },
    slices: {
      recents: { foods: entries.reduce(addEntryUses, []) },
      foodLibrary: {
        customFoods: [customFood],
        favourites: resolveItems('2 eggs, an apple').map(convertItem),
      },
      recipes: {
        recipes: [
          {
            id: 'recipe-1',
            title: 'Lentil stew',
            servings: 4,
            ingredients,
            instructions: '',
            illustration: 'pot-of-food',
          },
        ],
      },
    },
  };
}

const data = buildData('Chicken grain bowl', 540);
const stressData: StoredData = {
  ...buildData(
    'Slow-cooked Sunday chicken with roasted root vegetables, dumplings and extra gravy',
    9850,
  ),
  profile: { allergies: ['peanut', 'milk', 'gluten'], units: 'imperial' },
};

const sheet: Scene = { data, route: ['LogFood', { date: TODAY }] };
const manualEntry: Scene = { data, route: ['ManualEntry', { date: TODAY }] };

function fillField(page: Page, label: string | RegExp, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

function enterQuery(page: Page, text: string) {
  return fillField(page, /^Search, or type/, text);
}

defineScenes('logFood', {
  recent: { ...sheet, stressData },
  starters: { data: {}, route: ['LogFood', { date: YESTERDAY, slot: 'breakfast' }] },
  slotPicker: { ...sheet, prepare: page => clickButton(page, 'Meal: Lunch') },
  favourites: { ...sheet, prepare: page => clickControl(page, 'radio', 'Favourites') },
  noFavourites: { ...sheet, data: {}, prepare: page => clickControl(page, 'radio', 'Favourites') },
  noCustomFoods: { ...sheet, data: {}, prepare: page => clickControl(page, 'radio', 'My foods') },
  recipes: { ...sheet, prepare: page => clickControl(page, 'radio', 'Recipes') },
  search: { ...sheet, stressData, prepare: page => enterQuery(page, 'chicken') },
  noMatch: { ...sheet, prepare: page => enterQuery(page, 'zwiebelkuchen') },
  typedMeal: { ...sheet, stressData, prepare: page => enterQuery(page, TYPED_MEAL) },
  unresolvedPart: { ...sheet, prepare: page => enterQuery(page, '2 eggs and zwiebelkuchen') },
  singleFoodMatches: { ...sheet, prepare: page => enterQuery(page, 'ham and cheese') },
  calories: { ...sheet, prepare: page => enterQuery(page, '450') },
  caloriesOutOfRange: { ...sheet, prepare: page => enterQuery(page, '45000') },
  itemPortion: {
    ...sheet,
    async prepare(page) {
      await enterQuery(page, TYPED_MEAL);
      await clickButton(page, /^Edit Banana/);
    },
  },
  foodPicker: {
    ...sheet,
    async prepare(page) {
      await enterQuery(page, TYPED_MEAL);
      await clickButton(page, /^Edit Banana/);
      await clickButton(page, 'Replace');
    },
  },
  foodDetail: { ...sheet, prepare: page => clickButton(page, /^Peanut butter/) },
  mealDetail: { ...sheet, prepare: page => clickButton(page, /^(?!Add).+ \+ Blueberries/) },
  customFoodDetail: {
    ...sheet,
    stressData,
    prepare: page => clickButton(page, /1 bowl · [\d,]+ kcal/),
  },
  invalidAmount: {
    ...sheet,
    async prepare(page) {
      await clickButton(page, /^Banana/);
      await clickButton(page, 'Show all nutrients');
      await fillField(page, 'Amount', '0');
    },
  },
  manualEntry,
  manualEntryErrors: {
    ...manualEntry,
    async prepare(page) {
      await fillField(page, 'Portion', '2 x 45 g');
      await fillField(page, 'Calories', '200');
      await fillField(page, 'Protein', '-4');
      await fillField(page, 'Fat', '90');
      await clickButton(page, 'Add to lunch');
      await fillField(page, 'Name', 'Satay skewers');
    },
  },
  productNotFound: {
    data,
    route: ['ManualEntry', { date: TODAY, barcode: '0036000291452', isProductUnknown: true }],
  },
  editCustomFood: {
    data,
    stressData,
    route: ['ManualEntry', { date: TODAY, customFoodId: 'custom-1' }],
  },
});
