import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '../../constants/themes';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorToken;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a Row. */
  fill?: boolean;
}

/** The line height of the enclosing AppText. A smaller one on a nested span would clip the line. */
const LineHeightContext = createContext(0);

export function AppText({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  fill,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const lineHeight = Math.max(useContext(LineHeightContext), TEXT_VARIANTS[variant].lineHeight);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[tone], textAlign: align, lineHeight },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        fill && styles.fill,
        style,
      ]}
    >
      <LineHeightContext value={lineHeight}>{children}</LineHeightContext>
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
