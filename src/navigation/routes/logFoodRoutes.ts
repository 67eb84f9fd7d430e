import type { LogTarget } from '../../domain/diary/entryLocation';
import type { RouteConfig } from '../routeConfig';

export type LogFoodRouteParams = {
  LogFood: LogTarget;
  ManualEntry: LogTarget & { barcode?: string };
};

export const LOG_FOOD_ROUTES: RouteConfig[] = [];
