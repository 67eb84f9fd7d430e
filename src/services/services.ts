import type { AppLifecycle } from './appLifecycle.service';
import type { Auth } from './auth.service';
import type { BarcodeScanner } from './barcodeScanner.service';
import type { Billing } from './billing.service';
import type { Clock } from './clock.service';
import type { DeviceInfo } from './deviceInfo.service';
import type { DocumentPicker } from './documentPicker.service';
import type { FileSystem } from './fileSystem.service';
import type { FunctionsClient } from './functions.service';
import type { ImageEditor } from './imageEditor.service';
import type { Network } from './network.service';
import type { Notifications } from './notifications.service';
import type { Permissions } from './permissions.service';
import type { PhotoPicker } from './photoPicker.service';
import type { Sharing } from './sharing.service';
import type { SystemUi } from './systemUi.service';

/** Every external resource of the app. An entry point creates one instance and passes it to App. */
export interface Services {
  appLifecycle: AppLifecycle;
  auth: Auth;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  clock: Clock;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  functions: FunctionsClient;
  imageEditor: ImageEditor;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  sharing: Sharing;
  systemUi: SystemUi;
}
