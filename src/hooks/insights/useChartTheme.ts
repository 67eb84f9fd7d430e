import { useWindowDimensions } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { COMPACT_MAX_FONT_SCALE, FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../useTheme';

const AXIS_LABEL_SIZE = 12;

export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return {
    background: 'none',
    plotBackground: 'none',
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textMuted,
    typography: {
      fontFamily: FONT_FAMILIES.regular,
      // SVG text does not follow the system text size.
      axisLabelSize: AXIS_LABEL_SIZE * Math.min(fontScale, COMPACT_MAX_FONT_SCALE),
    },
  };
}
