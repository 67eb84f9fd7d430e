import type { Period } from '../../domain/insights/period';
import { ExpenditureScreen } from '../../screens/insights/ExpenditureScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { MicronutrientsScreen } from '../../screens/insights/MicronutrientsScreen';
import { WeeklyReviewScreen } from '../../screens/insights/WeeklyReviewScreen';
import type { RouteConfig } from '../routeConfig';

export type InsightsRouteParams = {
  Insights: undefined;
  Micronutrients: Period;
  Expenditure: undefined;
  WeeklyReview: undefined;
};

export const INSIGHTS_ROUTES: RouteConfig[] = [
  { name: 'Insights', component: InsightsScreen },
  { name: 'Micronutrients', component: MicronutrientsScreen },
  { name: 'Expenditure', component: ExpenditureScreen },
  { name: 'WeeklyReview', component: WeeklyReviewScreen },
];
