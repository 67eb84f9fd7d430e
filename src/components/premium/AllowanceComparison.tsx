import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/layout';
import { FREE_DAILY_PHOTO_COUNT } from '../../domain/api/analyseMeal';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

/** The photo allowance of each tier, for use inside a SummaryCard. */
export function AllowanceComparison(): ReactElement {
  const { t } = useTranslation('premium');
  const styles = useStyles();
  return (
    <Row gap="sm" align="stretch" wrap>
      <Column accessible align="center" style={styles.tile}>
        <AppText variant="caption" tone="onSummaryMuted">
          {t('allowance.free')}
        </AppText>
        <AppText variant="subheading" tone="onSummary">
          {t('allowance.freeValue', { limit: FREE_DAILY_PHOTO_COUNT })}
        </AppText>
      </Column>
      <Column accessible align="center" style={[styles.tile, styles.premiumTile]}>
        <AppText variant="caption" weight="semibold" tone="gold">
          {t('title')}
        </AppText>
        <AppText variant="subheading" tone="onSummary">
          {t('allowance.premiumValue')}
        </AppText>
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    padding: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: colors.summaryTile,
    backgroundColor: colors.summaryTile,
  },
  premiumTile: { borderColor: colors.gold },
}));
