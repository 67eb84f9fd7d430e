import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseEmailAddress } from '../../domain/profile/emailAddress';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';
import { updateProfile } from '../../store/profile/profileThunks';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

interface PlanEmailSheetProps {
  /** Rejects an empty field, which otherwise removes the address. */
  isRequired?: boolean;
  onSaved: (address: string | undefined) => unknown;
  onClose: () => void;
}

export function PlanEmailSheet({
  isRequired,
  onSaved,
  onClose,
}: PlanEmailSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const planEmail = useAppSelector(state => selectProfile(state).planEmail);
  const addressField = z
    .string()
    .trim()
    .refine(text => (text === '' ? !isRequired : parseEmailAddress(text)), t('planEmail.invalid'))
    .transform(parseEmailAddress);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { address: planEmail ?? '' },
    resolver: zodResolver(z.object({ address: addressField })),
  });
  const saveAddress = handleSubmit(({ address }) => {
    dispatch(updateProfile({ planEmail: address }));
    return onSaved(address);
  });
  return (
    <BottomSheet
      title={t('planEmail.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button fill label={t('common:actions.save')} onPress={saveAddress} />}
    >
      <FormTextField
        control={control}
        name="address"
        icon="email-outline"
        label={t('planEmail.label')}
        hint={t('planEmail.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </BottomSheet>
  );
}
