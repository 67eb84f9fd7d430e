import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import type { ChartPoint, MetricSeries } from '../../domain/insights/metricSeries';
import type { PeriodKind } from '../../domain/insights/period';
import { MACRO_KEYS } from '../../domain/nutrition/nutrients';
import { useFormatters } from '../useFormatters';

import { useMetricFormatters } from './useMetricFormatters';
import { usePeriodFormatters } from './usePeriodFormatters';

/** A chart point as text. */
export interface PointRow {
  date: LocalDate;
  value: string;
  detail: string | undefined;
}

interface MetricText {
  name: string;
  headline: { caption: string; value: string; detail: string };
  /** Describes the chart to a screen reader. */
  summary: string;
  listRows: () => PointRow[];
}

export function useMetricText(series: MetricSeries, kind: PeriodKind): MetricText {
  const { t } = useTranslation(['insights', 'common']);
  const { formatNumber } = useFormatters();
  const { formatMetric, convertToDisplayUnit } = useMetricFormatters();
  const { formatPointDate } = usePeriodFormatters(kind);
  const { metric, overall, points } = series;
  const name = t(`metrics.${metric}`);
  const isDuration = metric === 'trainingMinutes' || metric === 'sleepMinutes';
  const gapText = MACRO_KEYS.some(key => key === metric)
    ? t('common:unknown')
    : t('chart.notLogged');

  function formatValue(value: number | undefined): string {
    return value === undefined ? gapText : formatMetric(metric, value);
  }

  function formatCaption(): string {
    const count = overall.loggedDayCount;
    if (isDuration) {
      return t(metric === 'sleepMinutes' ? 'chart.sleep' : 'chart.training', { count });
    }
    return overall.isUnfinished ? t('chart.today', { name }) : t('chart.average', { name, count });
  }

  function formatExtremes(): string {
    const [lowest, ...others] = points
      .filter(point => point.value !== undefined && !point.isUnfinished)
      .sort((first, second) => (first.value ?? 0) - (second.value ?? 0));
    const highest = others.pop();
    if (!lowest || !highest) {
      return '';
    }
    return t('chart.extremes', {
      lowestDate: formatPointDate(lowest.date),
      lowest: formatValue(lowest.value),
      highestDate: formatPointDate(highest.date),
      highest: formatValue(highest.value),
    });
  }

  function buildRow({ date, value, target, isUnfinished }: ChartPoint): PointRow {
    const detailKey = isUnfinished ? 'chart.targetSoFar' : 'chart.target';
    const detail = target === undefined ? undefined : t(detailKey, { target: formatValue(target) });
    return { date, value: formatValue(value), detail };
  }

  const headline = {
    caption: formatCaption(),
    value:
      isDuration || overall.value === undefined
        ? formatValue(overall.value)
        : formatNumber(convertToDisplayUnit(metric, overall.value)),
    detail:
      overall.target === undefined
        ? t('chart.inTotal')
        : t(metric === 'sleepMinutes' ? 'chart.sleepAdvice' : 'chart.ofTarget', {
            target: formatValue(overall.target),
          }),
  };
  return {
    name,
    headline,
    summary: `${t('chart.summary', headline)} ${formatExtremes()}`.trim(),
    listRows: () => points.map(buildRow),
  };
}
