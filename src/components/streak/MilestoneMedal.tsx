import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { MEDAL_SIZE, MILESTONE_APPEARANCE } from '../../constants/milestones';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import type { Milestone } from '../../domain/streak/streak';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Illustration } from '../common/Illustration';

import { easeInterval } from './easeInterval';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CENTER = MEDAL_SIZE / 2;
const RING_WIDTH = 10;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - RING_WIDTH, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const SEGMENT_GAP = 3;

interface MilestoneMedalProps {
  milestone: Milestone;
  entrance: SharedValue<number>;
}

/** The day count inside a ring that fills with one segment for each day. */
export function MilestoneMedal({ milestone, entrance }: MilestoneMedalProps): ReactElement {
  const { t } = useTranslation('streak');
  const { colors } = useTheme();
  const { illustration, edgeColor } = MILESTONE_APPEARANCE[milestone];
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: (1 + easeInterval(entrance.get(), 0, 0.3)) / 2 }],
  }));
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - easeInterval(entrance.get(), 0.1, 0.8)),
  }));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('medalLabel', { dayCount: milestone })}
      style={[styles.medal, { backgroundColor: edgeColor }, animatedStyle]}
    >
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={MEDAL_SIZE} height={MEDAL_SIZE}>
          <Circle {...RING} stroke={colors.summaryTrack} strokeWidth={RING_WIDTH} />
          <AnimatedCircle
            {...RING}
            stroke={colors.gold}
            strokeWidth={RING_WIDTH}
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={ringProps}
          />
          <Circle
            {...RING}
            stroke={edgeColor}
            strokeWidth={RING_WIDTH + 2}
            strokeDasharray={[SEGMENT_GAP, CIRCUMFERENCE / milestone - SEGMENT_GAP]}
          />
        </Svg>
      </View>
      <Illustration name={illustration} size={40} />
      <AppText weight="bold" tone="onBrand" maxFontSizeMultiplier={1} style={styles.dayCount}>
        {milestone}
      </AppText>
      <AppText tone="onBrand" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t('daysInARow')}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  medal: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    paddingBottom: RING_WIDTH,
    borderRadius: CENTER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { transform: [{ rotate: '-90deg' }] },
  dayCount: { fontSize: 64, lineHeight: 74 },
});
