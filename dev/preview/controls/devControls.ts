import type { BrowserServices } from '../browserServices';

import { createBarcodeControls } from './barcodeControls';
import { createBillingControls } from './billingControls';
import type { DevControl } from './devControl';
import { createDeviceControls } from './deviceControls';
import { createModelControls } from './modelControls';
import { createNotificationControls } from './notificationControls';
import { createSampleDataControls } from './sampleDataControls';

export function createDevControls(services: BrowserServices): DevControl[] {
  const factories: ((services: BrowserServices) => DevControl[])[] = [
    createSampleDataControls,
    createDeviceControls,
    createModelControls,
    createBarcodeControls,
    createNotificationControls,
    createBillingControls,
  ];
  return factories.flatMap(createControls => createControls(services));
}
