export interface DeviceInfo {
  /** Returns a BCP 47 tag such as "en-US". */
  getLocale: () => string;
  getAppVersion: () => string;
}
