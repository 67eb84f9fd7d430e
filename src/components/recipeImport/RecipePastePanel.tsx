import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { PasteForm } from '../../hooks/recipeImport/usePasteForm';
import { FormTextField } from '../common/FormTextField';
import { SCREEN_SCROLL_PROPS } from '../common/Screen';

const VISIBLE_LINE_COUNT = 10;

export function RecipePastePanel({ control }: Pick<PasteForm, 'control'>): ReactElement {
  const { t } = useTranslation('recipeImport');
  return (
    <ScrollView {...SCREEN_SCROLL_PROPS}>
      <FormTextField
        control={control}
        name="recipe"
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        hint={t('paste.hint')}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoFocus
        autoCapitalize="none"
      />
    </ScrollView>
  );
}
