import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { MACRO_COLORS } from '../../constants/macroColors';
import { MACRO_KEYS, type Nutrients } from '../../domain/nutrition/nutrients';
import { useIsNarrowWindow } from '../../hooks/home/useIsNarrowWindow';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { SummaryCard } from '../common/Card';
import { Column, Row } from '../common/Layout';

/** In a narrower window, the badges take the full width below `leading`. */
const MIN_INLINE_BADGES_WINDOW_WIDTH = 375;

interface MealSummaryCardProps {
  nutrients: Nutrients;
  /** A photo or an illustration tile. */
  leading?: ReactNode;
  caption?: string;
  /** Badges below the macros. */
  children?: ReactNode;
}

export function MealSummaryCard({
  nutrients,
  leading,
  caption,
  children,
}: MealSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatNutrient } = useFormatters();
  const hasMacros = MACRO_KEYS.some(key => nutrients[key] !== undefined);
  const isNarrowWindow = useIsNarrowWindow(MIN_INLINE_BADGES_WINDOW_WIDTH);
  const badges = Boolean(children) && (
    <Row gap="xs" wrap style={styles.badges}>
      {children}
    </Row>
  );
  return (
    <SummaryCard gap="xs" style={Boolean(leading) && styles.withLeading}>
      <Row gap="md">
        {leading}
        <Column fill gap="xs">
          {caption !== undefined && (
            <AppText variant="caption" tone="onSummaryMuted">
              {caption}
            </AppText>
          )}
          <AppText variant="title" tone="onSummary">
            {formatNumber(nutrients.kcal)}{' '}
            <AppText tone="onSummaryMuted">{t('units.kcal')}</AppText>
          </AppText>
          <Row wrap style={styles.macros}>
            {!hasMacros && (
              <AppText variant="caption" tone="onSummaryMuted">
                {t('unknownMacros')}
              </AppText>
            )}
            {hasMacros &&
              MACRO_KEYS.map(key => (
                <AppText key={key} variant="caption" tone="onSummary">
                  <AppText variant="caption" weight="bold" tone={MACRO_COLORS[key].onSummary}>
                    {formatNutrient(key, nutrients[key])}
                  </AppText>{' '}
                  {t(`macroWords.${key}`)}
                </AppText>
              ))}
          </Row>
          {!isNarrowWindow && badges}
        </Column>
      </Row>
      {isNarrowWindow && badges}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  withLeading: { padding: SPACING.md },
  macros: { columnGap: SPACING.sm },
  badges: { marginTop: SPACING.xs },
});
