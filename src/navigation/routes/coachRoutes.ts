import type { Milestone } from '../../domain/streak/streak';
import { CoachPickerScreen } from '../../screens/coach/CoachPickerScreen';
import { MilestoneScreen } from '../../screens/streak/MilestoneScreen';
import type { RouteConfig } from '../routeConfig';

export type CoachRouteParams = {
  CoachPicker: undefined;
  Milestone: { milestone: Milestone };
};

export const COACH_ROUTES: RouteConfig[] = [
  { name: 'CoachPicker', component: CoachPickerScreen },
  // Not a modal: iOS cannot present one while a tab's bottom sheet is open.
  { name: 'Milestone', component: MilestoneScreen, options: { animation: 'fade' } },
];
