import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMealAssessment, type AssessedMeal } from '../../hooks/analysis/useMealAssessment';
import { useNavigator } from '../../hooks/useNavigator';
import { CoachCard } from '../coach/CoachCard';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

import { FindingList } from './FindingList';

export function MealAssessment(meal: AssessedMeal): ReactElement {
  const { t } = useTranslation('analysis');
  const navigator = useNavigator();
  const { coachId, fitLabel, goalFit, benefits, sideEffects } = useMealAssessment(meal);
  return (
    <Column gap="md">
      <CoachCard
        coachId={coachId}
        detail={fitLabel}
        message={goalFit}
        action={{
          label: t('assessment.switchCoach'),
          'aria-label': t('assessment.switchCoachLabel'),
          onPress: () => navigator.navigate('CoachPicker'),
        }}
      />
      <FindingList
        title={t('assessment.benefits')}
        findings={benefits}
        emptyMessage={t('assessment.noBenefits')}
        icon="leaf"
        tint="action"
      />
      <FindingList
        title={t('assessment.sideEffects')}
        findings={sideEffects}
        emptyMessage={t('assessment.noSideEffects')}
        icon="arrow-up-bold"
        tint="warning"
      />
      <AppText variant="caption" tone="textMuted">
        {t('assessment.footnote')}
      </AppText>
    </Column>
  );
}
