import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { EXPENDITURE_DAY_COUNT, type ExpenditureEstimate } from '../../domain/insights/expenditure';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { SummaryCard } from '../common/Card';
import { Row } from '../common/Layout';

import { Headline } from './Headline';

/** The scale is this much wider than the interval and the intake that it shows. */
const SCALE_PADDING_FACTOR = 1.6;
const TRACK_HEIGHT = 12;
const MARKER_WIDTH = 4;

/** The estimate, with its interval and the mean intake on one scale. */
export function ExpenditureCard({ estimate }: { estimate: ExpenditureEstimate }): ReactElement {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  const { formatNumber, formatKcal } = useFormatters();
  const { kcal, marginKcal, intakeKcal } = estimate;
  const scaleRadiusKcal = Math.max(marginKcal, Math.abs(intakeKcal - kcal)) * SCALE_PADDING_FACTOR;

  function calculateOffset(valueKcal: number): DimensionValue {
    return `${50 + (50 * (valueKcal - kcal)) / scaleRadiusKcal}%`;
  }

  const intervalInset = calculateOffset(kcal - marginKcal);
  return (
    <SummaryCard>
      <Headline
        isOnSummary
        caption={t('expenditure.caption', { count: EXPENDITURE_DAY_COUNT })}
        value={formatNumber(kcal)}
        detail={t('expenditure.unit')}
      />
      <AppText variant="label" tone="onSummaryCalories">
        {t('expenditure.interval', {
          low: formatNumber(kcal - marginKcal),
          high: formatKcal(kcal + marginKcal),
        })}
      </AppText>
      <View aria-hidden style={styles.track}>
        <View style={[styles.interval, { marginHorizontal: intervalInset }]} />
        <View style={[styles.marker, styles.intake, { left: calculateOffset(intakeKcal) }]} />
      </View>
      <Row aria-hidden wrap style={styles.legend}>
        <Row gap="sm">
          <View style={[styles.interval, styles.swatch]} />
          <AppText variant="caption" tone="onSummaryMuted">
            {t('expenditure.intervalLegend')}
          </AppText>
        </Row>
        <Row gap="sm">
          <View style={styles.marker} />
          <AppText variant="caption" tone="onSummaryMuted">
            {t('expenditure.intakeLegend')}
          </AppText>
        </Row>
      </Row>
    </SummaryCard>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    justifyContent: 'center',
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.summaryTrack,
  },
  interval: { height: TRACK_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.calories },
  swatch: { width: SPACING.xl },
  marker: {
    width: MARKER_WIDTH,
    height: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.gold,
  },
  intake: { position: 'absolute', height: 2 * TRACK_HEIGHT, marginLeft: -MARKER_WIDTH / 2 },
  legend: { columnGap: SPACING.lg },
}));
