import type { Auth as FirebaseAuth } from 'firebase/auth';

import { createLazyGetter } from '../../domain/common/lazy';
import type { Billing } from '../billing.service';
import { systemClock } from '../clock.service';
import { createAnonymousAuth } from '../firebaseAuth.service';
import { createFunctionsClient } from '../functions.service';
import type { Services } from '../services';

import { nativeAppLifecycle } from './appLifecycle';
import { createNativeBarcodeScanner } from './barcodeScanner';
import { nativeDeviceInfo } from './deviceInfo';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileSystem } from './fileSystem';
import { createNativeImageEditor } from './imageEditor';
import { createNativeNetwork } from './network';
import { createNativeNotifications } from './notifications';
import { nativePermissions } from './permissions';
import { createNativePhotoPicker } from './photoPicker';
import { nativeSharing } from './sharing';
import { nativeSystemUi } from './systemUi';

interface NativeServicesOptions {
  functionsUrl: string;
  initializeAuth: () => FirebaseAuth;
  billing: Billing;
}

export function createNativeServices({
  functionsUrl,
  initializeAuth,
  billing,
}: NativeServicesOptions): Services {
  const auth = createAnonymousAuth(createLazyGetter(initializeAuth));
  const network = createNativeNetwork();
  return {
    appLifecycle: nativeAppLifecycle,
    auth,
    barcodeScanner: createNativeBarcodeScanner(),
    billing,
    clock: systemClock,
    deviceInfo: nativeDeviceInfo,
    documentPicker: nativeDocumentPicker,
    fileSystem: nativeFileSystem,
    functions: createFunctionsClient({ baseUrl: functionsUrl, auth, network, fetch }),
    imageEditor: createNativeImageEditor(),
    network,
    notifications: createNativeNotifications(),
    permissions: nativePermissions,
    photoPicker: createNativePhotoPicker(),
    sharing: nativeSharing,
    systemUi: nativeSystemUi,
  };
}
