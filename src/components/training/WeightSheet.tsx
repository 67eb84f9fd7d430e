import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LocalDate } from '../../domain/common/dates';
import { convertFromKg, convertToKg } from '../../domain/common/units';
import { WEIGHT_RANGE_KG } from '../../domain/profile/profile';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDiaryDay } from '../../store/diary/diarySelectors';
import { selectProfile } from '../../store/profile/profileSlice';
import { logWeight } from '../../store/training/trainingThunks';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

interface WeightSheetProps {
  date: LocalDate;
  onClose: () => void;
}

/** Adds or edits the weight of `date`. A new entry starts from the profile weight. */
export function WeightSheet({ date, onClose }: WeightSheetProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const dispatch = useAppDispatch();
  const { formatDate, formatInputNumber } = useFormatters();
  const { buildNumberField } = useFieldSchemas();
  const { units, weightKg: profileWeightKg } = useAppSelector(selectProfile);
  const entry = useAppSelector(state => selectDiaryDay(state, date).weights[0]);
  const initialKg = entry?.weightKg ?? profileWeightKg;
  const unit = t(`common:units.bodyWeight.${units}`);
  const weightField = buildNumberField({
    min: Math.round(convertFromKg(WEIGHT_RANGE_KG.min, units)),
    max: Math.round(convertFromKg(WEIGHT_RANGE_KG.max, units)),
    unit,
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ weight: weightField })),
    defaultValues: { weight: formatInputNumber(convertFromKg(initialKg, units), 1) },
  });
  // The field shows a rounded weight, so unedited text stands for the exact initialKg.
  const uneditedKg = formState.isDirty ? undefined : initialKg;
  const saveWeight = handleSubmit(async ({ weight }) => {
    await dispatch(logWeight({ date, weightKg: uneditedKg ?? convertToKg(weight, units) }));
    onClose();
  });

  return (
    <BottomSheet
      title={t('weight.name')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button fill label={t('common:actions.save')} onPress={saveWeight} />}
    >
      <FormTextField
        control={control}
        name="weight"
        label={t('weight.onDate', { date: formatDate(date, 'full') })}
        hint={t('weight.hint')}
        suffix={unit}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
    </BottomSheet>
  );
}
