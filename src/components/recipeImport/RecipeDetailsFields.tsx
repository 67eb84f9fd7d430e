import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeDetailsForm } from '../../hooks/recipeImport/useRecipeDetailsForm';
import { FormTextField } from '../common/FormTextField';

export function RecipeDetailsFields({ control }: Pick<RecipeDetailsForm, 'control'>): ReactElement {
  const { t } = useTranslation('recipeImport');
  return (
    <>
      <FormTextField control={control} name="title" label={t('details.name')} />
      <FormTextField
        control={control}
        name="servings"
        label={t('details.servings')}
        hint={t('details.servingsHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </>
  );
}
