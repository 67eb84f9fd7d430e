import type { QuestionId } from '../../hooks/profile/profileFormSchema';
import { EditAnswerScreen } from '../../screens/profile/EditAnswerScreen';
import { MacroTargetsScreen } from '../../screens/profile/MacroTargetsScreen';
import type { RouteConfig } from '../routeConfig';

export type ProfileRouteParams = {
  EditAnswer: { questionId: QuestionId };
  MacroTargets: undefined;
};

export const PROFILE_ROUTES: RouteConfig[] = [
  { name: 'EditAnswer', component: EditAnswerScreen },
  { name: 'MacroTargets', component: MacroTargetsScreen },
];
