import { OTHER_ALLERGENS } from '../../data/allergens/otherAllergens';
import { createLazyGetter } from '../common/lazy';
import { createTermMatcher } from '../terms/termMatcher';
import { isSeparator, tokenizeText } from '../terms/tokenize';

import type { AllergenId, AllergenLevel, AllergenTag } from './allergen';
import { detectAllergens } from './detectAllergens';

type AllergyDetector = (text: string, tags: readonly AllergenTag[]) => AllergenLevel | undefined;

/** A food with one of these may contain any of its forms: "cashew" in mixed nuts, or "raw egg". */
const ALLERGEN_GROUP_IDS: readonly AllergenId[] = [
  'tree_nuts',
  'fish',
  'shellfish',
  'peanut',
  'egg',
  'soy',
  'sesame',
];
/** Milk and gluten are groups only for an allergy that names them: "raw milk", but not "cheese". */
const GROUP_NAME_PATTERN = /\b(?:milk|dairy|lactose|wheat|gluten)\b/;

const detectorsByAllergy = new Map<string, AllergyDetector>();

function convertToStemPhrase(text: string): string {
  return tokenizeText(text)
    .filter(token => !isSeparator(token))
    .join(' ');
}

const getOtherAllergensByName = createLazyGetter(
  () =>
    new Map(
      OTHER_ALLERGENS.flatMap(allergen =>
        allergen.names.map(name => [convertToStemPhrase(name), allergen] as const),
      ),
    ),
);

function createAllergyDetector(allergy: string): AllergyDetector {
  const phrase = convertToStemPhrase(allergy);
  const knownTerms = getOtherAllergensByName().get(phrase);
  const ingredients = knownTerms ? [...knownTerms.names, knownTerms.ingredients].join() : phrase;
  const matchTerms = createTermMatcher({ allergy: { ...knownTerms, ingredients } });
  const groupIds = detectAllergens(allergy)
    .filter(tag => tag.level === 'contains')
    .map(tag => tag.id)
    .filter(id => ALLERGEN_GROUP_IDS.includes(id) || GROUP_NAME_PATTERN.test(phrase));

  return (text, tags) =>
    matchTerms(text)[0]?.level ??
    (tags.some(tag => groupIds.includes(tag.id)) ? 'may_contain' : undefined);
}

/** Returns the level of a free-text `allergy` in a food with the given `text` and allergen `tags`. */
export function detectFreeTextAllergy(
  allergy: string,
  text: string,
  tags: readonly AllergenTag[],
): AllergenLevel | undefined {
  const detectAllergy = detectorsByAllergy.get(allergy) ?? createAllergyDetector(allergy);
  detectorsByAllergy.set(allergy, detectAllergy);
  return detectAllergy(text, tags);
}
