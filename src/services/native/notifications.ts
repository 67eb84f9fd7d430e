import type { Notifications } from '../notifications.service';

export function createNativeNotifications(): Notifications {
  return {};
}
