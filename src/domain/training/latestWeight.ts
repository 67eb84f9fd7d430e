import type { LocalDate } from '../common/dates';
import type { DiaryMonth } from '../diary/diaryDay';
import type { WeightEntry } from '../diary/records';

/** Returns the latest-dated weight entry of `month` within [startDate, endDate]. */
export function findLatestWeight(
  month: DiaryMonth,
  startDate: LocalDate,
  endDate: LocalDate,
): WeightEntry | undefined {
  return Object.values(month)
    .flatMap(day => day.weights)
    .filter(({ date }) => date >= startDate && date <= endDate)
    .sort((first, second) => first.date.localeCompare(second.date))
    .pop();
}
