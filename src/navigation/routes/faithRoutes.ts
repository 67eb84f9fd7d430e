import type { RouteConfig } from '../routeConfig';

export type FaithRouteParams = {
  DailyVerse: undefined;
  SavedVerses: undefined;
  RestDay: undefined;
};

export const FAITH_ROUTES: RouteConfig[] = [];
