/** The first age of each age group, in the order of the amounts in REFERENCE_INTAKES. */
export const AGE_GROUP_MIN_YEARS = [9, 14, 19, 31, 51, 71];

/**
 * Daily amounts from the Dietary Guidelines for Americans 2020–2025, Table A1-2. Sodium is an upper
 * limit, fibre is 14 g per 1,000 kcal, potassium and vitamin K are Adequate Intakes, and the others
 * are Recommended Dietary Allowances. Vitamin A is in RAE and folate in DFE.
 */
export const REFERENCE_INTAKES = {
  fibreG: { female: [22, 25, 28, 25, 22, 22], male: [25, 31, 34, 31, 28, 28] },
  calciumMg: {
    female: [1300, 1300, 1000, 1000, 1200, 1200],
    male: [1300, 1300, 1000, 1000, 1000, 1200],
  },
  ironMg: { female: [8, 15, 18, 18, 8, 8], male: [8, 11, 8, 8, 8, 8] },
  magnesiumMg: { female: [240, 360, 310, 320, 320, 320], male: [240, 410, 400, 420, 420, 420] },
  potassiumMg: {
    female: [2300, 2300, 2600, 2600, 2600, 2600],
    male: [2500, 3000, 3400, 3400, 3400, 3400],
  },
  zincMg: { female: [8, 9, 8, 8, 8, 8], male: [8, 11, 11, 11, 11, 11] },
  vitaminAMcg: { female: [600, 700, 700, 700, 700, 700], male: [600, 900, 900, 900, 900, 900] },
  vitaminB6Mg: { female: [1, 1.2, 1.3, 1.3, 1.5, 1.5], male: [1, 1.3, 1.3, 1.3, 1.7, 1.7] },
  vitaminB12Mcg: { female: [1.8, 2.4, 2.4, 2.4, 2.4, 2.4], male: [1.8, 2.4, 2.4, 2.4, 2.4, 2.4] },
  vitaminCMg: { female: [45, 65, 75, 75, 75, 75], male: [45, 75, 90, 90, 90, 90] },
  vitaminDMcg: { female: [15, 15, 15, 15, 15, 20], male: [15, 15, 15, 15, 15, 20] },
  vitaminEMg: { female: [11, 15, 15, 15, 15, 15], male: [11, 15, 15, 15, 15, 15] },
  vitaminKMcg: { female: [60, 75, 90, 90, 90, 90], male: [60, 75, 120, 120, 120, 120] },
  folateMcg: { female: [300, 400, 400, 400, 400, 400], male: [300, 400, 400, 400, 400, 400] },
  sodiumMg: {
    female: [1800, 2300, 2300, 2300, 2300, 2300],
    male: [1800, 2300, 2300, 2300, 2300, 2300],
  },
};
