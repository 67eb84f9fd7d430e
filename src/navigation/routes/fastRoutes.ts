import type { RouteConfig } from '../routeConfig';

export type FastRouteParams = {
  Fasts: undefined;
};

export const FAST_ROUTES: RouteConfig[] = [];
