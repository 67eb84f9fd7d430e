import { PremiumScreen } from '../../screens/premium/PremiumScreen';
import { FULL_SCREEN_OPTIONS, type RouteConfig } from '../routeConfig';

export type PremiumRouteParams = {
  Premium: undefined;
};

export const PREMIUM_ROUTES: RouteConfig[] = [
  // The limit sheet opens Premium from modal screens, so it is a modal too.
  { name: 'Premium', component: PremiumScreen, options: FULL_SCREEN_OPTIONS },
];
