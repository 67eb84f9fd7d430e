import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeDetails } from '../../domain/recipeImport/recipeDraft';
import { useRecipeDetailsForm } from '../../hooks/recipeImport/useRecipeDetailsForm';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

import { RecipeDetailsFields } from './RecipeDetailsFields';

const VISIBLE_METHOD_LINE_COUNT = 6;

interface RecipeDetailsSheetProps {
  details: RecipeDetails;
  onChange: (details: RecipeDetails) => void;
  onClose: () => void;
}

export function RecipeDetailsSheet({
  details,
  onChange,
  onClose,
}: RecipeDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['recipeImport', 'common']);
  const { control, formState, handleSubmit } = useRecipeDetailsForm(details);
  const submitForm = handleSubmit(nextDetails => {
    onChange(nextDetails);
    onClose();
  });
  return (
    <BottomSheet
      title={t('details.title')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button fill label={t('common:actions.done')} onPress={submitForm} />}
    >
      <RecipeDetailsFields control={control} />
      <FormTextField
        control={control}
        name="instructions"
        label={t('method')}
        multiline
        numberOfLines={VISIBLE_METHOD_LINE_COUNT}
      />
    </BottomSheet>
  );
}
