import type { RouteConfig } from '../routeConfig';

export type InsightsRouteParams = {
  Insights: undefined;
};

export const INSIGHTS_ROUTES: RouteConfig[] = [];
