import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MicronutrientReport } from '../../domain/insights/micronutrients';
import type { Period } from '../../domain/insights/period';
import { useUnratedReason } from '../../hooks/insights/useUnratedReason';
import { useNavigator } from '../../hooks/useNavigator';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

import { LowNutrientList } from './LowNutrientList';
import { Note } from './Note';

const MAX_LOW_NUTRIENT_COUNT = 3;

interface MicronutrientCardProps {
  report: MicronutrientReport;
  period: Period;
}

export function MicronutrientCard({ report, period }: MicronutrientCardProps): ReactElement {
  const { t } = useTranslation('insights');
  const navigator = useNavigator();
  const unratedReason = useUnratedReason(report);
  const lowIntakes = report.intakes.filter(intake => intake.status === 'low');
  const hasLowIntake = lowIntakes.length > 0;
  return (
    <Card>
      <Section
        title={t(hasLowIntake ? 'nutrients.statuses.low' : 'nutrients.title')}
        action={{
          label: t('nutrients.seeAll'),
          'aria-label': t('nutrients.seeAllLabel'),
          onPress: () => navigator.navigate('Micronutrients', period),
        }}
      />
      {hasLowIntake ? (
        <LowNutrientList intakes={lowIntakes.slice(0, MAX_LOW_NUTRIENT_COUNT)} />
      ) : (
        <Note>{unratedReason ?? t('nutrients.noneLow')}</Note>
      )}
    </Card>
  );
}
