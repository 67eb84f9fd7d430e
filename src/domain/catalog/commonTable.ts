import { COMMON_FOOD_TABLES } from '../../data/commonFoods';
import { DISHES } from '../../data/commonFoods/dishes';
import { createLazyGetter } from '../common/lazy';

export interface CommonVariant {
  /** Empty when the variant has the name of its entry. */
  label: string;
  source: string;
  portions: string;
}

/** An entry of the common table. Fields keep the table's notation until a `Food` is built. */
export interface CommonEntry {
  name: string;
  isStaple: boolean;
  isDish: boolean;
  illustration: string;
  synonyms: string[];
  allergens: string[];
  variants: [CommonVariant, ...CommonVariant[]];
}

const STAPLE_SUFFIX = ' *';
const EMPTY_LABEL = '-';

function splitList(field: string): string[] {
  const text = field.trim();
  return text === '' ? [] : text.split(', ');
}

function parseVariant(line: string): CommonVariant {
  const [label, source, portions] = line.trim().split(' | ');
  if (label === undefined || source === undefined || portions === undefined) {
    throw new SyntaxError(`A variant must be "label | source | portions", received "${line}"`);
  }
  return { label: label === EMPTY_LABEL ? '' : label, source, portions };
}

function parseEntry(text: string, isDish: boolean): CommonEntry {
  const [heading = '', firstVariant = '', ...otherVariants] = text.split('\n');
  const [title = '', illustration = '', synonyms = '', allergens = ''] = heading.split(' |');
  const isStaple = title.endsWith(STAPLE_SUFFIX);
  return {
    name: isStaple ? title.slice(0, -STAPLE_SUFFIX.length) : title,
    isStaple,
    isDish,
    illustration: illustration.trim(),
    synonyms: splitList(synonyms),
    allergens: splitList(allergens),
    variants: [parseVariant(firstVariant), ...otherVariants.map(parseVariant)],
  };
}

export const listCommonEntries = createLazyGetter(() =>
  COMMON_FOOD_TABLES.flatMap(table =>
    table
      .trim()
      .split('\n\n')
      .map(text => parseEntry(text, table === DISHES)),
  ),
);
