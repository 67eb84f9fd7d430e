import type { RouteConfig } from '../routeConfig';

export type ProfileRouteParams = {
  MacroTargets: undefined;
};

export const PROFILE_ROUTES: RouteConfig[] = [];
