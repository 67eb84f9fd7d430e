import { readNutrition } from './nutrition';

const readNutrients = nutriments => readNutrition({ nutriments }, undefined)?.nutrients;
const readAggregatedSet = set => readNutrition({ nutrition: { aggregated_set: set } }, undefined);

/** 58 kcal. */
const MACROS = { proteins_100g: 1, carbohydrates_100g: 9, fat_100g: 2 };

describe('energy', () => {
  test.each(['energy-kj_100g', 'energy_100g'])('converts 176 kJ in %s to 42 kcal', key => {
    expect(readNutrients({ [key]: 176 }).kcal).toBeCloseTo(42, 0);
  });

  test('keeps 0 kcal', () => {
    expect(readNutrients({ 'energy-kcal_100g': 0, energy_100g: 2 }).kcal).toBe(0);
  });

  test('uses the kJ when the kcal exceed those of pure fat', () => {
    expect(readNutrients({ 'energy-kcal_100g': 2255, energy_100g: 2255 }).kcal).toBeCloseTo(539, 0);
  });

  test('uses the kJ when only they agree with the macros', () => {
    const nutrients = readNutrients({ ...MACROS, 'energy-kcal_100g': 243, energy_100g: 243 });

    expect(nutrients.kcal).toBeCloseTo(58, 0);
  });

  test('uses the kcal when only they agree with the macros', () => {
    expect(readNutrients({ ...MACROS, 'energy-kcal_100g': 60, energy_100g: 600 }).kcal).toBe(60);
  });

  test('calculates the kcal from the macros when no energy is stated', () => {
    expect(readNutrients(MACROS).kcal).toBe(58);
  });

  test('returns undefined when no energy is stated and a macro is unknown', () => {
    expect(readNutrients({ proteins_100g: 1, fat_100g: 2 })).toBeUndefined();
  });
});

describe('other nutrients', () => {
  const readWithEnergy = nutriments => readNutrients({ 'energy-kcal_100g': 50, ...nutriments });

  test('converts 0.000005 g of vitamin D to 5 µg', () => {
    expect(readWithEnergy({ 'vitamin-d_100g': 0.000005 }).micros.vitaminDMcg).toBe(5);
  });

  test('derives sodium from salt', () => {
    expect(readWithEnergy({ salt_100g: 1 }).sodiumMg).toBe(400);
  });

  test.each(['2.5', ' 2,5 ', '25e-1'])('reads the string "%s" as 2.5', value => {
    expect(readWithEnergy({ fat_100g: value }).fatG).toBe(2.5);
  });

  test.each([undefined, null, '', 'traces', -1, 250])('leaves fat unknown for %p', value => {
    expect(readWithEnergy({ fat_100g: value }).fatG).toBeUndefined();
  });

  test('leaves vitamin D unknown when µg were entered as grams', () => {
    expect(readWithEnergy({ 'vitamin-d_100g': 5 }).micros).toEqual({});
  });
});

describe('nutrient basis', () => {
  const record = { nutriments: { 'energy-kcal_serving': 120 } };

  test('converts values per serving to 100 g when the serving size is known', () => {
    expect(readNutrition(record, { amount: 30, unit: 'g' })).toMatchObject({
      nutrientBasis: '100g',
      nutrients: { kcal: 400 },
    });
  });

  test('keeps values per serving when the serving size is unknown', () => {
    expect(readNutrition(record, undefined)).toMatchObject({
      nutrientBasis: 'serving',
      nutrients: { kcal: 120 },
    });
  });

  test('sets isPrepared when only prepared values exist', () => {
    const nutriments = { 'energy-kcal_prepared_100g': 76 };

    expect(readNutrition({ nutriments }, undefined).isPrepared).toBe(true);
  });
});

describe('nutrition.aggregated_set', () => {
  const energy = { 'energy-kcal': { value: 53, unit: 'kcal' } };

  test('converts each value from its own unit', () => {
    const nutrients = {
      ...energy,
      calcium: { value: 0.12, unit: 'g' },
      iron: { value: 2, unit: 'mg' },
    };

    expect(readAggregatedSet({ per: '100ml', nutrients }).nutrients).toEqual({
      kcal: 53,
      micros: { calciumMg: 120, ironMg: 2 },
    });
  });

  test('omits a value that was estimated from the ingredients', () => {
    const nutrients = { ...energy, fiber: { value: 3, unit: 'g', source: 'estimate' } };

    expect(readAggregatedSet({ per: '100g', nutrients }).nutrients.fibreG).toBeUndefined();
  });
});
