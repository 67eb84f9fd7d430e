import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Called for each press of a descendant Touchable. */
export const PressListenerContext = createContext<(() => void) | undefined>(undefined);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** May return a promise; see useAsyncAction. */
  onPress?: () => unknown;
}

/** The base of every control: press feedback, role `button` by default, and double-tap protection. */
export function Touchable({
  style,
  onPress,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  const navigation = useContext(NavigationContext);
  const notifyPress = useContext(PressListenerContext);
  const runAction = useAsyncAction(onPress);

  function handlePress(): void {
    // A screen stays touchable during its exit transition, after it has lost focus.
    if (navigation?.isFocused() ?? true) {
      notifyPress?.();
      runAction();
    }
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
