import { ALLERGY_NAMES, GROUP_ALLERGY_NAMES } from '../../data/allergens/allergyNames';
import { removeDuplicates } from '../common/arrays';
import { createLazyGetter } from '../common/lazy';
import { sumBy } from '../common/math';
import { buildPhraseIndex, findPhrases, removeNestedMatches } from '../terms/phraseIndex';
import { isSeparator, tokenizeText } from '../terms/tokenize';

import { ALLERGEN_IDS, isAllergenId, MAX_ALLERGY_LENGTH, type AllergenId } from './allergen';
import { correctAllergySpelling, splitAllergyList } from './allergySpelling';

const LIST_SEPARATOR_PATTERN = /[,;/&+.()•\n\r，、]|\b(?:and|or)\b/;
const FILLER_PATTERN =
  /\b(?:i am|i['’]?m|allerg(?:y|ies|ic)|intoleran(?:t|ce)|sensitiv(?:e|ity)|severe|mild|all|any|products?|to|no|none|free)\b|["“”!?:*]/g;
const EDGE_DASH_PATTERN = /^[ -]+|[ -]+$/g;

const getAllergyNameIndex = createLazyGetter(() =>
  buildPhraseIndex<AllergenId[]>([
    ...ALLERGEN_IDS.map(id => ({ phrases: ALLERGY_NAMES[id], value: [id] })),
    { phrases: GROUP_ALLERGY_NAMES.nuts, value: ['peanut', 'tree_nuts'] },
    { phrases: GROUP_ALLERGY_NAMES.seafood, value: ['fish', 'shellfish'] },
  ]),
);

/** Returns the AllergenIds that `allergy` names ("seafood" names two), or else `allergy` itself. */
export function normalizeAllergy(allergy: string): string[] {
  if (isAllergenId(allergy)) {
    return [allergy];
  }
  const tokens = tokenizeText(allergy);
  const matches = removeNestedMatches(findPhrases(getAllergyNameIndex(), tokens));
  const matchedTokenCount = sumBy(matches, ({ start, end }) => end - start);
  const hasOnlyNames = matches.length > 0 && matchedTokenCount >= tokens.length;
  return hasOnlyNames ? matches.flatMap(match => match.value) : [allergy];
}

/** A free-text allergy is kept beside its correction, because it may be a rare word and no typo. */
function normalizeTypedAllergy(allergy: string): string[] {
  const allergies = normalizeAllergy(allergy);
  if (allergies.every(isAllergenId) || allergy.length > MAX_ALLERGY_LENGTH) {
    return allergies;
  }
  const correctedText = correctAllergySpelling(allergy);
  const corrections = normalizeAllergy(correctedText)
    .flatMap(splitAllergyList)
    .flatMap(normalizeAllergy);
  const isReplaced = correctedText === allergy || corrections.every(isAllergenId);
  return isReplaced ? corrections : [allergy, ...corrections];
}

/** Parses a typed list: "Dairy, kiwis" gives ['milk', 'kiwis']. It does not limit the lengths. */
export function parseAllergies(text: string): string[] {
  const allergies = text
    .toLowerCase()
    .split(LIST_SEPARATOR_PATTERN)
    .map(part =>
      part.replace(FILLER_PATTERN, ' ').replace(/\s+/g, ' ').replace(EDGE_DASH_PATTERN, ''),
    )
    .filter(allergy => !tokenizeText(allergy).every(isSeparator));
  return removeDuplicates(allergies.flatMap(normalizeTypedAllergy));
}
