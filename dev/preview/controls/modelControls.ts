import type { DevControl } from './devControl';

export function createModelControls(): DevControl[] {
  return [];
}
