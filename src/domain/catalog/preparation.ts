import type { CommonEntry, CommonVariant } from './commonTable';
import type { FoodContext } from './food';

type Preparation = 'raw' | 'dried' | 'canned' | 'frozen' | 'cooked' | 'fried';

const TERMS_BY_PREPARATION: readonly (readonly [Preparation, string])[] = [
  ['raw', 'raw uncooked'],
  ['dried', 'dried dry dehydrated'],
  ['canned', 'canned can'],
  ['frozen', 'frozen'],
  ['fried', 'fried sauteed'],
  [
    'cooked',
    'cooked baked barbecued blackened boiled braised broiled chargrilled charred grilled ' +
      'microwaved poached roasted seared simmered steamed stewed wilted',
  ],
];

const PREPARATION_BY_TERM: ReadonlyMap<string, Preparation> = new Map(
  TERMS_BY_PREPARATION.flatMap(([preparation, terms]) =>
    terms.split(' ').map(term => [term, preparation] as const),
  ),
);

/** The variants that can serve a requested preparation, the closest first. */
const SUBSTITUTES: Record<Preparation, readonly Preparation[]> = {
  raw: ['raw', 'dried'],
  dried: ['dried'],
  canned: ['canned', 'cooked'],
  frozen: ['frozen'],
  cooked: ['cooked'],
  fried: ['fried', 'cooked'],
};

/** The last step decides the state of "dried beans, cooked", so later steps come first. */
const PRECEDENCE: readonly Preparation[] = ['fried', 'cooked', 'canned', 'dried', 'raw', 'frozen'];

/** The labels that a recipe means by default. "dried" beans and fruit must be asked for. */
const RECIPE_DEFAULT_LABELS: ReadonlySet<string> = new Set(['raw', 'dry', 'condensed']);

/** Other ways to ask for the variant with the label. */
const PATTERN_BY_LABEL: ReadonlyMap<string, RegExp> = new Map([
  ['low-fat', /\b(?:light|(?:lower|reduced|less) fat)\b/],
  ['reduced-fat', /\b(?:light|(?:low|lower|less) fat)\b/],
  ['fat-free', /\bskim\b/],
  ['low-sodium', /\b(?:unsalted|(?:low|lower|reduced|less|no) (?:added )?(?:sodium|salt))\b/],
]);

export function getPreparation(term: string): Preparation | undefined {
  return PREPARATION_BY_TERM.get(term);
}

export function listLabelTerms({ label }: CommonVariant): string[] {
  return label === '' ? [] : label.replace('in ', '').split('-');
}

function isLabelRequested(variant: CommonVariant, terms: readonly string[]): boolean {
  const labelTerms = listLabelTerms(variant);
  return (
    (labelTerms.length > 0 && labelTerms.every(term => terms.includes(term))) ||
    (PATTERN_BY_LABEL.get(variant.label)?.test(terms.join(' ')) ?? false)
  );
}

export function getDefaultVariant({ variants }: CommonEntry, context: FoodContext): CommonVariant {
  const rawVariant = variants.find(({ label }) => RECIPE_DEFAULT_LABELS.has(label));
  return context === 'recipe' && rawVariant ? rawVariant : variants[0];
}

/** Returns the variant that `terms` ask for, or the default of `context` when they ask for none. */
export function selectVariant(
  entry: CommonEntry,
  terms: readonly string[],
  context: FoodContext,
): CommonVariant {
  const requested = terms.map(getPreparation);
  const prepared = PRECEDENCE.filter(preparation => requested.includes(preparation))
    .flatMap(preparation => SUBSTITUTES[preparation])
    .map(preparation => entry.variants.filter(({ label }) => getPreparation(label) === preparation))
    .find(variants => variants.length > 0);
  return (
    (prepared ?? entry.variants).find(variant => isLabelRequested(variant, terms)) ??
    prepared?.[0] ??
    getDefaultVariant(entry, context)
  );
}

/** Returns whether an SR28 `description` is in the state that `context` does not default to. */
export function isOtherState(description: string, context: FoodContext): boolean {
  return (context === 'meal' ? /\b(?:raw|unprepared|uncooked)\b/ : /\bcooked\b/).test(description);
}
