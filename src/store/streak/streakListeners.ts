import type { AppStartListening } from '../storeTypes';

export function addStreakListeners(startListening: AppStartListening): void {
  void startListening;
}
