import type { RouteConfig } from '../routeConfig';

export type ReminderRouteParams = {
  Reminders: undefined;
};

export const REMINDER_ROUTES: RouteConfig[] = [];
