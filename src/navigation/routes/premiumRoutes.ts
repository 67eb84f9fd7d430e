import type { RouteConfig } from '../routeConfig';

export type PremiumRouteParams = {
  Premium: undefined;
};

export const PREMIUM_ROUTES: RouteConfig[] = [];
