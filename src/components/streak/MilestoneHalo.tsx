import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import type { HaloCircle } from '../../constants/milestones';
import { useTheme } from '../../hooks/useTheme';

import { easeInterval } from './easeInterval';

const HALO_SIZE = 480;
const CENTER = HALO_SIZE / 2;
const ROTATION_DEG = 60;

interface MilestoneHaloProps {
  circles: readonly HaloCircle[];
  entrance: SharedValue<number>;
}

export function MilestoneHalo({ circles, entrance }: MilestoneHaloProps): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const progress = easeInterval(entrance.get(), 0.1, 1);
    return {
      opacity: progress,
      transform: [{ scale: (1 + progress) / 2 }, { rotate: `${progress * ROTATION_DEG}deg` }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.halo, animatedStyle]}>
      <Svg width={HALO_SIZE} height={HALO_SIZE}>
        <Defs>
          <RadialGradient
            id="halo"
            gradientUnits="userSpaceOnUse"
            cx={CENTER}
            cy={CENTER}
            r={CENTER}
          >
            <Stop offset={0.4} stopColor={colors.gold} stopOpacity={0.24} />
            <Stop offset={1} stopColor={colors.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {circles.map(({ radius, strokeWidth, dashCount }) => (
          <Circle
            key={radius}
            cx={CENTER}
            cy={CENTER}
            r={radius}
            fill="none"
            stroke="url(#halo)"
            strokeWidth={strokeWidth}
            strokeDasharray={dashCount && (Math.PI * radius) / dashCount}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', width: HALO_SIZE, height: HALO_SIZE, pointerEvents: 'none' },
});
