import type { RouteConfig } from '../routeConfig';

export type SettingsRouteParams = {
  Settings: undefined;
};

export const SETTINGS_ROUTES: RouteConfig[] = [];
