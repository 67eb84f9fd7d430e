import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { TINTS, type ColorToken, type Tint } from '../../constants/themes';
import { useTheme } from '../../hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** Draws the icon on a tinted circle. */
  tint?: Tint;
  tone?: ColorToken;
}

export function IconButton({
  icon,
  label,
  tint,
  tone,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.target, style]}>
      {tint ? (
        <View style={[styles.circle, { backgroundColor: colors[TINTS[tint].background] }]}>
          <Icon name={icon} size={22} tone={TINTS[tint].foreground} />
        </View>
      ) : (
        <Icon name={icon} size={26} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
