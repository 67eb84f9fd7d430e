import { countDaysBetween, type LocalDate } from '../common/dates';

const ROTATION_START_DATE: LocalDate = '2027-01-01';

/** Returns the days since ROTATION_START_DATE; negative for an earlier `date`. */
export function getDayIndex(date: LocalDate): number {
  return countDaysBetween(ROTATION_START_DATE, date);
}

/** Returns the item at `index` modulo the length of `items`. `index` may be negative. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new RangeError(`items must not be empty, received length ${items.length}`);
  }
  return item;
}
