import type { AppStartListening } from '../storeTypes';

export function addRemindersListeners(startListening: AppStartListening): void {
  void startListening;
}
