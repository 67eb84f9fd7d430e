import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { useTheme } from '../../hooks/useTheme';

import { Column } from './Layout';
import type { ProgressProps } from './ProgressBar';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends ProgressProps {
  size: number;
  strokeWidth: number;
  /** The accessible name. */
  label: string;
  /** The accessible value, for example "1,000 of 2,800 ml". */
  valueText: string;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  label,
  valueText,
  tone = 'calories',
  trackTone = 'track',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedProgress = useAnimatedProgress(progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={valueText}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <View style={[StyleSheet.absoluteFill, styles.rotated]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackTone]} />
          <AnimatedCircle
            {...circle}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  rotated: { transform: [{ rotate: '-90deg' }] },
});
