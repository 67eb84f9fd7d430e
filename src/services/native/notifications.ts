import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  NotificationContent,
  NotificationPermission,
  Notifications,
} from '../notifications.service';

import { createNotificationEvents, OPEN_ACTION_ID } from './notificationEvents';

const BUTTON_ACTION_ID = 'button';
const ANDROID_SMALL_ICON = 'ic_notification';

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android requires a channel for each notification, and iOS a category for one with a button. */
async function registerCategory({ channel, actionLabel }: NotificationContent): Promise<void> {
  if (Platform.OS === 'android') {
    await notifee.createChannel({ ...channel, sound: 'default' });
  } else if (actionLabel) {
    await notifee.setNotificationCategories([
      {
        id: actionLabel,
        actions: [{ id: BUTTON_ACTION_ID, title: actionLabel, foreground: false }],
      },
    ]);
  }
}

function buildNotification({
  title,
  body,
  channel,
  actionLabel,
  payload,
}: NotificationContent): Notification {
  return {
    title,
    body,
    data: payload,
    android: {
      channelId: channel.id,
      smallIcon: ANDROID_SMALL_ICON,
      pressAction: { id: OPEN_ACTION_ID },
      style: { type: AndroidStyle.BIGTEXT, text: body },
      actions: actionLabel ? [{ title: actionLabel, pressAction: { id: BUTTON_ACTION_ID } }] : [],
    },
    ios: { sound: 'default', ...(actionLabel && { categoryId: actionLabel }) },
  };
}

async function createTrigger(notification: Notification, timestamp: number): Promise<void> {
  // Notifee rejects a timestamp that has passed on the system clock.
  if (timestamp > Date.now()) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // This alarm type fires in Doze and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

/** A force stop removes an Android app's alarms, while Notifee still lists their triggers. */
async function restoreAlarms(): Promise<void> {
  for (const { notification, trigger } of await notifee.getTriggerNotifications()) {
    if (trigger.type === TriggerType.TIMESTAMP) {
      await createTrigger(notification, trigger.timestamp);
    }
  }
}

export function createNativeNotifications(): Notifications {
  let needsAlarmRestore = Platform.OS === 'android';
  return {
    ...createNotificationEvents(),
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermission(await notifee.requestPermission({ badge: false, carPlay: false })),
    async getScheduledIds() {
      if (needsAlarmRestore) {
        needsAlarmRestore = false;
        await restoreAlarms().catch(console.error);
      }
      return notifee.getTriggerNotificationIds();
    },
    async scheduleNotification(id, notification) {
      await registerCategory(notification);
      await createTrigger({ ...buildNotification(notification), id }, notification.timestampMs);
    },
    async displayNotification(content) {
      await registerCategory(content);
      await notifee.displayNotification(buildNotification(content));
    },
    cancelScheduled: ids => notifee.cancelTriggerNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
