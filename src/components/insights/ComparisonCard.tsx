import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MIN_GROUP_DAY_COUNT,
  type ComparisonKind,
  type DayComparison,
} from '../../domain/insights/dayComparisons';
import type { CoachId } from '../../domain/profile/profile';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Column, Row } from '../common/Layout';

import { ComparisonRow } from './ComparisonRow';
import { Note } from './Note';

const SIDES = ['group', 'other'] as const;

interface ComparisonCardProps {
  kind: ComparisonKind;
  comparison: DayComparison | undefined;
  coachId: CoachId;
}

export function ComparisonCard({ kind, comparison, coachId }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation('weeklyReview');
  const { formatKcal } = useFormatters();
  if (!comparison) {
    return (
      <Card>
        <EmptyState
          isCompact
          illustration={kind === 'training' ? 'running-shoe' : 'crescent-moon'}
          tint={kind === 'training' ? 'action' : 'violet'}
          title={t('comparisons.pendingTitle')}
          message={t(`comparisons.${kind}.pending`, { count: MIN_GROUP_DAY_COUNT })}
        />
      </Card>
    );
  }

  const { differenceKcal, metrics } = comparison;
  const direction = differenceKcal > 0 ? 'more' : 'less';
  const difference = t(`comparisons.difference.${differenceKcal === 0 ? 'same' : direction}`, {
    amount: formatKcal(Math.abs(differenceKcal)),
  });
  return (
    <Card>
      <AppText>{t(`comparisons.${kind}.${coachId}`, { difference })}</AppText>
      <Row gap="lg" align="flex-start">
        {SIDES.map(side => (
          <Column key={side} accessible fill>
            <AppText variant="label">{t(`comparisons.${kind}.${side}`)}</AppText>
            <Note>{t('days', { count: comparison[`${side}DayCount`] })}</Note>
          </Column>
        ))}
      </Row>
      {metrics.map(row => (
        <ComparisonRow key={row.metric} kind={kind} comparison={row} />
      ))}
    </Card>
  );
}
