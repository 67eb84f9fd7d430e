import { useEffect, useState } from 'react';

import type { ReminderKind } from '../../domain/reminders/reminderSettings';
import type { NotificationPermission } from '../../services/notifications.service';
import { reminderToggled, selectHasEnabledReminder } from '../../store/reminders/remindersSlice';
import { syncReminders } from '../../store/reminders/reminderThunks';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';

export type MissingPermission = Exclude<NotificationPermission, 'granted'>;
export type ToggleReminder = (kind: ReminderKind, isEnabled: boolean) => Promise<void>;

interface ReminderSwitches {
  /** Defined while a reminder is enabled and the system does not allow notifications. */
  missingPermission: MissingPermission | undefined;
  requestPermission: () => Promise<void>;
  /** Requests the permission for the first reminder. A reminder stays enabled after a denial. */
  toggleReminder: ToggleReminder;
}

export function useReminderSwitches(): ReminderSwitches {
  const dispatch = useAppDispatch();
  const { appLifecycle, notifications } = useServices();
  const hasEnabledReminder = useAppSelector(selectHasEnabledReminder);
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    function refreshPermission(): void {
      notifications.getPermission().then(setPermission, console.error);
    }
    refreshPermission();
    return appLifecycle.subscribeToForeground(refreshPermission);
  }, [appLifecycle, notifications]);

  return {
    missingPermission: hasEnabledReminder && permission !== 'granted' ? permission : undefined,
    async requestPermission() {
      setPermission(await notifications.requestPermission());
      await dispatch(syncReminders());
    },
    async toggleReminder(kind, isEnabled) {
      if (!hasEnabledReminder && permission !== 'granted') {
        setPermission(await notifications.requestPermission());
      }
      dispatch(reminderToggled({ kind, isEnabled }));
    },
  };
}
