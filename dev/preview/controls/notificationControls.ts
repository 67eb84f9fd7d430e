import type { DevControl } from './devControl';

export function createNotificationControls(): DevControl[] {
  return [];
}
