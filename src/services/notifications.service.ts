/** Android reports a permission that was never requested as `denied`. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationContent {
  title: string;
  body: string;
  /** The category under which Android's settings list the notification. */
  channel: { id: string; name: string };
  /** Adds a button that runs the action handler without opening the app. */
  actionLabel?: string;
  /** Passed to the press listener and the action handler. */
  payload: Record<string, string>;
}

export interface ScheduledNotification extends NotificationContent {
  timestampMs: number;
}

export type PressListener = (payload: unknown) => void;
export type ActionHandler = (payload: unknown) => Promise<void>;

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Prompts when the system still allows it. */
  requestPermission: () => Promise<NotificationPermission>;
  getScheduledIds: () => Promise<string[]>;
  scheduleNotification: (id: string, notification: ScheduledNotification) => Promise<void>;
  displayNotification: (content: NotificationContent) => Promise<void>;
  cancelScheduled: (ids: string[]) => Promise<void>;
  /** Cancels the scheduled notifications and removes the displayed ones. */
  cancelAll: () => Promise<void>;
  /**
   * Sets the one listener for presses. It also receives the last press that occurred without a
   * listener, such as the one that launched the app. Returns the unsubscribe function.
   */
  subscribeToPress: (listener: PressListener) => () => void;
  /** `handler` also runs without a UI, and the process can end once its promise settles. */
  setActionHandler: (handler: ActionHandler) => void;
}
