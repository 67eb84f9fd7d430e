import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { convertFromMl, convertToMl } from '../../domain/common/units';
import { WATER_AMOUNTS } from '../../domain/water/waterAmounts';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { selectProfile } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Layout';

interface WaterAmountSheetProps {
  title: string;
  initialMl?: number;
  message?: string;
  /** The caller unmounts the sheet; `onClose` is called only for a dismissal. */
  onConfirm: (ml: number) => unknown;
  onClose: () => void;
}

export function WaterAmountSheet({
  title,
  initialMl,
  message,
  onConfirm,
  onClose,
}: WaterAmountSheetProps): ReactElement {
  const { t } = useTranslation(['water', 'common']);
  const { formatInputNumber, formatVolume } = useFormatters();
  const { buildNumberField } = useFieldSchemas();
  const units = useAppSelector(state => selectProfile(state).units);
  const { range, commonSizes } = WATER_AMOUNTS[units];
  const unit = t(`common:units.volume.${units}`);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ amount: buildNumberField({ ...range, unit }) })),
    defaultValues: { amount: formatInputNumber(initialMl && convertFromMl(initialMl, units), 1) },
  });
  const amountText = useWatch({ control, name: 'amount' });
  // The field shows a rounded amount, so unedited text stands for the exact initialMl.
  const uneditedMl = formState.isDirty ? undefined : initialMl;
  const submitAmount = handleSubmit(({ amount }) =>
    onConfirm(uneditedMl ?? convertToMl(amount, units)),
  );

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button fill label={t('common:actions.save')} onPress={submitAmount} />}
    >
      {message !== undefined && <AppText tone="textMuted">{message}</AppText>}
      <FormTextField
        control={control}
        name="amount"
        label={t('amount')}
        suffix={unit}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
      <Row role="radiogroup" aria-label={t('commonSizes')} gap="sm" wrap>
        {commonSizes.map(size => (
          <Chip
            key={size}
            role="radio"
            label={formatVolume(convertToMl(size, units))}
            isSelected={amountText === String(size)}
            onPress={() =>
              setValue('amount', String(size), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </Row>
    </BottomSheet>
  );
}
