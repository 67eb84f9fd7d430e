import { unitsOfMeasure, type UnitOfMeasure, type UnitType } from 'parse-ingredient';

import { createLazyGetter } from '../common/lazy';

/** `unit` is a parse-ingredient unit id such as "tablespoon"; it is absent for a plain count. */
export interface Amount {
  quantity: number;
  unit?: string;
}

/** The singular, the plural and any other spellings of each count unit that the library lacks. */
// prettier-ignore
const COUNT_UNIT_SPELLINGS: readonly [string, string, ...string[]][] = [
  ['ball', 'balls'], ['bar', 'bars'], ['block', 'blocks'], ['bottle', 'bottles'],
  ['bowl', 'bowls'], ['bulb', 'bulbs'], ['can', 'cans', 'tin', 'tins'], ['cube', 'cubes'],
  ['dollop', 'dollops'], ['drizzle', 'drizzles'], ['glass', 'glasses'], ['handful', 'handfuls'],
  ['jar', 'jars'], ['knob', 'knobs', 'thumb', 'thumbs'], ['leaf', 'leaves'], ['loaf', 'loaves'],
  ['mug', 'mugs'], ['packet', 'packets', 'envelope', 'envelopes', 'sachet', 'sachets', 'pkt'],
  ['pat', 'pats'], ['plate', 'plates'], ['punnet', 'punnets'], ['scoop', 'scoops'],
  ['serving', 'servings', 'portion', 'portions', 'helping', 'helpings'], ['sheet', 'sheets'],
  ['shot', 'shots'], ['slice', 'slices', 'rasher', 'rashers', 'strips'],
  ['splash', 'splashes', 'glug', 'glugs'], ['spray', 'sprays'], ['square', 'squares'],
  ['squeeze', 'squeezes'], ['stalk', 'stalks', 'rib', 'ribs'], ['tub', 'tubs'],
  ['wedge', 'wedges'], ['floret', 'florets'], ['segment', 'segments'], ['spear', 'spears'],
  ['schooner', 'schooners'], ['middy', 'middies'], ['stubby', 'stubbies', 'stubbie'],
];

const EXTRA_SPELLINGS_BY_UNIT: Record<string, string[]> = {
  centimeter: ['centimetre', 'centimetres'],
  deciliter: ['decilitre', 'decilitres'],
  'fluid ounce': [
    'fl. oz.',
    'fl. oz',
    'fl oz.',
    'fl.oz.',
    'fl.oz',
    'us fl oz',
    'us fluid ounce',
    'us fluid ounces',
  ],
  gram: ['gr', 'gr.', 'gm', 'gms', 'gramme', 'grammes'],
  kilogram: ['kilo', 'kilos', 'kgs'],
  liter: ['litre', 'litres', 'ltr'],
  milliliter: ['millilitre', 'millilitres', 'mls'],
  ounce: ['ozs'],
  pinch: ['sprinkle', 'sprinkling', 'grating'],
  pint: ['american pint', 'american pints'],
  tablespoon: ['tbs', 'tbs.', 'tbl', 'tblsp', 'tbsps', 'tablespoonfuls', 'spoonful', 'spoonfuls'],
  teaspoon: ['tsps', 'teaspoonfuls'],
};

function buildUnitDefinitions(): Record<string, UnitOfMeasure> {
  const definitions: Record<string, UnitOfMeasure> = {
    centiliter: { short: 'cl', plural: 'centilitres', type: 'volume', conversionFactor: 10 },
    dessertspoon: { short: 'dsp', plural: 'dessertspoons', type: 'volume', conversionFactor: 10 },
    'imperial pint': {
      short: 'imp pt',
      plural: 'imperial pints',
      alternates: ['uk pint', 'uk pints', 'british pint', 'british pints'],
      type: 'volume',
      conversionFactor: 568.26,
    },
  };
  for (const [unit, definition] of Object.entries(unitsOfMeasure)) {
    const alternates = [...(definition.alternates ?? []), ...(EXTRA_SPELLINGS_BY_UNIT[unit] ?? [])];
    definitions[unit] = { ...definition, alternates };
  }
  for (const [unit, plural, ...alternates] of COUNT_UNIT_SPELLINGS) {
    definitions[unit] = { short: unit, plural, alternates, type: 'count' };
  }
  return definitions;
}

/** parse-ingredient's units, with British spellings and kitchen measures added. */
export const getUnitDefinitions = createLazyGetter(buildUnitDefinitions);

const getUnitsBySpelling = createLazyGetter(() => {
  const entries = Object.entries(getUnitDefinitions())
    .filter(([, { type }]) => type !== 'other')
    .flatMap(([unit, { short, plural, alternates = [] }]) =>
      [unit, short, plural, ...alternates].map(spelling => [spelling, unit] as const),
    );
  return new Map(entries);
});

export function findUnit(word: string): string | undefined {
  return getUnitsBySpelling().get(word) ?? getUnitsBySpelling().get(word.toLowerCase());
}

/**
 * Converts a mass to grams, a volume to millilitres (US measures) or a length to millimetres.
 * Returns undefined when the unit of `amount` is not a fixed measure of `type`.
 */
export function convertToBaseUnit({ quantity, unit }: Amount, type: UnitType): number | undefined {
  const definition = unit === undefined ? undefined : getUnitDefinitions()[unit];
  const factors = definition?.type === type ? definition.conversionFactor : undefined;
  const factor = typeof factors === 'object' ? factors.us : factors;
  return factor === undefined ? undefined : quantity * factor;
}

export function hasUnitType(amount: Amount, type: UnitType): boolean {
  return convertToBaseUnit(amount, type) !== undefined;
}

export function isMassOrVolume(amount: Amount): boolean {
  return hasUnitType(amount, 'mass') || hasUnitType(amount, 'volume');
}

const CONTAINER_UNIT_PATTERN =
  /^(bag|bar|block|bottle|box|can|carton|container|jar|pack|package|packet|punnet|tub)$/;

export function isContainerUnit(unit: string | undefined): boolean {
  return CONTAINER_UNIT_PATTERN.test(unit ?? '');
}
