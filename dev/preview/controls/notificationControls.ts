import type {
  NotificationContent,
  NotificationPermission,
} from '../../../src/services/notifications.service';
import type { BrowserServices } from '../browserServices';

import type { DevControl } from './devControl';

export function createNotificationControls({
  appLifecycle,
  clock,
  notifications,
}: BrowserServices): DevControl[] {
  function setPermission(permission: NotificationPermission): void {
    notifications.permission = permission;
    appLifecycle.enterForeground();
  }

  /** Advances the clock to the channel's next notification and passes that to `onDelivered`. */
  function deliverNext(
    channelId: string,
    onDelivered: (notification: NotificationContent) => unknown,
  ): unknown {
    const notification = notifications.deliverNext(channelId);
    if (!notification) {
      return window.alert(`No notification is scheduled on channel "${channelId}".`);
    }
    clock.setNow(new Date(notification.timestampMs));
    appLifecycle.enterForeground();
    return onDelivered(notification);
  }

  function pressNext(channelId: string): unknown {
    return deliverNext(channelId, notification => notifications.pressNotification(notification));
  }

  return [
    {
      label: 'Notifications',
      options: {
        Granted: () => setPermission('granted'),
        Denied: () => setPermission('denied'),
        'Not asked': () => setPermission('undetermined'),
      },
    },
    {
      label: 'Tap the next reminder',
      options: {
        Meal: () => pressNext('meals'),
        Water: () => pressNext('water'),
        'Water action': () =>
          deliverNext('water', notification => notifications.pressAction(notification)),
        Verse: () => pressNext('verse'),
        Milestone: () => pressNext('milestone'),
        Plan: () => pressNext('plan'),
      },
    },
  ];
}
