import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SingleTimeKind } from '../../domain/reminders/reminderSettings';
import type { ToggleReminder } from '../../hooks/reminders/useReminderSwitches';
import {
  useReminderTimeFormat,
  type ReminderTime,
} from '../../hooks/reminders/useReminderTimeFormat';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  planWeekdayChanged,
  reminderTimeChanged,
  selectReminderSettings,
} from '../../store/reminders/remindersSlice';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SwitchRow } from '../common/SwitchRow';

import { ReminderTile } from './ReminderTile';
import { ReminderTimeSheet } from './ReminderTimeSheet';

interface SingleTimeReminderProps {
  kind: SingleTimeKind;
  description?: string;
  onToggle: ToggleReminder;
}

export function SingleTimeReminder({
  kind,
  description,
  onToggle,
}: SingleTimeReminderProps): ReactElement {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { formatReminderTime } = useReminderTimeFormat();
  const { enabledKinds, times, planWeekday } = useAppSelector(selectReminderSettings);
  const [isEditing, setIsEditing] = useState(false);
  const time = { minuteOfDay: times[kind], weekday: kind === 'plan' ? planWeekday : undefined };
  const title = t(`kinds.${kind}`);
  const timeText = formatReminderTime(time);
  const isEnabled = enabledKinds.includes(kind);
  const timeTone = isEnabled ? 'action' : 'textMuted';

  /** Saving a time also enables the reminder. */
  function saveTime({ minuteOfDay, weekday }: ReminderTime): Promise<void> {
    dispatch(reminderTimeChanged({ kind, minuteOfDay }));
    if (weekday !== undefined) {
      dispatch(planWeekdayChanged(weekday));
    }
    setIsEditing(false);
    return onToggle(kind, true);
  }

  return (
    <>
      <SwitchRow
        title={title}
        subtitle={
          <>
            {description && `${description}\n`}
            <AppText variant="label" tone={timeTone}>
              {timeText} <Icon name="pencil" size={14} tone={timeTone} />
            </AppText>
          </>
        }
        leading={<ReminderTile kind={kind} />}
        aria-label={t('time.change', { kind: title, time: timeText })}
        onPress={() => setIsEditing(true)}
        isOn={isEnabled}
        onChange={isOn => onToggle(kind, isOn)}
      />
      {isEditing && (
        <ReminderTimeSheet
          title={title}
          initialTime={time}
          onSave={saveTime}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
