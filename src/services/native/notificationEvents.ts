import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ActionHandler, Notifications, PressListener } from '../notifications.service';

/** Notifee launches the app for this id only. */
export const OPEN_ACTION_ID = 'default';

type NotificationEvents = Pick<Notifications, 'subscribeToPress' | 'setActionHandler'>;

/** Call it while the bundle loads: Android delivers a background event without mounting the UI. */
export function createNotificationEvents(): NotificationEvents {
  let actionHandler: ActionHandler | undefined;
  let pressListener: PressListener | undefined;
  let pendingPress: Notification | undefined;
  let lastPressedId: string | undefined;

  function deliverPendingPress(): void {
    if (pressListener && pendingPress) {
      const { data } = pendingPress;
      pendingPress = undefined;
      pressListener(data);
    }
  }

  // Android reports one press both as an event and as the initial notification.
  function handlePress(notification: Notification): void {
    if (notification.id !== lastPressedId) {
      lastPressedId = notification.id;
      pendingPress = notification;
      deliverPendingPress();
    }
  }

  async function handleEvent({ type, detail: { notification } }: Event): Promise<void> {
    if (notification && type === EventType.PRESS) {
      handlePress(notification);
    } else if (notification && type === EventType.ACTION_PRESS) {
      await actionHandler?.(notification.data);
    }
  }

  async function handleInitialNotification(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    // A launch from the recent apps repeats an earlier notification, without its pressAction.
    if (initial?.pressAction?.id === OPEN_ACTION_ID) {
      handlePress(initial.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event).catch(console.error));

  return {
    subscribeToPress(listener) {
      pressListener = listener;
      deliverPendingPress();
      // iOS queues the press that launched the app as an ordinary event.
      if (Platform.OS === 'android') {
        handleInitialNotification().catch(console.error);
      }
      return () => {
        pressListener = undefined;
      };
    },
    setActionHandler(handler) {
      actionHandler = handler;
    },
  };
}
