import { RemindersScreen } from '../../screens/reminders/RemindersScreen';
import type { RouteConfig } from '../routeConfig';

export type ReminderRouteParams = {
  Reminders: undefined;
};

export const REMINDER_ROUTES: RouteConfig[] = [{ name: 'Reminders', component: RemindersScreen }];
