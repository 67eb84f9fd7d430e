export interface AppLifecycle {
  /** Returns false while the app runs in the background, for example for a notification action. */
  isForeground: () => boolean;
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground: (listener: () => void) => () => void;
}
