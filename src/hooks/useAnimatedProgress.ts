import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { clampNumber } from '../domain/common/math';

const DURATION_MS = 500;

/** Animates to `progress` clamped to [0, 1]. Reanimated skips the animation under reduce-motion. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    const target = Number.isNaN(progress) ? 0 : clampNumber(progress, 0, 1);
    animatedProgress.set(withTiming(target, { duration: DURATION_MS }));
  }, [animatedProgress, progress]);
  return animatedProgress;
}
