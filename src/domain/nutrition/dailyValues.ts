import { getNutrientAmount, type NutrientKey, type Nutrients } from './nutrients';

/** FDA Daily Values for adults. Total sugar has no Daily Value. */
const DAILY_VALUES: Record<Exclude<NutrientKey, 'sugarG'>, number> = {
  proteinG: 50,
  carbsG: 275,
  fatG: 78,
  fibreG: 28,
  sodiumMg: 2300,
  saturatedFatG: 20,
  cholesterolMg: 300,
  calciumMg: 1300,
  ironMg: 18,
  magnesiumMg: 420,
  potassiumMg: 4700,
  zincMg: 11,
  vitaminAMcg: 900,
  vitaminB6Mg: 1.7,
  vitaminB12Mcg: 2.4,
  vitaminCMg: 90,
  vitaminDMcg: 20,
  vitaminEMg: 15,
  vitaminKMcg: 120,
  folateMcg: 400,
};

/** Returns amount / Daily Value, or undefined when either is unknown. */
export function calculateDailyValueRatio(
  nutrients: Nutrients,
  key: NutrientKey,
): number | undefined {
  const amount = getNutrientAmount(nutrients, key);
  return amount === undefined || key === 'sugarG' ? undefined : amount / DAILY_VALUES[key];
}
