import { tokenizeLexiconWord } from './tokenize';

/** A range of tokens; `end` is exclusive. */
export interface TokenRange {
  start: number;
  end: number;
}

export interface PhraseMatch<Value> extends TokenRange {
  value: Value;
}

interface IndexedPhrase<Value> {
  /** The accepted stems of each word. */
  words: string[][];
  value: Value;
}

/** Phrases by the stem of their first word. */
type PhraseIndex<Value> = Map<string, IndexedPhrase<Value>[]>;

/** Indexes lists of phrases in the syntax of TermSet, each list with the value of its matches. */
export function buildPhraseIndex<Value>(
  phraseLists: readonly { phrases: string; value: Value }[],
): PhraseIndex<Value> {
  const index: PhraseIndex<Value> = new Map();
  for (const { phrases, value } of phraseLists) {
    for (const phrase of phrases.split(',')) {
      const words = phrase
        .trim()
        .split(' ')
        .map(word => word.split('|').flatMap(tokenizeLexiconWord));
      for (const firstStem of words[0] ?? []) {
        const indexedPhrases = index.get(firstStem) ?? [];
        indexedPhrases.push({ words, value });
        index.set(firstStem, indexedPhrases);
      }
    }
  }
  return index;
}

/** Returns every occurrence of an indexed phrase, overlapping ones too, ordered by `start`. */
export function findPhrases<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly string[],
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  tokens.forEach((token, start) => {
    index.get(token)?.forEach(({ words, value }) => {
      if (words.every((stems, offset) => stems.includes(tokens[start + offset] ?? ''))) {
        matches.push({ start, end: start + words.length, value });
      }
    });
  });
  return matches;
}

/** Removes each match that lies inside a longer one. Partly overlapping matches both remain. */
export function removeNestedMatches<Match extends TokenRange>(matches: readonly Match[]): Match[] {
  let coveredEnd = 0;
  return [...matches]
    .sort((first, second) => first.start - second.start || second.end - first.end)
    .filter(({ end }) => {
      const isNested = end <= coveredEnd;
      coveredEnd = Math.max(coveredEnd, end);
      return !isNested;
    });
}
