import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ScrollScreen } from '../../components/common/Screen';
import { OnboardingHeader } from '../../components/onboarding/OnboardingHeader';
import { TargetsStep } from '../../components/onboarding/TargetsStep';
import { Question } from '../../components/profile/Question';
import { QUESTION_IDS } from '../../hooks/profile/profileFormSchema';
import { useOnboarding } from '../../hooks/profile/useOnboarding';

/** The questions and the targets step. */
const STEP_COUNT = QUESTION_IDS.length + 1;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, questionId, completeAnswers, submitQuestion } = useOnboarding();
  const step = completeAnswers ? STEP_COUNT : QUESTION_IDS.indexOf(questionId) + 1;
  const header = <OnboardingHeader step={step} stepCount={STEP_COUNT} />;
  if (completeAnswers) {
    return <TargetsStep answers={completeAnswers} header={header} />;
  }
  return (
    <ScrollScreen
      contentKey={questionId}
      header={header}
      footer={<Button fill label={t('actions.continue')} onPress={submitQuestion} />}
    >
      <Question questionId={questionId} form={form} />
    </ScrollScreen>
  );
}
