import type { MealSlot } from '../diary/mealSlot';

import type { DaySummary } from './daySummary';
import { calculateMedian } from './statistics';

const MAIN_SLOTS: readonly MealSlot[] = ['breakfast', 'lunch', 'dinner'];
/** A day under this share of its calorie target is partly logged. */
const MIN_TARGET_RATIO = 0.5;
/** A main meal is habitual when it is logged on at least this share of the days. */
const HABITUAL_SLOT_RATIO = 0.6;
/** A day without a habitual meal is partly logged under this share of the median intake. */
const MIN_MEDIAN_RATIO = 0.85;

export type LoggedDay = DaySummary & { kcal: number };

export function hasAllMainMeals(day: DaySummary): day is LoggedDay {
  return day.kcal !== undefined && MAIN_SLOTS.every(slot => day.slots.includes(slot));
}

/**
 * Returns the finished `days` whose food log appears complete. A low intake during an extended fast
 * is taken as real.
 */
export function filterCompleteDays(days: readonly DaySummary[]): LoggedDay[] {
  const candidates = days.filter(
    (day): day is LoggedDay =>
      day.kcal !== undefined &&
      (day.fastingLevel === 'extended' || day.kcal >= day.targets.kcal * MIN_TARGET_RATIO),
  );
  const medianKcal = calculateMedian(candidates.map(day => day.kcal)) ?? 0;
  const habitualSlots = MAIN_SLOTS.filter(
    slot =>
      candidates.filter(day => day.slots.includes(slot)).length >=
      candidates.length * HABITUAL_SLOT_RATIO,
  );
  return candidates.filter(
    day =>
      day.fastingLevel === 'extended' ||
      day.kcal >= medianKcal * MIN_MEDIAN_RATIO ||
      habitualSlots.every(slot => day.slots.includes(slot)),
  );
}
