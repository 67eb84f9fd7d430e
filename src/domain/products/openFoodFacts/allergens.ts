import type { AllergenId } from '../../allergens/allergen';
import { removeDuplicates } from '../../common/arrays';
import type { Product } from '../product';

import { readTags, readText, type SourceObject } from './fields';

/** Milk, gluten and fish have the same name in both vocabularies. */
const IDS_BY_SOURCE_NAME = new Map<string, AllergenId>([
  ['peanuts', 'peanut'],
  ['nuts', 'tree_nuts'],
  ['soybeans', 'soy'],
  ['eggs', 'egg'],
  ['crustaceans', 'shellfish'],
  ['molluscs', 'shellfish'],
  ['sesame seeds', 'sesame'],
]);

/** Some tags hold a whole list with repeated language prefixes: "en:nuts-en-sesame-seeds". */
const NAME_SEPARATOR_PATTERN = /^[a-z]{2}:|\ben-|\b(?:may-)?contains?-/;

function readAllergenNames(tags: unknown): string[] {
  const names = readTags(tags)
    .flatMap(tag => tag.split(NAME_SEPARATOR_PATTERN))
    .flatMap(slug => readText(slug.replaceAll('-', ' ')) ?? [])
    .filter(name => name !== 'none');
  return removeDuplicates(names.map(name => IDS_BY_SOURCE_NAME.get(name) ?? name));
}

export function readAllergens(record: SourceObject): Pick<Product, 'allergens' | 'traces'> {
  const allergens = readAllergenNames(record.allergens_tags ?? record.allergens);
  const traces = readAllergenNames(record.traces_tags ?? record.traces);
  return { allergens, traces: traces.filter(name => !allergens.includes(name)) };
}
