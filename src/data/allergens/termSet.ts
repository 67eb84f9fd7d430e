/**
 * The terms that indicate one allergen or food category. Each field is a comma-separated list of
 * phrases, in which `|` separates the alternatives for one word: `oat|soy milk` is two phrases.
 * Case, diacritics and plural endings are ignored. The word `;` matches a comma in the text.
 */
export interface TermSet {
  /** The substance and its derivatives. An exemption does not cancel them. */
  ingredients: string;
  /** Foods whose standard recipe includes the substance. */
  products?: string;
  /** Foods that often include the substance; they match at level `may_contain`. */
  possibleProducts?: string;
  /** Phrases that cancel the shorter terms inside them, as `coconut milk` cancels `milk`. */
  lookAlikes?: string;
  /** Qualifiers that cancel the products of their clause, as `vegan` cancels `cheese`. */
  exemptions?: string;
}
