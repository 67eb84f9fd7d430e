import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManualFoodForm } from '../../hooks/logFood/useManualFoodForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';
import { FormTextField } from '../common/FormTextField';

/** The barcode, the name and the portion of a manually entered food. */
export function ManualIdentityFields({ form }: { form: ManualFoodForm }): ReactElement {
  const { t } = useTranslation('logFood');
  const unitSystem = useAppSelector(state => selectProfile(state).units);
  const { control, formState, setFocus } = form;
  return (
    <>
      {Boolean(formState.defaultValues?.barcode) && (
        <FormTextField
          control={control}
          name="barcode"
          label={t('manual.barcode')}
          icon="barcode"
          inputMode="numeric"
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('manual.name')}
        placeholder={t('manual.namePlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('amount')}
      />
      <FormTextField
        control={control}
        name="amount"
        label={t('manual.portion')}
        placeholder={t('manual.portionPlaceholder')}
        hint={t(`manual.portionHint.${unitSystem}`)}
        autoCapitalize="none"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('kcal')}
      />
    </>
  );
}
