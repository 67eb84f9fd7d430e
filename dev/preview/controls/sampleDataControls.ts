import type { DevControl } from './devControl';

export function createSampleDataControls(): DevControl[] {
  return [];
}
