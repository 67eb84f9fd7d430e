import type { EntryReference, LogTarget } from '../../domain/diary/entryLocation';
import type { RouteConfig } from '../routeConfig';

export type PhotoRouteParams = {
  PhotoCapture: LogTarget;
  AnalysisResult: EntryReference;
};

export const PHOTO_ROUTES: RouteConfig[] = [];
