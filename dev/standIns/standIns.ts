import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBarcodeScanner } from './FakeBarcodeScanner';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';

/** The controllable services that the preview and the tests share. */
export interface StandIns {
  appLifecycle: FakeAppLifecycle;
  barcodeScanner: FakeBarcodeScanner;
  billing: FakeBilling;
  clock: FakeClock;
  network: FakeNetwork;
  notifications: FakeNotifications;
  permissions: FakePermissions;
}

export function createStandIns(): StandIns {
  const clock = new FakeClock();
  return {
    appLifecycle: new FakeAppLifecycle(),
    barcodeScanner: new FakeBarcodeScanner(),
    billing: new FakeBilling(clock),
    clock,
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    permissions: new FakePermissions(),
  };
}
