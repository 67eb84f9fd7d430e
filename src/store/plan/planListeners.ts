import type { AppStartListening } from '../storeTypes';

export function addPlanListeners(startListening: AppStartListening): void {
  void startListening;
}
