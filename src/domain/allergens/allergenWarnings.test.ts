import fc from 'fast-check';

import { buildItem } from '../../../dev/sampleData/builders';

import {
  findAllergenWarnings,
  isWarningAcknowledged,
  type AllergenWarning,
} from './allergenWarnings';

function findLevel(name: string, allergy: string) {
  return findAllergenWarnings([buildItem({ name })], [{ allergies: [allergy] }])[0]?.level;
}

test('names the items and every affected person in one warning', () => {
  const items = [buildItem({ name: 'Peanut sauce' }), buildItem({ name: 'Rice' })];
  const people = [
    { allergies: ['peanut'] },
    { name: 'Noah', allergies: ['peanut'] },
    { name: 'Eve', allergies: ['egg'] },
  ];

  expect(findAllergenWarnings(items, people)).toEqual([
    {
      allergy: 'peanut',
      level: 'contains',
      itemNames: ['Peanut sauce'],
      affectsUser: true,
      memberNames: ['Noah'],
    },
  ]);
});

test('lists level contains before level may_contain', () => {
  const warnings = findAllergenWarnings(
    [buildItem({ name: 'Oats with milk' })],
    [{ allergies: ['gluten', 'milk'] }],
  );

  expect(warnings.map(warning => warning.allergy)).toEqual(['milk', 'gluten']);
});

test.each([
  ['Dairy', 'Cheddar', 'contains'],
  ['kiwis', 'Kiwi smoothie', 'contains'],
  ['kiwi', 'Kiwifruit, green, raw', 'contains'],
  ['strawberry', 'Strawberries', 'contains'],
  ['peaches', 'Peach', 'contains'],
  ['mangoes', 'Mango', 'contains'],
  ['passion fruit', 'Passion-fruit juice', 'contains'],
  ['jalapeño', 'Jalapenos', 'contains'],
  ['corn', 'Popcorn', 'contains'],
  ['sulphites', 'Apricots, preservative E220', 'contains'],
  ['prawns', 'Shrimp', 'contains'],
  ['mustard', 'Crisps. May contain mustard', 'may_contain'],
  ['cashews', 'Mixed nuts', 'may_contain'],
  ['raw egg', 'Mayonnaise', 'may_contain'],
  ['apple', 'Pineapple', undefined],
  ['onion', 'Salad, no onions', undefined],
  ['.*', 'Rice', undefined],
])('free-text allergy %j in %j has level %s', (allergy, name, expected) => {
  expect(findLevel(name, allergy)).toBe(expected);
});

test('reports no warning for a food without a name, whatever the allergy', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), allergy => {
      expect(findLevel('', allergy)).toBeUndefined();
    }),
    { seed: 20270112 },
  );
});

describe('isWarningAcknowledged', () => {
  const shown: AllergenWarning = {
    allergy: 'peanut',
    level: 'may_contain',
    itemNames: ['Granola'],
    affectsUser: false,
    memberNames: ['Noah'],
  };

  test('is true when only the items changed', () => {
    expect(isWarningAcknowledged({ ...shown, itemNames: ['Muesli'] }, [shown])).toBe(true);
  });

  test.each<Partial<AllergenWarning>>([
    { allergy: 'milk' },
    { level: 'contains' },
    { affectsUser: true },
    { memberNames: ['Noah', 'Eve'] },
  ])('is false after the change %j', change => {
    expect(isWarningAcknowledged({ ...shown, ...change }, [shown])).toBe(false);
  });
});

test('warns of a milk product for a free-text allergy that names milk', () => {
  const warnings = findAllergenWarnings(
    [buildItem({ name: 'Brie' })],
    [{ allergies: ['raw milk'] }],
  );

  expect(warnings).toMatchObject([{ allergy: 'raw milk', level: 'may_contain' }]);
});
