import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Question } from '../../components/profile/Question';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { useSaveAnswers } from '../../hooks/profile/useSaveAnswers';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useNavigator, useRouteParams } from '../../hooks/useNavigator';

export function EditAnswerScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const navigator = useNavigator();
  const { questionId } = useRouteParams<'EditAnswer'>();
  const form = useProfileForm(questionId);
  const saveAnswers = useSaveAnswers(form);
  const { discardDialog, disableGuard } = useDiscardGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(async answers => {
    await saveAnswers(answers);
    disableGuard();
    navigator.goBack();
  });
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('editTitle')} />}
      footer={<Button fill label={t('common:actions.save')} onPress={submitForm} />}
    >
      <Question questionId={questionId} form={form} />
      {discardDialog}
    </ScrollScreen>
  );
}
