import { addAnalysisListeners } from './analysis/analysisListeners';
import { addDeviceListeners } from './device/deviceListeners';
import { addEntitlementListeners } from './entitlement/entitlementListeners';
import { addPlanListeners } from './plan/planListeners';
import { addRemindersListeners } from './reminders/remindersListeners';
import type { AppStartListening } from './storeTypes';
import { addStreakListeners } from './streak/streakListeners';

export function addListeners(startListening: AppStartListening): void {
  addDeviceListeners(startListening);
  addStreakListeners(startListening);
  addEntitlementListeners(startListening);
  addAnalysisListeners(startListening);
  addPlanListeners(startListening);
  addRemindersListeners(startListening);
}
