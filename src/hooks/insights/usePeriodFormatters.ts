import { useTranslation } from 'react-i18next';

import { parseLocalDate, type LocalDate } from '../../domain/common/dates';
import type { DateRange, PeriodKind } from '../../domain/insights/period';
import type { DateStyle } from '../../i18n/formatters';
import { selectToday } from '../../store/device/deviceSlice';
import { useDateLabel } from '../calendar/useDateLabel';
import { useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';

const AXIS_DATE_STYLES: Record<PeriodKind, DateStyle> = {
  week: 'weekdayNarrow',
  month: 'monthDay',
  year: 'monthShort',
};

interface PeriodFormatters {
  formatRange: (range: DateRange) => string;
  formatAxisDate: (date: LocalDate) => string;
  /** The name of the day, or in a year the month, of a chart point. */
  formatPointDate: (date: LocalDate) => string;
}

export function usePeriodFormatters(kind: PeriodKind): PeriodFormatters {
  const { t } = useTranslation('insights');
  const { formatDate } = useFormatters();
  const formatDayLabel = useDateLabel();
  const currentYear = parseLocalDate(useAppSelector(selectToday)).getFullYear();
  function formatShortMonth(date: LocalDate): string {
    return t('period.monthOfYear', {
      month: formatDate(date, 'monthShort'),
      year: parseLocalDate(date).getFullYear(),
    });
  }

  return {
    formatRange({ startDate, endDate }) {
      if (kind === 'year') {
        return t('period.range', {
          start: formatShortMonth(startDate),
          end: formatShortMonth(endDate),
        });
      }
      const isCurrentYear = parseLocalDate(endDate).getFullYear() === currentYear;
      const endDayStyle = isCurrentYear ? 'monthDay' : 'monthDayYear';
      return t('period.range', {
        start: formatDate(startDate, 'monthDay'),
        end: formatDate(endDate, endDayStyle),
      });
    },
    formatAxisDate: date => formatDate(date, AXIS_DATE_STYLES[kind]),
    formatPointDate: date =>
      kind === 'year' ? formatDate(date, 'monthYear') : formatDayLabel(date),
  };
}
