import type { ReactElement } from 'react';

import { RADIUS, SPACING } from '../../constants/layout';
import { TINTS, type Tint } from '../../constants/themes';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

import { Column, type LayoutProps } from './Layout';

interface CardProps extends LayoutProps {
  tint?: Tint;
}

export function Card({ tint, gap = 'md', style, ...layoutProps }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const surface = tint ? { backgroundColor: colors[TINTS[tint].background] } : styles.plain;
  return <Column {...layoutProps} gap={gap} style={[styles.card, surface, style]} />;
}

/** The slate card for a screen's main figure. Text on it uses the `onSummary` tones. */
export function SummaryCard({ gap = 'md', style, ...layoutProps }: LayoutProps): ReactElement {
  const styles = useStyles();
  return <Column {...layoutProps} gap={gap} style={[styles.card, styles.summary, style]} />;
}

const useStyles = createStylesHook(colors => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  plain: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  summary: { backgroundColor: colors.summaryCard, borderRadius: RADIUS.summary },
}));
