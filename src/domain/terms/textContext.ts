import { COMPOUND_FOOD_STEMS } from '../../data/allergens/preparedFoodTerms';
import { createLazyGetter } from '../common/lazy';

import { buildPhraseIndex, findPhrases, type PhraseMatch, type TokenRange } from './phraseIndex';
import {
  CLAUSE_SEPARATOR,
  CLOSING_BRACKET,
  COLON,
  isSeparator,
  OPENING_BRACKET,
  SENTENCE_SEPARATOR,
} from './tokenize';

type Cue = 'negation' | 'precaution';

const getCueIndex = createLazyGetter(() =>
  buildPhraseIndex<Cue>([
    {
      value: 'negation',
      phrases: `no, non, without, sans, no|without added|any, free from|of, hold the,
        not|doesnt contain, not|doesnt contain any`,
    },
    {
      value: 'precaution',
      phrases: `may|might|can|could contain|include, may also contain, peut contenir,
        traces of|de|amounts, possible traces, facility, factory, premises, workshop, equipment,
        also handles|processes|uses, that|which handles|processes, not suitable for`,
    },
  ]),
);

const CONJUNCTIONS = new Set(['and', 'with', 'on', 'in', 'or', 'over', 'then']);
/** After these words, "free" does not negate the word before it: "eggs free range". */
const WORDS_BOUND_TO_FREE = new Set(['range', 'run', 'flowing', 'from', 'of']);
const MIN_SUB_INGREDIENT_COUNT = 2;
const MIN_COMPLETE_LIST_COUNT = 4;
/** A bracket without one of these words holds a remark, such as "(rolled, whole)". */
const COMMON_INGREDIENTS = new Set(
  'sugar syrup water salt oil fat flour starch cocoa almond cashew hazelnut walnut'.split(' '),
);
/** Bounds the search for the end of a bracket, so that unbalanced text takes linear time. */
const MAX_BRACKET_TOKEN_COUNT = 40;
/** A text with fewer clause separators is a food name, whose brackets can hold any remark. */
const MIN_LIST_SEPARATOR_COUNT = 4;

/** The grammar around the terms of one text. The arrays are indexed like `tokens`. */
export interface TextContext {
  tokens: readonly string[];
  isIngredientList: boolean;
  /** A separator or a conjunction starts the next clause. */
  clauseIndexes: number[];
  /** True inside a statement such as "may contain" or "made in a facility". */
  precautionFlags: boolean[];
  /** The indexes of the tokens that directly follow a cue such as "no" or "free from". */
  negatedIndexes: Set<number>;
}

function countClauseSeparators(tokens: readonly string[]): number {
  return tokens.filter(token => token === CLAUSE_SEPARATOR).length;
}

function getBracketDepthChange(token: string): number {
  return Number(token === OPENING_BRACKET) - Number(token === CLOSING_BRACKET);
}

function listClauseIndexes(tokens: readonly string[]): number[] {
  let clauseIndex = 0;
  return tokens.map(token => {
    if (isSeparator(token) || CONJUNCTIONS.has(token)) {
      clauseIndex += 1;
    }
    return clauseIndex;
  });
}

/** A statement runs to the end of its sentence or bracket, or to a following "contains". */
function listPrecautionFlags(tokens: readonly string[], startIndexes: Set<number>): boolean[] {
  let isPrecaution = false;
  let bracketDepth = 0;
  return tokens.map((token, index) => {
    if (startIndexes.has(index)) {
      isPrecaution = true;
      bracketDepth = 0;
    }
    if (isPrecaution) {
      bracketDepth += getBracketDepthChange(token);
      isPrecaution = bracketDepth >= 0 && token !== SENTENCE_SEPARATOR && token !== 'contain';
    }
    return isPrecaution;
  });
}

function collectEndIndexes(cues: readonly PhraseMatch<Cue>[], cue: Cue): Set<number> {
  return new Set(cues.filter(match => match.value === cue).map(match => match.end));
}

export function buildTextContext(tokens: readonly string[]): TextContext {
  const cues = findPhrases(getCueIndex(), tokens);
  return {
    tokens,
    isIngredientList: countClauseSeparators(tokens) >= MIN_LIST_SEPARATOR_COUNT,
    clauseIndexes: listClauseIndexes(tokens),
    precautionFlags: listPrecautionFlags(tokens, collectEndIndexes(cues, 'precaution')),
    negatedIndexes: collectEndIndexes(cues, 'negation'),
  };
}

/** Returns whether the token at `index` starts a compound such as "free range" or "free from". */
export function startsFreeCompound(index: number, { tokens }: TextContext): boolean {
  return tokens[index] === 'free' && WORDS_BOUND_TO_FREE.has(tokens[index + 1] ?? '');
}

/**
 * Returns whether the term is negated, as in "no nuts" or "egg-free". A negation covers only the
 * adjacent term, because "no nuts, milk" and "eggs and gluten-free toast" name a present food.
 */
export function isNegated({ start, end }: TokenRange, context: TextContext): boolean {
  const { tokens, negatedIndexes } = context;
  return (
    negatedIndexes.has(start) ||
    (tokens[end] === 'free' && !startsFreeCompound(end, context)) ||
    (tokens[start - 1] === 'or' && negatedIndexes.has(start - 2))
  );
}

/**
 * Returns the index of the clause that a qualifier describes: its own, or the previous one when it
 * stands alone, as in "bread, gluten-free".
 */
export function getQualifiedClauseIndex({ start, end }: TokenRange, context: TextContext): number {
  const { tokens, clauseIndexes } = context;
  const previousToken = tokens[start - 1] ?? SENTENCE_SEPARATOR;
  const isStandalone =
    previousToken !== SENTENCE_SEPARATOR &&
    isSeparator(previousToken) &&
    isSeparator(tokens[end] ?? SENTENCE_SEPARATOR);
  return (clauseIndexes[start] ?? 0) - Number(isStandalone);
}

/** Returns the number of ingredients in the brackets that follow a term of a label, or 0. */
function countSubIngredients({ end }: TokenRange, context: TextContext): number {
  let bracketDepth = 0;
  let ingredientCount = 1;
  let hasCommonIngredient = false;
  for (const token of context.tokens.slice(end, end + MAX_BRACKET_TOKEN_COUNT)) {
    bracketDepth += getBracketDepthChange(token);
    const isBoundary =
      token === CLAUSE_SEPARATOR || token === SENTENCE_SEPARATOR || CONJUNCTIONS.has(token);
    if (bracketDepth < 0 || (bracketDepth === 0 && isBoundary)) {
      break;
    }
    ingredientCount += Number(isBoundary);
    hasCommonIngredient ||= bracketDepth > 0 && COMMON_INGREDIENTS.has(token);
  }
  return context.isIngredientList && hasCommonIngredient ? ingredientCount : 0;
}

/** Returns whether a label lists the term's own ingredients, in brackets or after a colon. */
export function hasSubIngredients(range: TokenRange, context: TextContext): boolean {
  const nextToken = context.tokens[range.end];
  return (
    (context.isIngredientList && (nextToken === COLON || nextToken === 'contain')) ||
    countSubIngredients(range, context) >= MIN_SUB_INGREDIENT_COUNT
  );
}

/** Returns whether the term is a compound food whose whole recipe follows it in brackets. */
export function hasCompleteRecipe(range: TokenRange, context: TextContext): boolean {
  return (
    COMPOUND_FOOD_STEMS.has(context.tokens[range.end - 1] ?? '') &&
    countSubIngredients(range, context) >= MIN_COMPLETE_LIST_COUNT
  );
}
