import type { AppStartListening } from '../storeTypes';

export function addAnalysisListeners(startListening: AppStartListening): void {
  void startListening;
}
