import type { Billing } from '../billing.service';

export function createNativeBilling(): Billing {
  return {};
}
