import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ScrollScreen } from '../../components/common/Screen';
import { OnboardingHeader } from '../../components/onboarding/OnboardingHeader';
import { TargetsStep, type TargetsStepHandle } from '../../components/onboarding/TargetsStep';
import { Question } from '../../components/profile/Question';
import { QUESTION_IDS } from '../../hooks/profile/profileFormSchema';
import { useOnboarding } from '../../hooks/profile/useOnboarding';

/** The questions and the targets step. */
const STEP_COUNT = QUESTION_IDS.length + 1;

/** All steps share one mounted footer, whose double-tap guard prevents a step from being skipped. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { form, questionId, completeAnswers, submitQuestion } = useOnboarding();
  const targetsStepRef = useRef<TargetsStepHandle>(null);
  const step = completeAnswers ? STEP_COUNT : QUESTION_IDS.indexOf(questionId) + 1;
  return (
    <ScrollScreen
      contentKey={String(step)}
      header={<OnboardingHeader step={step} stepCount={STEP_COUNT} />}
      footer={
        completeAnswers ? (
          <Button
            fill
            label={t('targets.finish')}
            onPress={() => targetsStepRef.current?.finishOnboarding()}
          />
        ) : (
          <Button fill label={t('common:actions.continue')} onPress={submitQuestion} />
        )
      }
    >
      {completeAnswers ? (
        <TargetsStep ref={targetsStepRef} answers={completeAnswers} />
      ) : (
        <Question questionId={questionId} form={form} />
      )}
    </ScrollScreen>
  );
}
