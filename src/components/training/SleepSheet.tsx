import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { SLEEP_QUALITIES } from '../../domain/diary/records';
import { useSleepForm } from '../../hooks/training/useSleepForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDiaryDay } from '../../store/diary/diarySelectors';
import { logSleep } from '../../store/training/trainingThunks';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Layout';

import { ChoiceField } from './ChoiceField';

interface SleepSheetProps {
  date: LocalDate;
  onClose: () => void;
}

/** Adds or edits the night that ended on `date`. */
export function SleepSheet({ date, onClose }: SleepSheetProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const entry = useAppSelector(state => selectDiaryDay(state, date).sleep[0]);
  const { control, formState, handleSubmit } = useSleepForm(entry);
  const { field: quality } = useController({ control, name: 'quality' });
  const saveSleep = handleSubmit(async sleep => {
    await dispatch(logSleep({ ...sleep, date }));
    onClose();
  });

  return (
    <BottomSheet
      title={t('sleep.name')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button fill label={t('common:actions.save')} onPress={saveSleep} />}
    >
      <AppText tone="textMuted">{t('sleep.night', { date: formatDate(date, 'full') })}</AppText>
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="hours"
          label={t('sleep.hours')}
          suffix={t('sleep.hourUnit')}
          inputMode="decimal"
          autoFocus
          selectTextOnFocus
          fill
        />
        <FormTextField
          control={control}
          name="minutes"
          label={t('sleep.minutes')}
          suffix={t('common:units.min')}
          inputMode="numeric"
          selectTextOnFocus
          fill
        />
      </Row>
      <ChoiceField
        label={t('sleep.quality')}
        options={SLEEP_QUALITIES.map(value => ({ value, label: t(`sleep.qualities.${value}`) }))}
        value={quality.value}
        onChange={quality.onChange}
      />
    </BottomSheet>
  );
}
