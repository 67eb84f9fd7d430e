import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../../constants/typography';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Uses `label` only as the accessible name, for a search field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A unit, shown after the text. */
  suffix?: string;
  /** A control inside the end of the field. */
  trailing?: ReactNode;
  /** Shares the width of a Row with its siblings. */
  fill?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  suffix,
  trailing,
  fill,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // Undefined until the field is first focused.
  const [isFocused, setIsFocused] = useState<boolean>();
  // iOS ignores selectTextOnFocus for autoFocus, but applies an initial selection.
  const isInitiallySelected =
    inputProps.autoFocus && inputProps.selectTextOnFocus && isFocused === undefined;
  return (
    <Column gap="xs" fill={fill}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <Row
        gap="sm"
        style={[
          styles.frame,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          Boolean(trailing) && styles.withTrailing,
        ]}
      >
        {icon && <Icon name={icon} size={22} tone="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.action}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          selection={isInitiallySelected ? { start: 0, end: inputProps.value?.length } : undefined}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix !== undefined && (
          <AppText tone="textMuted" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {trailing}
      </Row>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <AppText variant="caption" tone="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action },
  invalid: { borderColor: colors.dangerText },
  withTrailing: { paddingRight: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  suffix: { flexShrink: 0 },
}));
