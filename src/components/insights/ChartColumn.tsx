import type { ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';

import type { ColorToken } from '../../constants/themes';
import type { ChartPoint } from '../../domain/insights/metricSeries';
import { useTheme } from '../../hooks/useTheme';

const MAX_RADIUS = 7;
const MIN_BAR_HEIGHT = 4;
const UNFINISHED_OPACITY = 0.3;
/** How far a target mark extends on each side of its bar, as a share of the bar's width. */
const TARGET_OVERHANG_RATIO = 0.26;
const DASH_PERIOD = 8;

interface ChartColumnProps {
  point: ChartPoint;
  /** The rectangle of a bar with the value `maxValue`. */
  bounds: { x: number; y: number; width: number; height: number };
  maxValue: number;
  tone: ColorToken;
}

/** A bar and its dashed target. A gap is a grey stub, and an unfinished day is outlined. */
export function ChartColumn({ point, bounds, maxValue, tone }: ChartColumnProps): ReactElement {
  const { colors } = useTheme();
  const { x, y, width, height } = bounds;
  const barHeight = Math.max(MIN_BAR_HEIGHT, (height * (point.value ?? 0)) / maxValue);
  const targetY = y + height * (1 - (point.target ?? 0) / maxValue);
  const overhang = width * TARGET_OVERHANG_RATIO;
  const markWidth = width + 2 * overhang;
  // A whole number of dashes per column lets equal targets join into one line.
  const dashLength = markWidth / Math.max(1, Math.round(markWidth / DASH_PERIOD)) / 2;
  return (
    <G>
      <Rect
        x={x}
        y={y + height - barHeight}
        width={width}
        height={barHeight}
        rx={Math.min(MAX_RADIUS, width / 3, barHeight / 2)}
        fill={colors[point.value === undefined ? 'track' : tone]}
        fillOpacity={point.isUnfinished ? UNFINISHED_OPACITY : 1}
        stroke={point.isUnfinished ? colors[tone] : 'none'}
      />
      {point.target !== undefined && (
        <Line
          x1={x - overhang + dashLength / 2}
          x2={x + width + overhang}
          y1={targetY}
          y2={targetY}
          stroke={colors.textMuted}
          strokeWidth={1.25}
          strokeDasharray={[dashLength, dashLength]}
        />
      )}
    </G>
  );
}
