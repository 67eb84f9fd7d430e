import type { LocalDate } from '../common/dates';
import type { DiaryDay } from '../diary/diaryDay';
import type { Streak } from '../streak/streak';
import type { MacroTargets } from '../targets/macroTargets';

/** Everything that coaching depends on. It has no coachId, so a voice cannot change a number. */
export interface CoachingDay {
  date: LocalDate;
  hour: number;
  today: DiaryDay;
  yesterday: DiaryDay;
  targets: MacroTargets;
  yesterdayTargetKcal: number;
  streak: Pick<Streak, 'current' | 'best'>;
  /** True on the date on which the profile was created. */
  isFirstDay: boolean;
  isRestDay: boolean;
  /** True when a fast excludes some foods on `date`. */
  hasFastExclusions: boolean;
  /** True during the hours without food of a timed fast. */
  isFasting: boolean;
}
