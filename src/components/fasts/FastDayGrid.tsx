import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { DAYS_PER_WEEK } from '../../domain/common/dates';
import { createStylesHook } from '../../hooks/useTheme';
import { Row } from '../common/Layout';

const MAX_COLUMN_COUNT = 13;
const MAX_ROW_COUNT = 4;
const DOT_SIZE = 11;
const DOT_MARGIN = 4;

interface FastDayGridProps {
  dayCount: number;
  /** The number of filled dots. */
  dayNumber: number;
}

/** A few whole weeks get one row each; any other count is divided into equal rows. */
function countColumns(dayCount: number): number {
  const weekCount = dayCount / DAYS_PER_WEEK;
  return Number.isInteger(weekCount) && weekCount <= MAX_ROW_COUNT
    ? DAYS_PER_WEEK
    : Math.ceil(dayCount / Math.ceil(dayCount / MAX_COLUMN_COUNT));
}

/** One dot for each day of a fast. Decorative: state the day in text. */
export function FastDayGrid({ dayCount, dayNumber }: FastDayGridProps): ReactElement {
  const styles = useStyles();
  const width = countColumns(dayCount) * (DOT_SIZE + 2 * DOT_MARGIN) + DOT_MARGIN;
  return (
    <Row aria-hidden wrap justify="center" style={{ width }}>
      {Array.from({ length: dayCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < dayNumber && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: DOT_MARGIN,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  filled: { borderColor: colors.gold, backgroundColor: colors.gold },
}));
