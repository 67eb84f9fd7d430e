import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fast } from '../../domain/fasts/fast';
import { calculateFastProgress, type FastProgress } from '../../domain/fasts/fastProgress';
import { selectNowMs } from '../../store/device/deviceSlice';
import { useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';

import { useFastFormatters } from './useFastFormatters';

interface ProgressText {
  /** "Day 9 of 21" */
  headline: string;
  /** "Until Sun, Jan 24" */
  detail: string;
}

export interface FastSummary extends ProgressText {
  title: string;
  progress: FastProgress;
}

/** Returns the progress of `fast` and its wording, updated each minute. */
export function useFastSummary(fast: Fast): FastSummary {
  const { t } = useTranslation('fasts');
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const { formatDateRange, formatDayCount, formatStart } = useFastFormatters();
  const nowMs = useAppSelector(selectNowMs);
  const progress = useMemo(() => calculateFastProgress(fast, nowMs), [fast, nowMs]);
  const { kind, hours, abstinence } = fast;
  const { dayNumber, dayCount } = progress;

  function formatProgress(): ProgressText {
    switch (progress.phase) {
      case 'scheduled':
        return {
          headline: t('progress.begins', { start: formatStart(progress.nextDate, hours) }),
          detail: formatDayCount(kind, dayCount),
        };
      case 'fastDay':
        return {
          headline: t(kind === 'meatless_fridays' ? 'progress.friday' : 'progress.day', {
            dayNumber,
            dayCount,
          }),
          detail:
            dayNumber === dayCount
              ? t('progress.lastDay')
              : t('progress.until', { end: formatDate(fast.endDate, 'monthDayYear') }),
        };
      case 'fastingHours': {
        const end = new Date(progress.endMs);
        return {
          headline: t('progress.timeLeft', { duration: formatDuration(progress.remainingMinutes) }),
          detail: t('progress.until', { end: formatTime(end.getHours(), end.getMinutes()) }),
        };
      }
      case 'paused':
        return {
          headline: t(hours ? 'progress.timeToEat' : 'progress.noFastToday'),
          detail: t('progress.resumes', { start: formatStart(progress.nextDate, hours) }),
        };
      case 'completed': {
        const length =
          hours && dayCount === 1
            ? formatDuration(progress.totalMinutes)
            : formatDayCount(kind, dayNumber);
        return {
          headline: t(fast.endedAt ? 'progress.ended' : 'progress.completed', { length }),
          detail: formatDateRange({ startDate: fast.startDate, endDate: progress.lastDate }),
        };
      }
    }
  }

  const title = abstinence ? t('abstinenceTitle', { abstinence }) : t(`kinds.${kind}.name`);
  return { ...formatProgress(), title, progress };
}
