import { groupBy, removeDuplicates } from '../common/arrays';
import { sumBy } from '../common/math';
import type { UnitSystem } from '../common/units';
import type { RecipeIngredient } from '../recipes/recipe';

import { formatCount, formatWeight } from './amountText';

export interface IngredientUse {
  ingredient: RecipeIngredient;
  /** The multiple of the amount that the recipe states. */
  factor: number;
}

function formatResolvedTotal(uses: readonly IngredientUse[], units: UnitSystem): string {
  const labels = removeDuplicates(uses.map(({ ingredient }) => ingredient.item?.portion?.label));
  const [label] = labels;
  return label && labels.length === 1
    ? formatCount(
        sumBy(uses, ({ ingredient, factor }) => (ingredient.item?.portion?.quantity ?? 0) * factor),
        label,
      )
    : formatWeight(
        sumBy(uses, ({ ingredient, factor }) => (ingredient.item?.grams ?? 0) * factor),
        units,
      );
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
