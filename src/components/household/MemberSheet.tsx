import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  householdMemberSchema,
  MAX_MEMBER_NAME_LENGTH,
  PORTION_SIZES,
  type HouseholdMember,
} from '../../domain/household/householdMember';
import { STANDARD_ADULT_KCAL } from '../../domain/household/portions';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { removeMember, restoreMember, saveMember } from '../../store/household/householdThunks';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ChipField } from '../common/ChipField';
import { FieldLabel } from '../common/FieldLabel';
import { FormTextField } from '../common/FormTextField';
import { Column } from '../common/Layout';
import { AllergyPicker } from '../profile/AllergyPicker';

interface MemberSheetProps {
  /** A member without a name is new. */
  member: HouseholdMember;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { formatKcal } = useFormatters();
  const nameField = useFieldSchemas().buildTextField(MAX_MEMBER_NAME_LENGTH);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(householdMemberSchema.extend({ name: nameField })),
    defaultValues: member,
  });
  const isNew = member.name === '';

  const submitMember = handleSubmit(editedMember => {
    dispatch(saveMember(editedMember));
    onClose();
  });

  function removeFromHousehold(): void {
    dispatch(removeMember(member.id));
    showToast({
      message: t('removed', { name: member.name }),
      onUndo: () => dispatch(restoreMember(member)),
    });
    onClose();
  }

  return (
    <BottomSheet
      title={t(isNew ? 'add' : 'edit')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button fill label={t('common:actions.save')} onPress={submitMember} />}
    >
      <FormTextField control={control} name="name" label={t('name')} autoCapitalize="words" />
      <Controller
        control={control}
        name="portionFactor"
        render={({ field }) => (
          <ChipField
            label={t('portionSize')}
            hint={t('portionSummary', { kcal: formatKcal(field.value * STANDARD_ADULT_KCAL) })}
            options={PORTION_SIZES.map(({ id, portionFactor }) => ({
              value: portionFactor,
              label: t(`portionSizes.${id}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Column gap="xs">
        <FieldLabel>{t('allergies')}</FieldLabel>
        <Controller
          control={control}
          name="allergies"
          render={({ field }) => (
            <AllergyPicker allergies={field.value} onChange={field.onChange} />
          )}
        />
      </Column>
      {!isNew && <Button variant="dangerText" label={t('remove')} onPress={removeFromHousehold} />}
    </BottomSheet>
  );
}
