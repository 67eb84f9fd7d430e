import { extractMeasurements, type Measurement } from 'parse-ingredient';

import {
  findUnit,
  getUnitDefinitions,
  hasUnitType,
  isContainerUnit,
  isMassOrVolume,
  type Amount,
} from './units';

/** The amounts of a phrase such as "2 (15 oz) cans", "250 g / 9 oz" or "1 cup plus 2 tbsp". */
export interface AmountPhrase {
  /** The amounts that add up to the total. Never empty. */
  amounts: Amount[];
  /** The amounts that add up to a restatement of the total, or of one unit, by mass or volume. */
  equivalents: Amount[];
  /** True for "2 x 400 g tins", false for "2 tins (400 g)", which can be read both ways. */
  isEquivalentPerUnit: boolean;
  endIndex: number;
}

interface Term extends Amount {
  isAddend: boolean;
}

// parse-ingredient treats these as units. Sizes are read from the name; the others are not kitchen measures.
const IGNORED_UNIT_SPELLINGS =
  'large lg lg. medium md md. med med. small sm sm. m m. ft foot feet yard'.split(' ');

const DOZEN = 12;
const NUMBER = String.raw`(?:\d+ \d+/\d+|\d+/\d+|\d*\.\d+|\d+)`;
const COUNT_PATTERN = new RegExp(
  String.raw`^(?!00)${NUMBER}(?:(?: ?- ?| to | or )${NUMBER})?(?=[ ,;)]|$)(?! ?(?:%|°|percent|degrees))`,
);
const FILLER_PATTERN =
  /^(?:[ /+-]|(?:x|of|an?|plus|about|approximately|extra|very|small|sm|medium|med|large|lg|big|sized?|heaped|heaping|level|rounded|scant|generous|good|packed|piled|firmly|lightly|loosely|tightly|thick|thin|fat|whole|full|long|us|dry|fresh|thumb(?=-))\b\.?)/i;
const PARENTHESIS_PATTERN = /^\([^()]*\d[^()]*\)/;
const WORD_PATTERN = /^[a-z]+\b\.?(?![-'&])/i;

/** Returns the unit spellings that name a food in `text`, as in "4 cloves" and "2 rib eye steaks". */
function listFoodSpellings(text: string): string[] {
  return [
    ...(/garlic/i.test(text) ? [] : ['clove', 'cloves']),
    ...(/celery|rhubarb/i.test(text) ? [] : ['rib', 'ribs']),
    ...(/\bt[ -]bone/i.test(text) ? ['t'] : []),
  ];
}

/**
 * Finds each quantity that has a unit. The library's parseIngredient is not used, because its run
 * time is exponential in the length of a word that precedes a comma.
 */
export function findMeasurements(text: string): Measurement[] {
  return extractMeasurements(text, {
    additionalUOMs: getUnitDefinitions(),
    ignoreUOMs: [...IGNORED_UNIT_SPELLINGS, ...listFoodSpellings(text)],
    round: false,
  });
}

/** A range counts as its midpoint. */
function getQuantity({ quantity, quantity2 }: Measurement): number {
  return quantity2 !== null && quantity2 > quantity ? (quantity + quantity2) / 2 : quantity;
}

function buildTerm(text: string, measurement: Measurement, previousTerm: Term | undefined): Term {
  const unit = measurement.unitOfMeasureID;
  const precedingText = text.slice(0, measurement.startIndex);
  const isOuncesAfterPounds =
    previousTerm?.unit === 'pound' && unit === 'ounce' && /[a-z.] $/i.test(precedingText);
  const isAddend = isOuncesAfterPounds || /(\+|plus) $/i.test(precedingText);
  return { quantity: getQuantity(measurement), unit, isAddend };
}

/** Returns the first of `terms` and the addends that follow it. */
function takeSum(terms: Term[]): Amount[] {
  const endIndex = terms.findIndex((term, index) => index > 0 && !term.isAddend);
  return terms
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .map(({ quantity, unit }) =>
      unit === 'dozen' ? { quantity: quantity * DOZEN, unit: undefined } : { quantity, unit },
    );
}

/** Prefers a mass to a volume, since it needs no density. */
function selectEquivalents(terms: Term[]): Amount[] {
  const first = terms.find(term => hasUnitType(term, 'mass')) ?? terms.find(isMassOrVolume);
  return first ? takeSum(terms.slice(terms.indexOf(first))) : [];
}

/** Decides whether a unit without its own quantity belongs to the phrase or, as in "pound cake", to the name. */
function acceptsUnit(terms: Term[], unit: string, followingText: string): boolean {
  const [first] = terms;
  if (!first) {
    const amount = { quantity: 1, unit };
    const needsOf = hasUnitType(amount, 'mass') || hasUnitType(amount, 'length');
    return !needsOf || /^ of /i.test(followingText);
  }
  return first.unit === undefined || isContainerUnit(unit) || unit === 'piece';
}

/** Reads the amount phrase that starts at `startIndex`. `measurements` are those of `text`. */
export function readAmountPhrase(
  text: string,
  measurements: Measurement[],
  startIndex: number,
): AmountPhrase | undefined {
  const terms: Term[] = [];
  let isEquivalentPerUnit = false;
  let index = startIndex;
  let endIndex = startIndex;

  // Each reader consumes a token at `index` and returns its length, or 0.
  function readMeasurements(rest: string): number {
    const parenthesisLength = terms.length > 0 ? PARENTHESIS_PATTERN.exec(rest)?.[0].length : 0;
    const length =
      measurements.find(other => other.startIndex === index)?.text.length ?? parenthesisLength ?? 0;
    for (const measurement of measurements) {
      if (measurement.startIndex >= index && measurement.startIndex < index + length) {
        isEquivalentPerUnit ||= terms.length > 0 && terms[0]?.unit === undefined;
        terms.push(buildTerm(text, measurement, terms.at(-1)));
      }
    }
    return length;
  }

  function readCount(rest: string): number {
    const countText = terms.length === 0 ? COUNT_PATTERN.exec(rest)?.[0] : undefined;
    // The library reports a quantity only when a unit follows it.
    const [measurement] = countText ? findMeasurements(`${countText} pieces`) : [];
    if (!countText || !measurement) {
      return 0;
    }
    terms.push({ quantity: getQuantity(measurement), isAddend: false });
    return countText.length;
  }

  function readUnit(rest: string): number {
    const word = WORD_PATTERN.exec(rest)?.[0] ?? '';
    const unit = listFoodSpellings(text).includes(word.toLowerCase()) ? undefined : findUnit(word);
    if (!unit || !acceptsUnit(terms, unit, rest.slice(word.length))) {
      return 0;
    }
    terms[0] = { quantity: 1, isAddend: false, ...terms[0], unit: terms[0]?.unit ?? unit };
    return word.length;
  }

  while (index < text.length) {
    const rest = text.slice(index);
    const termLength = readMeasurements(rest) || readCount(rest) || readUnit(rest);
    const length = termLength || (FILLER_PATTERN.exec(rest)?.[0].length ?? 0);
    if (length === 0) {
      break;
    }
    index += length;
    endIndex = termLength > 0 ? index : endIndex;
  }

  const amounts = takeSum(terms);
  const equivalents = selectEquivalents(terms.slice(amounts.length));
  return terms.length > 0 ? { amounts, equivalents, isEquivalentPerUnit, endIndex } : undefined;
}
