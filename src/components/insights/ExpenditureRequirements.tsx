import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import {
  EXPENDITURE_DAY_COUNT,
  MIN_DATA_COUNTS,
  type DataCounts,
} from '../../domain/insights/expenditure';
import { useNavigator } from '../../hooks/useNavigator';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { WeightSheet } from '../training/WeightSheet';

import { Note } from './Note';

const COUNT_KEYS = Object.keys(MIN_DATA_COUNTS) as (keyof DataCounts)[];

interface ExpenditureRequirementsProps {
  counts: DataCounts;
  partialDayCount: number;
  today: LocalDate;
}

/** Shows what the estimate still needs. */
export function ExpenditureRequirements({
  counts,
  partialDayCount,
  today,
}: ExpenditureRequirementsProps): ReactElement {
  const { t } = useTranslation('insights');
  const navigator = useNavigator();
  const [isWeightSheetOpen, setIsWeightSheetOpen] = useState(false);

  function formatProgress(count: number, required: number): string {
    return count >= required
      ? t('expenditure.pending.done')
      : t('expenditure.pending.progress', { count, required });
  }

  return (
    <Column gap="md">
      <EmptyState
        illustration="hourglass-not-done"
        tint="warning"
        title={t('expenditure.pending.title')}
        message={t('expenditure.pending.message', { count: EXPENDITURE_DAY_COUNT })}
      />
      <Card gap="lg">
        {COUNT_KEYS.map(key => (
          <Column key={key} accessible gap="xs">
            <Row gap="sm">
              <AppText variant="label" fill>
                {t(`expenditure.pending.${key}`)}
              </AppText>
              <Note>{formatProgress(counts[key], MIN_DATA_COUNTS[key])}</Note>
            </Row>
            <ProgressBar progress={counts[key] / MIN_DATA_COUNTS[key]} />
          </Column>
        ))}
        {partialDayCount > 0 && (
          <Note>{t('expenditure.partialDays', { count: partialDayCount })}</Note>
        )}
      </Card>
      <Row gap="sm" wrap>
        <Button
          fill
          variant="secondary"
          label={t('empty.weight.action')}
          onPress={() => setIsWeightSheetOpen(true)}
        />
        <Button
          fill
          label={t('empty.calories.action')}
          onPress={() => navigator.navigate('LogFood', { date: today })}
        />
      </Row>
      {isWeightSheetOpen && (
        <WeightSheet date={today} onClose={() => setIsWeightSheetOpen(false)} />
      )}
    </Column>
  );
}
