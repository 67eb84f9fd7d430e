import type { LocalDate } from '../../domain/common/dates';
import type { EntryReference } from '../../domain/diary/entryLocation';
import { DayNutrientsScreen } from '../../screens/diary/DayNutrientsScreen';
import { EntryDetailScreen } from '../../screens/diary/EntryDetailScreen';
import { WorkoutLogScreen } from '../../screens/training/WorkoutLogScreen';
import type { RouteConfig } from '../routeConfig';

/** The diary month of `date` must be loaded before one of these routes opens. */
export type DiaryRouteParams = {
  EntryDetail: EntryReference;
  DayNutrients: { date: LocalDate };
  /** Without `workoutId`, the form adds a workout. */
  WorkoutLog: { date: LocalDate; workoutId?: string };
};

export const DIARY_ROUTES: RouteConfig[] = [
  { name: 'EntryDetail', component: EntryDetailScreen },
  { name: 'DayNutrients', component: DayNutrientsScreen },
  { name: 'WorkoutLog', component: WorkoutLogScreen },
];
