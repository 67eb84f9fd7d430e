import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestWaterTime } from '../../domain/reminders/reminderSettings';
import {
  useReminderTimeFormat,
  type ReminderTime,
} from '../../hooks/reminders/useReminderTimeFormat';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { selectReminderSettings, waterTimesChanged } from '../../store/reminders/remindersSlice';

import { ReminderTimeSheet } from './ReminderTimeSheet';

interface WaterTimeSheetProps {
  /** An index of waterTimes. The index after the last one adds a time. */
  index: number;
  onClose: () => void;
}

export function WaterTimeSheet({ index, onClose }: WaterTimeSheetProps): ReactElement {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { formatReminderTime } = useReminderTimeFormat();
  const { waterTimes } = useAppSelector(selectReminderSettings);
  const initialTime = { minuteOfDay: waterTimes[index] ?? suggestWaterTime(waterTimes) };
  const otherTimes = waterTimes.filter((_, otherIndex) => otherIndex !== index);
  const canRemove = index < waterTimes.length && otherTimes.length > 0;

  function saveTime({ minuteOfDay }: ReminderTime): void {
    dispatch(waterTimesChanged([...otherTimes, minuteOfDay]));
    onClose();
  }

  function removeTime(): void {
    dispatch(waterTimesChanged(otherTimes));
    onClose();
    showToast({
      message: t('time.removed', { time: formatReminderTime(initialTime) }),
      onUndo: () => dispatch(waterTimesChanged(waterTimes)),
    });
  }

  return (
    <ReminderTimeSheet
      title={t('kinds.water')}
      initialTime={initialTime}
      usedTimes={otherTimes}
      onSave={saveTime}
      onRemove={canRemove ? removeTime : undefined}
      onClose={onClose}
    />
  );
}
