import { removeDuplicates } from '../common/arrays';
import type { LocalDate } from '../common/dates';
import { canRestrictEnergy, type BodyMeasurements } from '../profile/body';

import { filterCompleteDays, hasAllMainMeals, type LoggedDay } from './completeDays';
import {
  compareDays,
  COMPARISON_DAY_COUNT,
  type ComparisonKind,
  type DayComparison,
} from './dayComparisons';
import type { DaySummary } from './daySummary';
import { buildMetricSeries } from './metricSeries';
import {
  buildTrailingRange,
  filterByRange,
  getPreviousPeriod,
  type DateRange,
  type Period,
} from './period';
import {
  findStrength,
  findSuggestion,
  hasRecords,
  type Strength,
  type Suggestion,
} from './weekFindings';

const REVIEWED_METRICS = ['kcal', 'proteinG', 'trainingMinutes', 'sleepMinutes'] as const;

export interface WeekFigure {
  metric: (typeof REVIEWED_METRICS)[number];
  value: number | undefined;
  /** The rounded difference from the previous week; undefined unless both weeks have a value. */
  change: number | undefined;
}

/** Independent of the coach, who selects only the wording. */
export interface WeeklyReview {
  figures: WeekFigure[];
  fastingDayCount: number;
  strength: Strength;
  suggestion: Suggestion;
  comparisons: Record<ComparisonKind, DayComparison | undefined>;
}

/** Returns the range of the days that buildWeeklyReview requires. */
export function getReviewRange(week: Period): DateRange {
  return buildTrailingRange(week.endDate, COMPARISON_DAY_COUNT);
}

/** Three small meals count as a full day here, so that a very low intake is not read as a gap. */
function filterAssessedDays(days: readonly DaySummary[]): LoggedDay[] {
  const nonFastingDays = days.filter(day => day.fastingLevel === undefined);
  return removeDuplicates([
    ...filterCompleteDays(nonFastingDays),
    ...nonFastingDays.filter(hasAllMainMeals),
  ]);
}

/** `week` ends before `today`. Returns undefined for a week without records. */
export function buildWeeklyReview(
  days: readonly DaySummary[],
  week: Period,
  body: BodyMeasurements,
  today: LocalDate,
): WeeklyReview | undefined {
  const assessedDays = filterAssessedDays(days);
  const daysSinceFirstRecord = days.slice(Math.max(0, days.findIndex(hasRecords)));
  const weekDays = {
    all: filterByRange(daysSinceFirstRecord, week),
    assessed: filterByRange(assessedDays, week),
  };
  const suggestion = findSuggestion(weekDays, canRestrictEnergy(body, today));
  const strength = findStrength(weekDays, suggestion);
  if (!strength) {
    return undefined;
  }

  function buildFigure(metric: WeekFigure['metric']): WeekFigure {
    const [value, previousValue] = [week, getPreviousPeriod(week)].map(
      range => buildMetricSeries(filterByRange(days, range), metric, 'week', today).overall.value,
    );
    const hasBothValues = value !== undefined && previousValue !== undefined;
    return { metric, value, change: hasBothValues ? Math.round(value - previousValue) : undefined };
  }

  return {
    figures: REVIEWED_METRICS.map(buildFigure),
    fastingDayCount: weekDays.all.filter(day => day.fastingLevel !== undefined).length,
    strength,
    suggestion,
    comparisons: {
      training: compareDays(assessedDays, 'training'),
      shortSleep: compareDays(assessedDays, 'shortSleep'),
    },
  };
}
