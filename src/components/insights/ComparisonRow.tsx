import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComparisonKind, MetricComparison } from '../../domain/insights/dayComparisons';
import { useMetricFormatters } from '../../hooks/insights/useMetricFormatters';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

import { METRIC_TONES } from './metricTones';
import { Note } from './Note';

interface ComparisonRowProps {
  kind: ComparisonKind;
  comparison: MetricComparison;
}

export function ComparisonRow({ kind, comparison }: ComparisonRowProps): ReactElement {
  const { t } = useTranslation(['weeklyReview', 'insights']);
  const { formatMetric } = useMetricFormatters();
  const { metric, groupMean, otherMean } = comparison;
  const name = t(`insights:metrics.${metric}`);
  const maxMean = Math.max(1, groupMean, otherMean);
  const label = t('comparisons.rowLabel', {
    metric: name,
    groupName: t(`comparisons.${kind}.group`),
    groupValue: formatMetric(metric, groupMean),
    otherName: t(`comparisons.${kind}.other`),
    otherValue: formatMetric(metric, otherMean),
  });
  return (
    <Row accessible aria-label={label} gap="lg" align="flex-end">
      {[groupMean, otherMean].map((mean, index) => (
        <Column key={index} fill gap="xs">
          <Row justify="space-between" align="baseline" wrap>
            <Note>{name}</Note>
            <AppText variant="caption" weight="semibold">
              {formatMetric(metric, mean)}
            </AppText>
          </Row>
          <ProgressBar progress={mean / maxMean} tone={METRIC_TONES[metric]} />
        </Column>
      ))}
    </Row>
  );
}
