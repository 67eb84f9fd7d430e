import type { DevControl } from './devControl';

export function createBarcodeControls(): DevControl[] {
  return [];
}
