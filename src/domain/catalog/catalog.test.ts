import { SR28_DESCRIPTIONS } from '../../data/generated/foods';
import { foodItemSchema } from '../food/foodItem';

import { getFood, listCommonFoods } from './catalog';
import { buildCatalogItem, buildDefaultItem } from './catalogItem';

const sr28Foods = SR28_DESCRIPTIONS.split('\n').flatMap(line => getFood(line.slice(0, 5)) ?? []);

function requireFood(id: string) {
  const food = getFood(id);
  if (!food) {
    throw new Error(`The catalog has no food with id "${id}"`);
  }
  return food;
}

describe('getFood', () => {
  test('returns a food for each of the 8,789 SR28 rows', () => {
    expect(new Set(sr28Foods.map(food => food.id)).size).toBe(8789);
  });

  test('returns the SR28 values of row 09040', () => {
    expect(getFood('09040')).toMatchObject({
      name: 'Banana',
      description: 'Bananas, raw',
      refusePercent: 36,
      per100g: {
        kcal: 89,
        proteinG: 1.09,
        carbsG: 22.84,
        fatG: 0.33,
        fibreG: 2.6,
        sugarG: 12.23,
        sodiumMg: 1,
        micros: { potassiumMg: 358, vitaminB6Mg: 0.367, vitaminCMg: 8.7, folateMcg: 20 },
      },
    });
  });

  test('omits a nutrient that SR28 does not know', () => {
    expect(requireFood('09523').per100g).not.toHaveProperty('fibreG');
  });

  test('keeps a nutrient that SR28 gives as 0', () => {
    expect(requireFood('09040').per100g.micros.cholesterolMg).toBe(0);
  });

  test('stores the weight of one unit when SR28 weighs 6.75 fl oz', () => {
    expect(requireFood('09522').measures).toEqual([{ label: 'fl oz', grams: 29.63 }]);
  });

  test('derives the density from a volume measure', () => {
    expect(requireFood('01077').gramsPerMl).toBeCloseTo(1.03, 2);
  });

  test('weights the nutrients of a mixture by the grams of its components', () => {
    expect(requireFood('latte').per100g.kcal).toBeCloseTo((290 * 50 + 60 * 9) / 350, 2);
  });

  test.each(['', '00000', 'constructor'])('returns undefined for id "%s"', id => {
    expect(getFood(id)).toBeUndefined();
  });
});

describe('catalog items', () => {
  test('scales the nutrients to the weight', () => {
    expect(buildCatalogItem(requireFood('09040'), 200).nutrients.kcal).toBe(178);
  });

  test('uses the default portion for a default item', () => {
    expect(buildDefaultItem(requireFood('16098'))).toMatchObject({
      name: 'Peanut butter',
      grams: 32,
      portion: { quantity: 2, label: 'tbsp' },
    });
  });

  test('carries an allergen that the name does not reveal', () => {
    const worcestershireSauce = buildDefaultItem(requireFood('06971'));

    expect(worcestershireSauce.allergens).toContainEqual({ id: 'fish', level: 'contains' });
  });

  test('lists the components of a mixture as its ingredients', () => {
    expect(buildDefaultItem(requireFood('pad-thai')).ingredientsText).toContain('Peanuts');
  });

  test('satisfies the item schema for every food', () => {
    const invalidFoods = [...sr28Foods, ...listCommonFoods()].filter(
      food => !foodItemSchema.safeParse(buildDefaultItem(food)).success,
    );

    expect(invalidFoods).toEqual([]);
  });
});
