import type { AppStartListening } from '../storeTypes';

export function addEntitlementListeners(startListening: AppStartListening): void {
  void startListening;
}
