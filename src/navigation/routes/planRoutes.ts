import type { LocalDate } from '../../domain/common/dates';
import type { RouteConfig } from '../routeConfig';

export type PlanRouteParams = {
  Plan: { date?: LocalDate } | undefined;
  Household: undefined;
};

export const PLAN_ROUTES: RouteConfig[] = [];
