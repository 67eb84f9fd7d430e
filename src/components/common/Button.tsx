import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { TINTS, type ColorToken } from '../../constants/themes';
import { useTheme } from '../../hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'outline'
  | 'text'
  | 'water'
  | 'danger'
  | 'dangerText'
  | 'onSummary'
  | 'onBrand';

interface ButtonColors {
  foreground: ColorToken;
  background?: ColorToken;
  border?: ColorToken;
}

const BUTTON_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'action', foreground: 'onAction' },
  secondary: TINTS.action,
  outline: { background: 'card', foreground: 'text', border: 'border' },
  text: { foreground: 'action' },
  water: TINTS.water,
  danger: { background: 'dangerFill', foreground: 'onFill' },
  dangerText: { foreground: 'dangerText' },
  onSummary: { foreground: 'onSummary', border: 'outline' },
  onBrand: { background: 'onBrand', foreground: 'brand' },
};

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  /** Shares the width of a Row with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  fill,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = BUTTON_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        fill && styles.fill,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        !background && !border && styles.borderless,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 16} tone={foreground} />}
      <AppText
        variant={isLarge ? 'label' : 'caption'}
        weight={isLarge ? 'bold' : 'semibold'}
        tone={foreground}
        align="center"
        style={isLarge && styles.largeLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  large: { minHeight: 52, gap: SPACING.sm, borderRadius: RADIUS.button },
  small: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.xs, borderRadius: RADIUS.pill },
  largeLabel: { fontSize: 16 },
  borderless: { paddingHorizontal: 0 },
  fill: { flexGrow: 1, flexShrink: 1 },
});
