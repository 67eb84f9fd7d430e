export interface Network {
  isOnline: () => Promise<boolean>;
  /** Calls `listener` on each connectivity change. Returns the unsubscribe function. */
  subscribeToStatus: (listener: (isOnline: boolean) => void) => () => void;
}
