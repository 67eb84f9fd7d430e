import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DAYS_PER_WEEK } from '../../domain/common/dates';
import {
  useReminderTimeFormat,
  type ReminderTime,
} from '../../hooks/reminders/useReminderTimeFormat';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';

import { OptionGrid } from './OptionGrid';
import { TimePicker } from './TimePicker';

const WEEKDAYS = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index + 1);
const WEEKDAY_COLUMN_COUNT = 4;

interface ReminderTimeSheetProps {
  title: string;
  initialTime: ReminderTime;
  /** The minutes of the day that this reminder already uses, which cannot be saved again. */
  usedTimes?: readonly number[];
  onSave: (time: ReminderTime) => unknown;
  onRemove?: () => void;
  onClose: () => void;
}

export function ReminderTimeSheet({
  title,
  initialTime,
  usedTimes = [],
  onSave,
  onRemove,
  onClose,
}: ReminderTimeSheetProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { formatWeekday } = useReminderTimeFormat();
  const [time, setTime] = useState(initialTime);
  const isDuplicate = usedTimes.includes(time.minuteOfDay);
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {onRemove && (
            <Button fill variant="outline" label={t('common:actions.remove')} onPress={onRemove} />
          )}
          <Button
            fill
            label={t('common:actions.save')}
            disabled={isDuplicate}
            onPress={() => onSave(time)}
          />
        </>
      }
    >
      {isDuplicate && <Banner title={t('time.duplicate')} />}
      {time.weekday !== undefined && (
        <OptionGrid
          label={t('time.day')}
          options={WEEKDAYS}
          value={time.weekday}
          columnCount={WEEKDAY_COLUMN_COUNT}
          formatOption={weekday => formatWeekday(weekday, 'weekdayShort')}
          onChange={weekday => setTime({ ...time, weekday })}
        />
      )}
      <TimePicker
        minuteOfDay={time.minuteOfDay}
        onChange={minuteOfDay => setTime({ ...time, minuteOfDay })}
      />
    </BottomSheet>
  );
}
