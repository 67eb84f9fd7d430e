export interface Auth {
  /** Returns an ID token, signing in anonymously on the first call. */
  getIdToken: (options?: { forceRefresh?: boolean }) => Promise<string>;
  /** Removes the anonymous user from the device. Succeeds offline. */
  signOut: () => Promise<void>;
}
