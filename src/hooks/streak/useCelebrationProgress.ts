import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const ENTRANCE_DURATION_MS = 2800;
const IDLE_PERIOD_MS = 4000;
const REPEAT_INDEFINITELY = -1;

/** Under reduce-motion Reanimated skips both animations, which leaves the final frame. */
export interface CelebrationProgress {
  /** Runs from 0 to 1 once. */
  entrance: SharedValue<number>;
  /** Runs from 0 to 1 repeatedly. */
  idle: SharedValue<number>;
}

export function useCelebrationProgress(): CelebrationProgress {
  const entrance = useSharedValue(0);
  const idle = useSharedValue(0);
  useEffect(() => {
    entrance.set(withTiming(1, { duration: ENTRANCE_DURATION_MS, easing: Easing.linear }));
    idle.set(
      withRepeat(
        withTiming(1, { duration: IDLE_PERIOD_MS, easing: Easing.linear }),
        REPEAT_INDEFINITELY,
      ),
    );
  }, [entrance, idle]);
  return { entrance, idle };
}
