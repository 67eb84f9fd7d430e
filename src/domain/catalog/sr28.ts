// Reads the output of scripts/generate/foods.ts. A row is decoded only when it is requested.
import { FOOD_GROUP_ILLUSTRATIONS } from '../../data/foodGroupIllustrations';
import { SR28_CATEGORY_PATTERN } from '../../data/foodWords';
import { SR28_DESCRIPTIONS, SR28_POSTINGS, SR28_VALUES } from '../../data/generated/foods';
import { DEFAULT_FOOD_ILLUSTRATION } from '../common/illustration';
import { createLazyGetter } from '../common/lazy';
import { LABEL_NUTRIENT_KEYS, MICRO_KEYS, type Nutrients } from '../nutrition/nutrients';

import type { Food } from './food';
import { parsePortions } from './portions';

const ID_LENGTH = 5;

const foodById = new Map<string, Food>();

const getDescriptionLines = createLazyGetter(() => SR28_DESCRIPTIONS.split('\n'));
const getValueLines = createLazyGetter(() => SR28_VALUES.split('\n'));

const getRowIndexById = createLazyGetter(() => {
  const rowIndexById = new Map<string, number>();
  getDescriptionLines().forEach((line, index) => rowIndexById.set(line.slice(0, ID_LENGTH), index));
  return rowIndexById;
});

const getPostingsByTerm = createLazyGetter(() => {
  const postingsByTerm = new Map<string, string>();
  for (const line of SR28_POSTINGS.split('\n')) {
    const separatorIndex = line.indexOf('|');
    postingsByTerm.set(line.slice(0, separatorIndex), line.slice(separatorIndex + 1));
  }
  return postingsByTerm;
});

/** An empty field is an unknown amount, and its key stays absent. */
function parseAmounts<Key extends string>(
  keys: readonly Key[],
  fields: readonly string[],
): Partial<Record<Key, number>> {
  const amounts: Partial<Record<Key, number>> = {};
  keys.forEach((key, index) => {
    if (fields[index]) {
      amounts[key] = Number(fields[index]);
    }
  });
  return amounts;
}

function parseNutrients(text: string): Nutrients {
  const fields = text.split(',');
  return {
    kcal: Number(fields[0]),
    ...parseAmounts(LABEL_NUTRIENT_KEYS, fields.slice(1)),
    micros: parseAmounts(MICRO_KEYS, fields.slice(1 + LABEL_NUTRIENT_KEYS.length)),
  };
}

function getSr28Description(rowIndex: number): string {
  return getDescriptionLines()[rowIndex]?.slice(ID_LENGTH) ?? '';
}

/** Returns the description without a leading category: "turbot, raw" for "Fish, turbot, raw". */
export function getSr28Name(rowIndex: number): string {
  return getSr28Description(rowIndex).replace(SR28_CATEGORY_PATTERN, '');
}

export function getSr28Id(rowIndex: number): string {
  return getDescriptionLines()[rowIndex]?.slice(0, ID_LENGTH) ?? '';
}

function decodeRow(rowIndex: number): Food {
  const valueLine = getValueLines()[rowIndex] ?? '';
  const [groupCode = '', refusePercent = '', portions = '', amounts = ''] = valueLine.split('|');
  const description = getSr28Description(rowIndex);
  return {
    id: getSr28Id(rowIndex),
    // SR28's category would give coconut a tree nut warning.
    name: description.replace(/^Nuts, coconut/, 'Coconut'),
    description,
    per100g: parseNutrients(amounts),
    refusePercent: Number(refusePercent),
    illustration: FOOD_GROUP_ILLUSTRATIONS[groupCode] ?? DEFAULT_FOOD_ILLUSTRATION,
    allergens: [],
    isCommon: false,
    ...parsePortions(portions),
  };
}

export function getSr28Food(id: string): Food | undefined {
  const rowIndex = getRowIndexById().get(id);
  if (rowIndex !== undefined && !foodById.has(id)) {
    foodById.set(id, decodeRow(rowIndex));
  }
  return foodById.get(id);
}

export function listSr28Terms(): string[] {
  return [...getPostingsByTerm().keys()];
}

function listRowIndices(terms: readonly string[]): number[] {
  const postings = terms.flatMap(term => getPostingsByTerm().get(term) ?? []);
  return JSON.parse(`[${postings.join(',')}]`) as number[];
}

/** Returns the rows that contain a term of every element of `termGroups`, most generic first. */
export function findSr28Rows(termGroups: readonly (readonly string[])[]): number[] {
  const [shortest = [], ...others] = termGroups
    .map(listRowIndices)
    .sort((first, second) => first.length - second.length);
  let rowIndices = new Set(shortest);
  for (const other of others) {
    const previous = rowIndices;
    rowIndices = new Set(other.filter(rowIndex => previous.has(rowIndex)));
  }
  return [...rowIndices].sort((first, second) => first - second);
}
