import { formatQuantity } from 'format-quantity';
import pluralize from 'pluralize';

import { singularizeWord } from '../catalog/terms';

/** Abbreviations and sizes, which have no plural form: "2 tbsp", "2 large". */
const INVARIANT_PATTERN =
  /(^|[\s-])(tbsp|tsp|oz|lb|k?g|[mcd]?l|mini|small|medium|large|jumbo|regular|whole|each|thin|thick)$/i;
/** The start of the words that follow the noun, as in "cup, chopped" and "slice of cake". */
const QUALIFIER_PATTERN = /,| \(| (?:of|with|without) | [a-z]{3,}ed$/i;
const KITCHEN_FRACTION_PATTERN = /^\d?[¼½¾⅓⅔⅛]$/;

function inflectNoun(label: string, inflectWord: (word: string) => string): string {
  const nounLength = QUALIFIER_PATTERN.exec(label)?.index ?? label.length;
  const noun = label.slice(0, nounLength);
  const isInflectable = /[a-z]$/i.test(noun) && !INVARIANT_PATTERN.test(noun);
  return isInflectable ? inflectWord(noun) + label.slice(nounLength) : label;
}

/** Returns the singular `label` in the form that follows `quantity`. */
export function inflectMeasureLabel(label: string, quantity: number): string {
  return quantity > 1 ? inflectNoun(label, word => pluralize.plural(word)) : label;
}

export function singularizeMeasureLabel(label: string): string {
  return inflectNoun(label, singularizeWord);
}

/** Returns "1½" for 1.5, and undefined for a quantity that cooks do not write as a fraction. */
export function formatKitchenFraction(quantity: number): string | undefined {
  const text = formatQuantity(quantity, { vulgarFractions: true }) ?? '';
  return KITCHEN_FRACTION_PATTERN.test(text) ? text : undefined;
}
