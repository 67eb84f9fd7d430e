import type { TextStyle } from 'react-native';

/** Each value is both the file name in assets/fonts (Android) and the PostScript name (iOS). */
export const FONT_FAMILIES = {
  regular: 'Literata-Regular',
  italic: 'Literata-Italic',
  semibold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 30 },
  subheading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 25 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** Large text scales less than body text, as in both platforms' own type scales. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.25,
  title: 1.4,
  heading: 1.5,
  subheading: 1.7,
  label: MAX_FONT_SCALE,
  body: MAX_FONT_SCALE,
  caption: MAX_FONT_SCALE,
};
/** For text in one of several narrow columns. */
export const COLUMN_MAX_FONT_SCALE = 1.6;
/** For text inside a shape of fixed size, such as a ring or the tab bar. */
export const COMPACT_MAX_FONT_SCALE = 1.2;
