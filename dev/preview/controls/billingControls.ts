import type { DevControl } from './devControl';

export function createBillingControls(): DevControl[] {
  return [];
}
