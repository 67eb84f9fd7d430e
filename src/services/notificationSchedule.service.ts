import { str as calculateChecksum } from 'crc-32';

import type { Notifications, ScheduledNotification } from './notifications.service';

// Keyed by the service, because an operation of a closed store can still be in progress.
const lastOperationByService = new WeakMap<Notifications, Promise<void>>();

function enqueueOperation(
  notifications: Notifications,
  operation: () => Promise<void>,
): Promise<void> {
  const lastOperation = lastOperationByService.get(notifications) ?? Promise.resolve();
  const result = lastOperation.then(operation, operation);
  lastOperationByService.set(notifications, result);
  return result;
}

/** The id depends on every field, so a comparison of ids detects a change of time or text. */
function getNotificationId(notification: ScheduledNotification): string {
  return `${notification.timestampMs}:${calculateChecksum(JSON.stringify(notification))}`;
}

/**
 * After all earlier operations, cancels and schedules the notifications that differ from the result
 * of `loadSchedule`. It changes nothing once `signal` is aborted.
 */
export function replaceSchedule(
  notifications: Notifications,
  loadSchedule: () => Promise<ScheduledNotification[]>,
  signal: AbortSignal,
): Promise<void> {
  return enqueueOperation(notifications, async () => {
    if (signal.aborted) {
      return;
    }
    const currentIds = await notifications.getScheduledIds();
    const schedule = await loadSchedule();
    const expectedById = new Map(schedule.map(item => [getNotificationId(item), item]));
    const obsoleteIds = currentIds.filter(id => !expectedById.has(id));
    if (obsoleteIds.length > 0 && !signal.aborted) {
      await notifications.cancelScheduled(obsoleteIds);
    }
    for (const [id, notification] of expectedById) {
      if (!currentIds.includes(id) && !signal.aborted) {
        await notifications.scheduleNotification(id, notification);
      }
    }
  });
}

/** After all earlier operations, removes every scheduled and displayed notification. */
export function clearNotifications(notifications: Notifications): Promise<void> {
  return enqueueOperation(notifications, notifications.cancelAll);
}
