import { buildItem } from '../../../dev/sampleData/builders';
import type { Nutrients } from '../nutrition/nutrients';

import { assessMeal } from './assessMeal';
import type { DayContext, MealInput } from './verdict';

function buildStew(overrides: Partial<Nutrients> = {}, name = 'Stew') {
  const nutrients = { kcal: 600, proteinG: 35, carbsG: 70, fibreG: 9, micros: {}, ...overrides };
  return buildItem({ name, nutrients });
}

function buildDay(consumedKcal = 0, overrides: Partial<DayContext> = {}): DayContext {
  return {
    targets: { kcal: 2000, proteinG: 120 },
    consumed: { kcal: consumedKcal, proteinG: consumedKcal / 10, micros: {} },
    slot: 'lunch',
    slotKcal: 0,
    isFasting: false,
    canRestrictEnergy: true,
    ...overrides,
  };
}

function getVerdict(overrides: Partial<MealInput>) {
  return assessMeal({ items: [buildStew()], goals: [], allergies: [], ...overrides }).verdict;
}

test('an allergen takes precedence over the calorie target', () => {
  const items = [buildStew({}, 'Peanut stew')];

  expect(getVerdict({ items, allergies: ['peanut'], day: buildDay(1900) })).toMatchObject({
    situation: 'allergen',
    allergy: 'peanut',
  });
});

test('a may_contain tag names the item to check', () => {
  const items = [buildItem({ name: 'Sauce', allergens: [{ id: 'soy', level: 'may_contain' }] })];

  expect(getVerdict({ items, allergies: ['soy'] })).toMatchObject({
    situation: 'possibleAllergen',
    itemName: 'Sauce',
  });
});

test('an allergen in an unresolved line decides the verdict', () => {
  expect(getVerdict({ unresolvedLines: ['900 peanuts'], allergies: ['peanut'] }).situation).toBe(
    'allergen',
  );
});

test('a meal with an unresolved line is not judged', () => {
  expect(getVerdict({ unresolvedLines: ['2 zorbles'] }).situation).toBe('unresolvedLine');
});

test('a meal that exceeds the remaining calories halves its largest item', () => {
  expect(getVerdict({ items: [buildItem(), buildStew()], day: buildDay(1600) })).toEqual({
    situation: 'overTarget',
    amount: 330,
    itemName: 'Stew',
    change: 300,
  });
});

test('a small item on a day that is over target is not halved', () => {
  expect(getVerdict({ items: [buildItem()], day: buildDay(2300) })).toEqual({
    situation: 'smallExtra',
    amount: 430,
  });
});

test.each([
  ['lose_fat', 'largeMeal'],
  ['gain_muscle', 'balanced'],
] as const)('900 kcal with goal %s is %s', (goal, expectedSituation) => {
  const items = [buildStew({ kcal: 900, proteinG: 50 })];

  expect(getVerdict({ items, goals: [goal] }).situation).toBe(expectedSituation);
});

test('excess sodium halves the item that supplies the most sodium', () => {
  const items = [
    buildStew({ sodiumMg: 300 }),
    buildStew({ kcal: 20, sodiumMg: 1800 }, 'Soy sauce'),
  ];

  expect(getVerdict({ items })).toMatchObject({
    key: 'sodiumMg',
    amount: 2100,
    itemName: 'Soy sauce',
    change: 900,
  });
});

test.each([
  ['gain_muscle', { proteinG: 18 }, { situation: 'lowProtein', reference: 30, change: 12 }],
  ['maintain', { proteinG: 18 }, { situation: 'balanced' }],
  ['performance', { carbsG: 10 }, { situation: 'lowCarbs', reference: 68, change: 58 }],
  ['maintain', { carbsG: 10 }, { situation: 'balanced' }],
  ['maintain', { fibreG: 1 }, { situation: 'lowFibre', reference: 8, change: 7 }],
  ['maintain', { fibreG: undefined }, { situation: 'balanced' }],
  ['gain_muscle', { proteinG: undefined }, { situation: 'unknownMacros' }],
] as const)('goal %s with %o in 600 kcal gives %j', (goal, nutrients, expectedVerdict) => {
  expect(getVerdict({ items: [buildStew(nutrients)], goals: [goal] })).toMatchObject(
    expectedVerdict,
  );
});

test('a small main meal asks for more food, also with goal lose_fat', () => {
  expect(getVerdict({ items: [buildItem()], goals: ['lose_fat'], day: buildDay() })).toEqual({
    situation: 'smallMeal',
    amount: 130,
    change: 370,
  });
});

test('a side dish is not a small meal when its slot has other entries', () => {
  const day = buildDay(500, { slotKcal: 500 });

  expect(getVerdict({ items: [buildItem()], day }).situation).toBe('proteinRemaining');
});

test('a small meal during fasting hours is neither praised nor enlarged', () => {
  const day = buildDay(0, { isFasting: true });

  expect(getVerdict({ items: [buildItem()], day }).situation).toBe('fasting');
});

test.each([
  [400, { situation: 'proteinRemaining', change: 45, remainingKcal: 1000 }],
  [1000, { situation: 'caloriesRemaining', remainingKcal: 400 }],
  [1450, { situation: 'dayComplete' }],
])('a fitting meal after %d kcal gives %j', (consumedKcal, expectedVerdict) => {
  expect(getVerdict({ day: buildDay(consumedKcal) })).toMatchObject(expectedVerdict);
});

test('states no protein gap when the protein of the earlier meals is unknown', () => {
  const day = buildDay(0, { consumed: { kcal: 900, micros: {} } });

  expect(getVerdict({ day }).situation).toBe('balanced');
});

describe('with a target of 900 kcal', () => {
  const targets = { kcal: 900, proteinG: 70 };

  test.each([300, 500])('600 kcal after %d kcal gives lowTarget', consumedKcal => {
    expect(getVerdict({ day: buildDay(consumedKcal, { targets }) })).toEqual({
      situation: 'lowTarget',
      reference: 1200,
    });
  });

  test('a first meal of 600 kcal is not halved', () => {
    expect(getVerdict({ day: buildDay(0, { targets }) }).situation).toBe('proteinRemaining');
  });
});

describe('without canRestrictEnergy', () => {
  test('a meal that exceeds the remaining calories is not halved', () => {
    expect(getVerdict({ day: buildDay(1700, { canRestrictEnergy: false }) })).toEqual({
      situation: 'overTargetUnrestricted',
      amount: 300,
    });
  });

  test('a large snack is not halved', () => {
    const day = buildDay(0, { slot: 'snack', canRestrictEnergy: false });

    expect(getVerdict({ day }).situation).toBe('proteinRemaining');
  });
});
