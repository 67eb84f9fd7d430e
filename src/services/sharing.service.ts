export interface Sharing {
  /** Opens the share sheet. Resolves without an error when the user cancels. */
  shareText: (content: { title: string; text: string }) => Promise<void>;
  /** Moves the file at `path` to the cache and opens the share sheet for it. */
  shareFile: (content: { path: string; mimeType: string }) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  /** Opens `url` in another app. Resolves to false when no app handles it. */
  openUrl: (url: string) => Promise<boolean>;
}
