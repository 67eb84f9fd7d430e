import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '../../constants/layout';
import type { ColorToken } from '../../constants/themes';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { useTheme } from '../../hooks/useTheme';

export interface ProgressProps {
  /** A ratio; values outside [0, 1] are clamped. */
  progress: number;
  tone?: ColorToken;
  trackTone?: ColorToken;
}

/** Decorative: state the value in text beside it. */
export function ProgressBar({
  progress,
  tone = 'calories',
  trackTone = 'track',
}: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackTone] }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[tone] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
