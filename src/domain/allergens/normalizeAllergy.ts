import { removeDuplicates } from '../common/arrays';
import { createLazyGetter } from '../common/lazy';
import { sumBy } from '../common/math';
import { buildPhraseIndex, findPhrases, removeNestedMatches } from '../terms/phraseIndex';
import { isSeparator, tokenizeText } from '../terms/tokenize';

import { ALLERGEN_IDS, isAllergenId, type AllergenId } from './allergen';

/** The names that people give each allergy, in the syntax of TermSet. */
const ALLERGY_NAMES: Record<AllergenId, string> = {
  milk: 'milk, dairy, diary, lactose, casein, whey, cow milk, milk|dairy product|protein',
  peanut: 'peanut, penut, pea|ground nut, groundnut, peanut butter',
  tree_nuts: 'tree nut, treenut',
  gluten: 'gluten, glutten, wheat, coeliac, celiac, coeliac|celiac disease',
  soy: 'soy, soya, soja, soybean, soy|soya bean',
  egg: 'egg, egg white|yolk, hen|chicken egg',
  fish: 'fish, finfish',
  shellfish: 'shellfish, shelfish, shell fish, crustacean, mollusc, mollusk',
  sesame: 'sesame, seasame, sesame seed|oil, tahini',
};

const LIST_SEPARATOR_PATTERN = /[,;/&+.()•\n\r，、]|\b(?:and|or)\b/;
const FILLER_PATTERN =
  /\b(?:i am|i['’]?m|allerg(?:y|ies|ic)|intoleran(?:t|ce)|sensitiv(?:e|ity)|severe|mild|to|no|none|free)\b|["“”!?:*]/g;
const EDGE_DASH_PATTERN = /^[ -]+|[ -]+$/g;

const getAllergyNameIndex = createLazyGetter(() =>
  buildPhraseIndex<AllergenId[]>([
    ...ALLERGEN_IDS.map(id => ({ phrases: ALLERGY_NAMES[id], value: [id] })),
    { phrases: 'nut, all nuts', value: ['peanut', 'tree_nuts'] },
    { phrases: 'seafood, sea food', value: ['fish', 'shellfish'] },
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

/** Parses a typed list: "Dairy, kiwis" gives ['milk', 'kiwis']. It does not limit the lengths. */
export function parseAllergies(text: string): string[] {
  const allergies = text
    .toLowerCase()
    .split(LIST_SEPARATOR_PATTERN)
    .map(part =>
      part.replace(FILLER_PATTERN, ' ').replace(/\s+/g, ' ').replace(EDGE_DASH_PATTERN, ''),
    )
    .filter(allergy => !tokenizeText(allergy).every(isSeparator));
  return removeDuplicates(allergies.flatMap(normalizeAllergy));
}
