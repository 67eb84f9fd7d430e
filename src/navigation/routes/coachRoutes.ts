import { CoachPickerScreen } from '../../screens/coach/CoachPickerScreen';
import type { RouteConfig } from '../routeConfig';

export type CoachRouteParams = {
  CoachPicker: undefined;
};

export const COACH_ROUTES: RouteConfig[] = [{ name: 'CoachPicker', component: CoachPickerScreen }];
