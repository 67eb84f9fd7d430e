import { nutrientsSchema, scaleNutrients, sumNutrients } from './nutrients';

test('keeps a nutrient unknown when no addend states it', () => {
  expect(sumNutrients([{ kcal: 450, micros: {} }]).proteinG).toBeUndefined();
});

test('sums the known amounts when only some addends state a nutrient', () => {
  const addends = [
    { kcal: 450, micros: {} },
    { kcal: 100, proteinG: 10, micros: { ironMg: 2 } },
  ];

  expect(sumNutrients(addends)).toEqual({ kcal: 550, proteinG: 10, micros: { ironMg: 2 } });
});

test('scales every known amount by factor', () => {
  expect(scaleNutrients({ kcal: 100, fatG: 1, micros: { zincMg: 0.5 } }, 3)).toEqual({
    kcal: 300,
    fatG: 3,
    micros: { zincMg: 1.5 },
  });
});

test('throws a RangeError when factor is NaN', () => {
  expect(() => scaleNutrients({ kcal: 100, micros: {} }, NaN)).toThrow(RangeError);
});

test.each([null, { ironMg: -1 }, { ironMg: NaN }, { ironMg: '1' }, { iron: 1 }])(
  'rejects micros %p',
  micros => {
    expect(nutrientsSchema.safeParse({ kcal: 100, micros }).success).toBe(false);
  },
);
