import type { FastKind } from '../../domain/fasts/fast';
import { FastDetailScreen } from '../../screens/fasts/FastDetailScreen';
import { FastEditorScreen } from '../../screens/fasts/FastEditorScreen';
import { FastsScreen } from '../../screens/fasts/FastsScreen';
import type { RouteConfig } from '../routeConfig';

export type FastRouteParams = {
  Fasts: undefined;
  FastDetail: { fastId: string };
  /** Without `fastId`, creates a fast of `kind`. */
  FastEditor: { kind: FastKind; fastId?: string };
};

export const FAST_ROUTES: RouteConfig[] = [
  { name: 'Fasts', component: FastsScreen },
  { name: 'FastDetail', component: FastDetailScreen },
  { name: 'FastEditor', component: FastEditorScreen },
];
