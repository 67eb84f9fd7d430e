import type { EntryReference } from '../../domain/diary/entryLocation';
import type { RouteConfig } from '../routeConfig';

export type DiaryRouteParams = {
  EntryDetail: EntryReference;
};

export const DIARY_ROUTES: RouteConfig[] = [];
