export interface SystemUi {
  /** Applies `scheme` to the system bars, sheets and dialogs; `unspecified` follows the device. */
  setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
}
