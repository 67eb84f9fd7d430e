export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingToken = keyof typeof SPACING;

export const RADIUS = { tile: 12, button: 14, card: 16, summary: 20, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The distance between a focused field and the keyboard, which leaves room for a footer. */
export const FOCUSED_FIELD_OFFSET = 112;
