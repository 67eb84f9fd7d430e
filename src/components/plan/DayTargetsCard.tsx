import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorToken } from '../../constants/themes';
import type { LocalDate } from '../../domain/common/dates';
import { useDaySummary } from '../../hooks/plan/useDaySummary';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

interface TargetProgressProps {
  label: string;
  amountG: number;
  targetG: number;
  isMet: boolean;
  tone: ColorToken;
}

function TargetProgress({
  label,
  amountG,
  targetG,
  isMet,
  tone,
}: TargetProgressProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatGrams, formatNumber } = useFormatters();
  return (
    <Column accessible fill gap="xs">
      <AppText variant="label">{label}</AppText>
      <ProgressBar progress={amountG / targetG} tone={tone} />
      <AppText variant="caption" tone="textMuted">
        {t('day.progress', { amount: formatNumber(amountG), target: formatGrams(targetG) })}
      </AppText>
      {!isMet && (
        <AppText variant="caption" weight="semibold" tone="warningText">
          {t('day.low')}
        </AppText>
      )}
    </Column>
  );
}

/** The protein, fruit and vegetables of the user's own portions on `date`. */
export function DayTargetsCard({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation(['plan', 'common']);
  const { totals, targets, hasEnoughProtein, hasEnoughProduce } = useDaySummary(date);
  return totals.kcal === 0 ? null : (
    <Card>
      <Row gap="lg" align="flex-start">
        <TargetProgress
          label={t('common:nutrients.proteinG')}
          amountG={totals.proteinG}
          targetG={targets.proteinG}
          isMet={hasEnoughProtein}
          tone="protein"
        />
        <TargetProgress
          label={t('day.produce')}
          amountG={totals.produceG}
          targetG={targets.produceG}
          isMet={hasEnoughProduce}
          tone="calories"
        />
      </Row>
    </Card>
  );
}
