import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '../../constants/themes';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorToken;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a Row. */
  fill?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  fill,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[tone], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
