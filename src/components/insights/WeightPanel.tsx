import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { convertFromKg } from '../../domain/common/units';
import { groupByChartDate } from '../../domain/insights/metricSeries';
import { calculateMean } from '../../domain/insights/statistics';
import type { WeightSeries } from '../../domain/insights/weightTrend';
import { useMetricFormatters } from '../../hooks/insights/useMetricFormatters';
import type { PointRow } from '../../hooks/insights/useMetricText';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectProfile } from '../../store/profile/profileSlice';
import { Badge } from '../common/Badge';
import { Row } from '../common/Layout';

import { ChartEmptyState } from './ChartEmptyState';
import { Headline } from './Headline';
import type { ChartPanelProps } from './MetricPanel';
import { PointListButton } from './PointListButton';
import { WeightChart } from './WeightChart';

interface WeightPanelProps extends ChartPanelProps {
  series: WeightSeries;
}

export function WeightPanel({ series, kind, onSelect, onLog }: WeightPanelProps): ReactElement {
  const { t } = useTranslation(['insights', 'common']);
  const { formatNumber, formatBodyWeight } = useFormatters();
  const { formatWeightChange } = useMetricFormatters();
  const units = useAppSelector(state => selectProfile(state).units);
  const { points, readingCount, latestTrendKg, changeKg } = series;
  if (latestTrendKg === undefined) {
    return <ChartEmptyState topic="weight" onLog={onLog} />;
  }

  function listRows(): PointRow[] {
    return Array.from(groupByChartDate(points, kind), ([date, group]) => {
      const weightKg = calculateMean(group.map(point => point.weightKg));
      const trendKg = calculateMean(group.map(point => point.trendKg));
      return {
        date,
        value: weightKg === undefined ? t('chart.notLogged') : formatBodyWeight(weightKg),
        detail: trendKg ? t('weight.trend', { weight: formatBodyWeight(trendKg) }) : undefined,
      };
    });
  }

  return (
    <>
      <Row gap="xs">
        <Row fill wrap gap="xs">
          <Headline
            caption={t('weight.title')}
            value={formatNumber(convertFromKg(latestTrendKg, units), 1)}
            detail={t(`common:units.bodyWeight.${units}`)}
          />
          {changeKg !== undefined && <Badge tint="violet" label={formatWeightChange(changeKg)} />}
        </Row>
        <PointListButton
          name={t('weight.name')}
          kind={kind}
          listRows={listRows}
          onSelect={onSelect}
        />
      </Row>
      <WeightChart
        points={points}
        kind={kind}
        units={units}
        summary={t('weight.summary', {
          count: readingCount,
          weight: formatBodyWeight(latestTrendKg),
        })}
        onSelect={onSelect}
      />
    </>
  );
}
