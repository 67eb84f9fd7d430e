import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { roundToDecimals } from '../../domain/common/math';
import { convertFromKg, convertFromMl } from '../../domain/common/units';
import type { Metric } from '../../domain/insights/daySummary';
import { selectProfile } from '../../store/profile/profileSlice';
import { useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';

interface MetricFormatters {
  /** `value` with its unit. */
  formatMetric: (metric: Metric, value: number) => string;
  /** Converts sleep to hours and water to the user's volume unit. */
  convertToDisplayUnit: (metric: Metric, value: number) => number;
  /** `displayValue` is a result of convertToDisplayUnit. */
  formatAxisValue: (metric: Metric, displayValue: number) => string;
  /** "Up 0.3 kg", "Down 1.2 lb" or "Steady". */
  formatWeightChange: (changeKg: number) => string;
}

export function useMetricFormatters(): MetricFormatters {
  const { t } = useTranslation(['insights', 'common']);
  const formatters = useFormatters();
  const units = useAppSelector(state => selectProfile(state).units);
  const formatterByMetric: Record<Metric, (value: number) => string> = {
    kcal: formatters.formatKcal,
    proteinG: formatters.formatGrams,
    carbsG: formatters.formatGrams,
    fatG: formatters.formatGrams,
    waterMl: formatters.formatVolume,
    trainingMinutes: formatters.formatDuration,
    sleepMinutes: formatters.formatDuration,
  };
  return {
    formatMetric: (metric, value) => formatterByMetric[metric](value),
    convertToDisplayUnit(metric, value) {
      if (metric === 'sleepMinutes') {
        return value / minutesInHour;
      }
      return metric === 'waterMl' ? convertFromMl(value, units) : value;
    },
    formatAxisValue(metric, displayValue) {
      const amount = formatters.formatNumber(displayValue, 1);
      if (metric === 'sleepMinutes') {
        return t('common:amounts.hours', { hours: amount });
      }
      return metric === 'trainingMinutes'
        ? t('common:amounts.minutes', { minutes: amount })
        : amount;
    },
    formatWeightChange(changeKg) {
      if (roundToDecimals(convertFromKg(Math.abs(changeKg), units), 1) === 0) {
        return t('weight.change.steady');
      }
      const amount = formatters.formatBodyWeight(Math.abs(changeKg));
      return t(changeKg > 0 ? 'weight.change.up' : 'weight.change.down', { amount });
    },
  };
}
