import type { EntryReference, LogTarget } from '../../domain/diary/entryLocation';
import { AnalysisResultScreen } from '../../screens/analysis/AnalysisResultScreen';
import { PhotoCaptureScreen } from '../../screens/analysis/PhotoCaptureScreen';
import { FULL_SCREEN_OPTIONS, type RouteConfig } from '../routeConfig';

export type PhotoRouteParams = {
  PhotoCapture: LogTarget;
  AnalysisResult: EntryReference;
};

export const PHOTO_ROUTES: RouteConfig[] = [
  { name: 'PhotoCapture', component: PhotoCaptureScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'AnalysisResult', component: AnalysisResultScreen, options: FULL_SCREEN_OPTIONS },
];
