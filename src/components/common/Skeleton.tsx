import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import type { ColorToken } from '../../constants/themes';
import { useTheme } from '../../hooks/useTheme';

import { Column, Row } from './Layout';
import { ListCard } from './ListCard';

const PULSE_DURATION_MS = 800;
const REPEAT_INDEFINITELY = -1;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  tone?: ColorToken;
}

export function Skeleton({ height, width = '100%', tone = 'track' }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), REPEAT_INDEFINITELY, true),
    );
  }, [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[styles.block, { width, height, backgroundColor: colors[tone] }, opacityStyle]}
    />
  );
}

/** The loading state of a ListCard. */
export function SkeletonList({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} />
            <Column fill gap="sm">
              <Skeleton width="65%" height={14} />
              <Skeleton width="40%" height={10} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.tile },
  row: { padding: SPACING.md },
});
