import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { addLocalDays, type LocalDate } from '../common/dates';
import type { Fast } from '../fasts/fast';
import { isFastDate } from '../fasts/fastSchedule';

/** A daily fast of at least this length leaves time for one meal at most. */
const EXTENDED_FAST_HOURS = 20;

/** `restricted` limits the foods or the hours; `extended` also replaces whole meals. */
export type FastingLevel = 'restricted' | 'extended';

/** Returns the `dates` of `fast`, with the following days when its hours cross midnight. */
function listAffectedDates(fast: Fast, dates: readonly LocalDate[]): LocalDate[] {
  const fastDates = dates.filter(date => isFastDate(fast, date));
  const { startMinute = 0, durationHours = 0 } = fast.hours ?? {};
  return startMinute + durationHours * minutesInHour > minutesInDay
    ? fastDates.flatMap(date => [date, addLocalDays(date, 1)])
    : fastDates;
}

/** Returns the level of each of the consecutive `dates` on which a fast affects eating. */
export function mapFastingLevels(
  fasts: readonly Fast[],
  dates: readonly LocalDate[],
): Map<LocalDate, FastingLevel> {
  const levels = new Map<LocalDate, FastingLevel>();
  if (dates[0] === undefined) {
    return levels;
  }
  const previousDate = addLocalDays(dates[0], -1);
  const foodFasts = fasts.filter(fast => fast.kind !== 'non_food' && fast.endDate >= previousDate);
  for (const fast of foodFasts) {
    const isExtended = (fast.hours?.durationHours ?? 0) >= EXTENDED_FAST_HOURS;
    for (const date of listAffectedDates(fast, [previousDate, ...dates])) {
      levels.set(date, isExtended ? 'extended' : (levels.get(date) ?? 'restricted'));
    }
  }
  return levels;
}
