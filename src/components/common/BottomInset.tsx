import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The last child of a view that ends at the bottom of the window: as high as the keyboard or the home bar. */
export function BottomInset(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The value is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({ height: Math.max(-keyboardOffset.value, bottom) }));
  return <Animated.View style={heightStyle} />;
}
