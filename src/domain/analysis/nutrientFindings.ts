import { calculateDailyValueRatio } from '../nutrition/dailyValues';
import {
  getNutrientAmount,
  MICRO_KEYS,
  type NutrientKey,
  type Nutrients,
} from '../nutrition/nutrients';

/** FDA: a serving with 20% or more of the Daily Value is high in that nutrient. */
const HIGH_DAILY_VALUE_RATIO = 0.2;
const MAX_BENEFIT_COUNT = 4;

/**
 * Sugar: the per-portion "high" level of the UK front-of-pack label.
 * The others: the disclosure levels for a meal product in 21 CFR 101.13(h).
 */
const MEAL_LIMITS = {
  sodiumMg: 960,
  saturatedFatG: 8,
  sugarG: 27,
  fatG: 26,
  cholesterolMg: 120,
} satisfies Partial<Record<NutrientKey, number>>;
type LimitedNutrientKey = keyof typeof MEAL_LIMITS;

export interface Benefit {
  key: NutrientKey;
  amount: number;
  dailyValueRatio: number;
}

export interface SideEffect {
  key: LimitedNutrientKey;
  amount: number;
  limit: number;
}

function listHighNutrients(totals: Nutrients, keys: readonly NutrientKey[]): Benefit[] {
  return keys
    .map(key => ({
      key,
      amount: getNutrientAmount(totals, key) ?? 0,
      dailyValueRatio: calculateDailyValueRatio(totals, key) ?? 0,
    }))
    .filter(({ dailyValueRatio }) => dailyValueRatio >= HIGH_DAILY_VALUE_RATIO);
}

/** Lists protein and fibre first, then vitamins and minerals by descending share of Daily Value. */
export function findBenefits(totals: Nutrients): Benefit[] {
  const micronutrients = listHighNutrients(
    totals,
    MICRO_KEYS.filter(key => !(key in MEAL_LIMITS)),
  ).sort((first, second) => second.dailyValueRatio - first.dailyValueRatio);
  const macronutrients = listHighNutrients(totals, ['proteinG', 'fibreG']);
  return [...macronutrients, ...micronutrients].slice(0, MAX_BENEFIT_COUNT);
}

/** Lists the nutrients above MEAL_LIMITS by descending ratio of amount to limit. */
export function findSideEffects(totals: Nutrients): SideEffect[] {
  return (Object.keys(MEAL_LIMITS) as LimitedNutrientKey[])
    .map(key => ({ key, amount: getNutrientAmount(totals, key) ?? 0, limit: MEAL_LIMITS[key] }))
    .filter(({ amount, limit }) => Math.round(amount) > limit)
    .sort((first, second) => second.amount / second.limit - first.amount / first.limit);
}
