import type { Services } from '../../services/services';

export function registerNotificationActions(services: Services): void {
  void services;
}
