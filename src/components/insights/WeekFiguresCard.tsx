import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/layout';
import type { WeekFigure } from '../../domain/insights/weeklyReview';
import { useMetricFormatters } from '../../hooks/insights/useMetricFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { SummaryCard } from '../common/Card';
import { Column, Row } from '../common/Layout';

export function WeekFiguresCard({ figures }: { figures: readonly WeekFigure[] }): ReactElement {
  const { t } = useTranslation(['weeklyReview', 'insights', 'common']);
  const styles = useStyles();
  const { formatMetric } = useMetricFormatters();

  function formatValue({ metric, value }: WeekFigure): string {
    if (value !== undefined) {
      return formatMetric(metric, value);
    }
    return metric === 'proteinG' ? t('common:unknown') : t('insights:chart.notLogged');
  }

  function formatChange({ metric }: WeekFigure, change: number): string {
    const amount = formatMetric(metric, Math.abs(change));
    return change === 0
      ? t('figures.steady')
      : t(change > 0 ? 'figures.up' : 'figures.down', { amount });
  }

  return (
    <SummaryCard>
      <Row wrap gap="sm" align="stretch">
        {figures.map(figure => (
          <Column key={figure.metric} accessible style={styles.tile}>
            <AppText variant="caption" tone="onSummaryMuted">
              {t(`figures.${figure.metric}`)}
            </AppText>
            <AppText variant="subheading" tone="onSummary">
              {formatValue(figure)}
            </AppText>
            {figure.change !== undefined && (
              <AppText variant="caption" tone="onSummaryMuted">
                {formatChange(figure, figure.change)}
              </AppText>
            )}
          </Column>
        ))}
      </Row>
      {figures.some(figure => figure.change !== undefined) && (
        <AppText variant="caption" tone="onSummaryMuted">
          {t('figures.caption')}
        </AppText>
      )}
    </SummaryCard>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.summaryTile,
  },
}));
