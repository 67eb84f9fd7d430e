import type { Food } from '../catalog/food';
import { singularizeWord, splitWords } from '../catalog/terms';
import type { Measure } from '../food/foodItem';

import type { NameParts } from './nameParts';
import { findUnit } from './units';

/** Units that denote a whole item rather than a part, a container or a volume of it. */
const WHOLE_ITEM_UNITS = ['head', 'bulb', 'ear', 'piece', 'bar'];
const DRINK_LABELS = ['glass', 'fl oz'];
/** The measure that replaces a unit that the food does not have. */
const SUBSTITUTE_LABEL_BY_UNIT: Record<string, string> = {
  slice: 'piece',
  stick: 'stalk',
  tub: 'pot',
};
/** "A piece of" a heavier item, such as a roast chicken, is not the whole item. */
const MAX_PIECE_GRAMS = 300;

export function findMeasure(food: Food, label: string | undefined): Measure | undefined {
  return (
    food.measures.find(measure => measure.label === label) ??
    food.measures.find(measure => measure.label.split(' ').some(word => word === label))
  );
}

export function isWholeItem({ label }: Measure): boolean {
  return splitWords(label).every(word => {
    const unit = findUnit(word);
    return unit === undefined || WHOLE_ITEM_UNITS.includes(unit);
  });
}

export function getHeadNoun(foodText: string): string {
  return singularizeWord(splitWords(foodText).at(-1) ?? '');
}

/** Returns the default measure when it is one item. "A cola" is one can. */
function findDefaultItem({ measures }: Food): Measure | undefined {
  const [measure] = measures;
  const isDrink = measures.some(({ label }) => DRINK_LABELS.includes(label));
  return measure && (isDrink || isWholeItem(measure)) ? measure : undefined;
}

function findItemMeasure(food: Food, { foodText, size }: NameParts): Measure | undefined {
  const headNoun = getHeadNoun(foodText);
  return (
    food.measures.find(measure => measure.label === size) ??
    food.measures.find(measure => measure.label === headNoun) ??
    findDefaultItem(food) ??
    findMeasure(food, 'medium') ??
    food.measures.find(isWholeItem)
  );
}

function findPieceMeasure(food: Food, name: NameParts): Measure | undefined {
  const slice = findDefaultItem(food) ? undefined : findMeasure(food, 'slice');
  const measure = slice ?? findItemMeasure(food, name);
  return measure && measure.grams <= MAX_PIECE_GRAMS ? measure : undefined;
}

/** Returns the measure of `food` that a count of `unit` refers to; a plain count has no `unit`. */
export function findCountMeasure(
  food: Food,
  unit: string | undefined,
  name: NameParts,
): Measure | undefined {
  if (unit === undefined) {
    return findItemMeasure(food, name);
  }
  const measure = findMeasure(food, unit) ?? findMeasure(food, SUBSTITUTE_LABEL_BY_UNIT[unit]);
  if (measure || !WHOLE_ITEM_UNITS.includes(unit)) {
    return measure;
  }
  return unit === 'piece' ? findPieceMeasure(food, name) : findItemMeasure(food, name);
}
