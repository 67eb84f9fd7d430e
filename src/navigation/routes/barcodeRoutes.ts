import type { LogTarget } from '../../domain/diary/entryLocation';
import type { RouteConfig } from '../routeConfig';

export type BarcodeRouteParams = {
  BarcodeScanner: LogTarget;
};

export const BARCODE_ROUTES: RouteConfig[] = [];
