import type {
  ActionHandler,
  NotificationContent,
  NotificationPermission,
  Notifications,
  PressListener,
  ScheduledNotification,
} from '../../src/services/notifications.service';

/** Holds notifications in memory. Only deliverNext delivers one; the passing of time does not. */
export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'granted';
  /** The result of a request while `permission` is undetermined. */
  promptResult: NotificationPermission = 'granted';
  readonly scheduled = new Map<string, ScheduledNotification>();
  readonly displayed = new Set<NotificationContent>();
  private actionHandler?: ActionHandler;
  private pressListener?: PressListener;
  private pendingPress?: NotificationContent;

  getPermission = (): Promise<NotificationPermission> => Promise.resolve(this.permission);

  requestPermission = (): Promise<NotificationPermission> => {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.getPermission();
  };

  getScheduledIds = (): Promise<string[]> => Promise.resolve([...this.scheduled.keys()]);

  scheduleNotification = (id: string, notification: ScheduledNotification): Promise<void> => {
    this.scheduled.set(id, notification);
    return Promise.resolve();
  };

  displayNotification = (content: NotificationContent): Promise<void> => {
    this.displayed.add(content);
    return Promise.resolve();
  };

  cancelScheduled = (ids: string[]): Promise<void> => {
    ids.forEach(id => this.scheduled.delete(id));
    return Promise.resolve();
  };

  cancelAll = (): Promise<void> => {
    this.scheduled.clear();
    this.displayed.clear();
    return Promise.resolve();
  };

  subscribeToPress = (listener: PressListener): (() => void) => {
    this.pressListener = listener;
    if (this.pendingPress) {
      this.pressNotification(this.pendingPress);
    }
    return () => {
      this.pressListener = undefined;
    };
  };

  setActionHandler = (handler: ActionHandler): void => {
    this.actionHandler = handler;
  };

  /** Displays and returns the earliest scheduled notification of the channel. */
  deliverNext(channelId: string): ScheduledNotification | undefined {
    const [earliestEntry] = [...this.scheduled]
      .filter(([, { channel }]) => channel.id === channelId)
      .sort(([, first], [, second]) => first.timestampMs - second.timestampMs);
    if (!earliestEntry) {
      return undefined;
    }
    const [id, notification] = earliestEntry;
    this.scheduled.delete(id);
    this.displayed.add(notification);
    return notification;
  }

  pressNotification(notification: NotificationContent): void {
    this.displayed.delete(notification);
    this.pendingPress = this.pressListener ? undefined : notification;
    this.pressListener?.(notification.payload);
  }

  async pressAction(notification: NotificationContent): Promise<void> {
    this.displayed.delete(notification);
    await this.actionHandler?.(notification.payload);
  }
}
