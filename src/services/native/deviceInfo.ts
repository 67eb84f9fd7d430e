import { getVersion } from 'react-native-device-info';

import { createLazyGetter } from '../../domain/common/lazy';
import type { DeviceInfo } from '../deviceInfo.service';

export const nativeDeviceInfo: DeviceInfo = {
  // react-native-device-info has no locale API.
  getLocale: createLazyGetter(() => Intl.DateTimeFormat().resolvedOptions().locale),
  getAppVersion: getVersion,
};
