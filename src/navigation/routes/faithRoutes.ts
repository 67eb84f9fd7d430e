import { DailyVerseScreen } from '../../screens/faith/DailyVerseScreen';
import { RestDayScreen } from '../../screens/faith/RestDayScreen';
import { SavedVersesScreen } from '../../screens/faith/SavedVersesScreen';
import type { RouteConfig } from '../routeConfig';

export type FaithRouteParams = {
  DailyVerse: undefined;
  SavedVerses: undefined;
  RestDay: undefined;
};

export const FAITH_ROUTES: RouteConfig[] = [
  { name: 'DailyVerse', component: DailyVerseScreen },
  { name: 'SavedVerses', component: SavedVersesScreen },
  { name: 'RestDay', component: RestDayScreen },
];
