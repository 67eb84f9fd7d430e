import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 80;
const ACTIVATION_DISTANCE = 8;
const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetGesture {
  gesture: PanGesture;
  translationStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in on mount, and calls `onDismiss` after a downward drag of DISMISS_DISTANCE. */
export function useSheetGesture(onDismiss: () => void): SheetGesture {
  const translationY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => {
    translationY.set(withTiming(0, TIMING));
  }, [translationY]);

  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(event => translationY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      translationY.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
    });
  const translationStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: translationY.get() }],
  }));
  return { gesture, translationStyle };
}
