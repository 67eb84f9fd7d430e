import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenditureEstimate } from '../../domain/insights/expenditure';
import { useMetricFormatters } from '../../hooks/insights/useMetricFormatters';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { IllustrationTile } from '../common/Tile';

import { Note } from './Note';

export function ExpenditureBasis({ estimate }: { estimate: ExpenditureEstimate }): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMetric, formatWeightChange } = useMetricFormatters();
  const { counts, partialDayCount } = estimate;
  return (
    <Section title={t('expenditure.basis')}>
      <ListCard>
        <ListRow
          leading={<IllustrationTile name="fork-and-knife-with-plate" tint="action" />}
          title={t('expenditure.intake')}
          subtitle={t('expenditure.intakeDetail', { count: counts.completeDays })}
          value={formatMetric('kcal', estimate.intakeKcal)}
        />
        <ListRow
          leading={<IllustrationTile name="balance-scale" tint="violet" />}
          title={t('expenditure.weightChange')}
          subtitle={t('expenditure.weightChangeDetail', { count: counts.weightReadings })}
          value={formatWeightChange(estimate.weeklyChangeKg)}
        />
        <ListRow
          leading={<IllustrationTile name="straight-ruler" tint="water" />}
          title={t('expenditure.formula')}
          subtitle={t('expenditure.formulaDetail')}
          value={formatMetric('kcal', estimate.formulaKcal)}
        />
      </ListCard>
      {partialDayCount > 0 && (
        <Note>{t('expenditure.partialDays', { count: partialDayCount })}</Note>
      )}
      <Note>{t('expenditure.caution')}</Note>
    </Section>
  );
}
