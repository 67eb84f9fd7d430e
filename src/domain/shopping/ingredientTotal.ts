import { splitWords } from '../catalog/terms';
import { groupBy, removeDuplicates } from '../common/arrays';
import { sumBy } from '../common/math';
import type { UnitSystem } from '../common/units';
import type { FoodItem } from '../food/foodItem';
import { singularizeMeasureLabel } from '../portion/measureText';
import type { RecipeIngredient } from '../recipes/recipe';

import { formatCount, formatWeight } from './amountText';

export interface IngredientUse {
  ingredient: RecipeIngredient;
  /** The multiple of the amount that the recipe states. */
  factor: number;
}

/** Omits a label that the name repeats, so that "3 leeks" is "3" beside the name "leeks". */
function getCountLabel({ name, item }: RecipeIngredient): string | undefined {
  const label = item?.portion?.label;
  return label && splitWords(name).some(word => singularizeMeasureLabel(word) === label)
    ? ''
    : label;
}

function formatResolvedTotal(uses: readonly IngredientUse[], units: UnitSystem): string {
  const [label, ...otherLabels] = removeDuplicates(uses.map(use => getCountLabel(use.ingredient)));
  const sumAmounts = (getAmount: (item: FoodItem) => number): number =>
    sumBy(uses, ({ ingredient: { item }, factor }) => (item ? getAmount(item) * factor : 0));
  if (label === undefined || otherLabels.length > 0) {
    const grams = sumAmounts(item => item.grams);
    return formatWeight(grams, units);
  }
  const count = sumAmounts(item => item.portion?.quantity ?? 0);
  return formatCount(count, label);
}

/** An amount without a weight cannot be converted, so it is multiplied as written: "2 × 1 sachet". */
function formatWrittenTotals(uses: readonly IngredientUse[]): string[] {
  return [...groupBy(uses, use => use.ingredient.measure)]
    .filter(([measure]) => measure !== '')
    .map(([measure, measureUses]) => {
      const multiplier = formatCount(sumBy(measureUses, use => use.factor));
      return multiplier === '1' ? measure : `${multiplier} × ${measure}`;
    });
}

/** Returns the summed amount of one food that is not in the grocery table. */
export function formatIngredientTotal(uses: readonly IngredientUse[], units: UnitSystem): string {
  const resolvedUses = uses.filter(({ ingredient }) => ingredient.item?.grams);
  const writtenTotals = formatWrittenTotals(uses.filter(use => !resolvedUses.includes(use)));
  const resolvedTotals = resolvedUses.length > 0 ? [formatResolvedTotal(resolvedUses, units)] : [];
  return [...resolvedTotals, ...writtenTotals].join(' + ');
}
