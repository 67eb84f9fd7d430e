import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';

import type { LocalDate } from '../../domain/common/dates';
import type { MetricSeries } from '../../domain/insights/metricSeries';
import type { PeriodKind } from '../../domain/insights/period';
import { useChartTheme } from '../../hooks/insights/useChartTheme';
import { useMetricFormatters } from '../../hooks/insights/useMetricFormatters';
import { usePeriodFormatters } from '../../hooks/insights/usePeriodFormatters';

import { ChartColumn } from './ChartColumn';
import { ChartFrame } from './ChartFrame';
import { METRIC_TONES } from './metricTones';

const CHART_HEIGHT = 160;
const BAR_WIDTH_RATIO = 0.75;
const Y_TICK_COUNT = 3;

interface MetricChartProps {
  series: MetricSeries;
  kind: PeriodKind;
  summary: string;
  onSelect: (date: LocalDate) => void;
}

/**
 * BarChart has no per-bar target, and it neither draws nor hit-tests a row without a value. Each row
 * is therefore plotted at full height, and ChartColumn draws the point within those bounds.
 */
export function MetricChart({ series, kind, summary, onSelect }: MetricChartProps): ReactElement {
  const theme = useChartTheme();
  const { convertToDisplayUnit, formatAxisValue } = useMetricFormatters();
  const { formatAxisDate } = usePeriodFormatters(kind);
  const { metric, points } = series;
  const maxValue = Math.max(1, ...points.flatMap(point => [point.value ?? 0, point.target ?? 0]));
  const axisMax = convertToDisplayUnit(metric, maxValue);
  return (
    <ChartFrame>
      {width => (
        <BarChart
          // Discards the selection of a tapped month, which would hide the grid lines.
          key={kind}
          data={points.map(point => ({ date: point.date, axisMax, point }))}
          xKey="date"
          yKey="axisMax"
          yDomain={[0, axisMax]}
          yTickCount={Y_TICK_COUNT}
          width={width}
          height={CHART_HEIGHT}
          barWidthRatio={BAR_WIDTH_RATIO}
          theme={theme}
          accessibilityLabel={summary}
          formatXLabel={date => formatAxisDate(String(date))}
          formatYLabel={value => formatAxisValue(metric, value)}
          selectionAnimation={false}
          interaction={{ mode: 'tap', onSelect: event => onSelect(String(event.x)) }}
          renderBar={({ bar }) =>
            bar.raw && (
              <ChartColumn
                point={bar.raw.point}
                bounds={bar}
                maxValue={maxValue}
                tone={METRIC_TONES[metric]}
              />
            )
          }
        />
      )}
    </ChartFrame>
  );
}
