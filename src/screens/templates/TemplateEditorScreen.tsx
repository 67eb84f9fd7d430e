import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TemplateMealList } from '../../components/templates/TemplateMealList';
import { useTemplateEditor } from '../../hooks/templates/useTemplateEditor';

export function TemplateEditorScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const { control, isScheduled, submitTemplate, deleteTemplate, allergenDialog, discardDialog } =
    useTemplateEditor();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t(deleteTemplate ? 'templates.edit' : 'templates.new')} />}
      footer={<Button fill label={t('templates.save')} onPress={submitTemplate} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('templates.name')}
        placeholder={t('templates.namePlaceholder')}
      />
      <Controller
        control={control}
        name="meals"
        render={({ field, fieldState }) => (
          <TemplateMealList
            meals={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {isScheduled && (
        <AppText variant="caption" tone="textMuted">
          {t('templates.updatesSchedule')}
        </AppText>
      )}
      {deleteTemplate && (
        <Button variant="dangerText" label={t('templates.delete')} onPress={deleteTemplate} />
      )}
      {allergenDialog}
      {discardDialog}
    </ScrollScreen>
  );
}
