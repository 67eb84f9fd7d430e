import SearchableMap from 'minisearch/SearchableMap';

import { ALLERGY_NAMES, GROUP_ALLERGY_NAMES } from '../../data/allergens/allergyNames';
import { OTHER_ALLERGENS } from '../../data/allergens/otherAllergens';
import { isFoodTerm } from '../catalog/commonIndex';
import { isCommonName } from '../catalog/commonMatcher';
import { convertWordToTerms, getMaxEditDistance, listTranspositions } from '../catalog/terms';
import { isKnownTerm, listCorrections } from '../catalog/vocabulary';
import { createLazyGetter } from '../common/lazy';

const WORD_PATTERN = /\p{L}{3,}/gu;
/** Matches a word that names a form of the food before it, as in "pea protein". */
const FOOD_FORM_PATTERN = /^(?:flour|fruit|juice|oil|protein|seed|syrup)s?$/;
/** Most shorter words are one edit away from an unrelated food. */
const MIN_FOOD_WORD_LENGTH = 5;

const getAllergyDictionary = createLazyGetter(() => {
  const names = [
    ...Object.values(ALLERGY_NAMES),
    ...Object.values(GROUP_ALLERGY_NAMES),
    ...OTHER_ALLERGENS.flatMap(allergen => allergen.names),
  ];
  const dictionary = new SearchableMap<string>();
  for (const word of names.join().match(WORD_PATTERN) ?? []) {
    dictionary.set(word, word).set(`${word}s`, word);
  }
  return dictionary;
});

/** Returns the allergy words that are near `word`, the nearest first. */
function listAllergyCorrections(word: string): string[] {
  const dictionary = getAllergyDictionary();
  const maxDistance = Math.max(getMaxEditDistance(word), 1);
  const similarWords = [...dictionary.fuzzyGet(word, maxDistance).values()]
    .sort(([, firstDistance], [, secondDistance]) => firstDistance - secondDistance)
    .map(([similarWord]) => similarWord);
  return [
    ...listTranspositions(word).flatMap(other => dictionary.get(other) ?? []),
    ...similarWords,
  ];
}

function isKnownWord(word: string): boolean {
  return getAllergyDictionary().has(word) || convertWordToTerms(word).every(isKnownTerm);
}

function correctWord(word: string): string {
  if (isKnownWord(word)) {
    return word;
  }
  const foodWords =
    word.length < MIN_FOOD_WORD_LENGTH ? [] : listCorrections(word).filter(isFoodTerm);
  const corrections = [...listAllergyCorrections(word), ...foodWords];
  return corrections.find(correction => correction.startsWith(word.charAt(0))) ?? word;
}

/** Replaces each unknown word of a lower-case `allergy` with the nearest allergy or food word. */
export function correctAllergySpelling(allergy: string): string {
  return allergy.replace(WORD_PATTERN, correctWord);
}

/** Splits "kiwi strawberry", which lacks its comma, but not the name of one food: "corn syrup". */
export function splitAllergyList(allergy: string): string[] {
  const words = allergy.split(' ');
  const isAllergyWord = (word: string): boolean =>
    getAllergyDictionary().has(word) || convertWordToTerms(word).some(isFoodTerm);
  const isOneName =
    FOOD_FORM_PATTERN.test(words[0] ?? '') ||
    isCommonName(allergy) ||
    OTHER_ALLERGENS.some(({ names }) => names.some(name => allergy.replace(/s$/, '') === name));
  return !isOneName && words.every(isAllergyWord)
    ? words.filter(word => !FOOD_FORM_PATTERN.test(word))
    : [allergy];
}

/** Returns whether `allergy` has a word that is in no food name and is not a typo of one. */
export function isUnknownAllergy(allergy: string): boolean {
  return !(correctAllergySpelling(allergy).match(WORD_PATTERN) ?? []).every(isKnownWord);
}
