import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import type { LocalDate } from '../../domain/common/dates';
import { clampNumber } from '../../domain/common/math';
import { convertFromKg, type UnitSystem } from '../../domain/common/units';
import type { PeriodKind } from '../../domain/insights/period';
import type { WeightPoint } from '../../domain/insights/weightTrend';
import { useChartTheme } from '../../hooks/insights/useChartTheme';
import { usePeriodFormatters } from '../../hooks/insights/usePeriodFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';

import { ChartFrame } from './ChartFrame';

const CHART_HEIGHT = 150;
const Y_LABEL_WIDTH = 34;
/** The space that LineChart leaves beside its plot. */
const PLOT_INSETS = { left: Y_LABEL_WIDTH + 18, right: 18 };
const AXIS_PADDING_KG = 0.4;
const DOT_RADII: Record<PeriodKind, number> = { week: 3.5, month: 2.5, year: 2.5 };
/** With more readings than this, the dots shrink to DENSE_DOT_RADIUS. */
const DENSE_READING_COUNT = 60;
const DENSE_DOT_RADIUS = 1;
/** The trend of a single reading has no line, so it is drawn as a dot. */
const SINGLE_DOT_RADIUS = 4;

interface WeightChartProps {
  points: readonly WeightPoint[];
  kind: PeriodKind;
  units: UnitSystem;
  summary: string;
  onSelect: (date: LocalDate) => void;
}

export function WeightChart({
  points,
  kind,
  units,
  summary,
  onSelect,
}: WeightChartProps): ReactElement {
  const theme = useChartTheme();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { formatAxisDate } = usePeriodFormatters(kind);
  const rows = points.map(({ date, weightKg, trendKg }) => ({
    date,
    weight: weightKg === undefined ? null : convertFromKg(weightKg, units),
    trend: trendKg === undefined ? null : convertFromKg(trendKg, units),
  }));
  const weights = rows.flatMap(row => row.weight ?? []);
  const values = [...weights, ...rows.flatMap(row => row.trend ?? [])];
  const padding = convertFromKg(AXIS_PADDING_KG, units);
  const radius = weights.length > DENSE_READING_COUNT ? DENSE_DOT_RADIUS : DOT_RADII[kind];

  // LineChart's own `interaction` selects on touch start, so a scroll would open a day.
  function selectNearestPoint({ nativeEvent }: GestureResponderEvent, width: number): void {
    const plotWidth = width - PLOT_INSETS.left - PLOT_INSETS.right;
    const ratio = clampNumber((nativeEvent.locationX - PLOT_INSETS.left) / plotWidth, 0, 1);
    const point = points[Math.round(ratio * (points.length - 1))];
    if (point) {
      onSelect(point.date);
    }
  }

  return (
    <ChartFrame>
      {width => (
        <>
          <LineChart
            data={rows}
            xKey="date"
            series={[
              {
                yKey: 'weight',
                strokeOpacity: 0,
                dot: { radius, fill: colors.outline, strokeWidth: 0, opacity: 0.7 },
              },
              {
                yKey: 'trend',
                color: colors.protein,
                curve: 'monotone',
                dot: weights.length === 1 && { radius: SINGLE_DOT_RADIUS, fill: colors.protein },
              },
            ]}
            connectNulls
            decimation={false}
            legend={false}
            showHorizontalGridLines
            yDomain={[Math.min(...values) - padding, Math.max(...values) + padding]}
            yAxisLabelWidth={Y_LABEL_WIDTH}
            labelStrategy={kind === 'week' ? 'show' : 'skip'}
            width={width}
            height={CHART_HEIGHT}
            theme={theme}
            accessibilityLabel={summary}
            formatXLabel={date => formatAxisDate(String(date))}
            formatYLabel={value => formatNumber(value, 1)}
          />
          <View
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={event => selectNearestPoint(event, width)}
          />
        </>
      )}
    </ChartFrame>
  );
}
