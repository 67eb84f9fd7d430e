import type { LogTarget } from '../../domain/diary/entryLocation';
import type { WaterEntry } from '../../domain/diary/records';
import type { Bottle } from '../../domain/products/bottle';
import { BarcodeScannerScreen } from '../../screens/barcode/BarcodeScannerScreen';
import { ScannedProductScreen } from '../../screens/products/ScannedProductScreen';
import { ScannedWaterScreen } from '../../screens/products/ScannedWaterScreen';
import type { ScannedFood } from '../../store/products/productThunks';
import { FULL_SCREEN_OPTIONS, type RouteConfig } from '../routeConfig';

export type BarcodeRouteParams = {
  BarcodeScanner: LogTarget;
  ScannedProduct: LogTarget & ScannedFood;
  /** `entry` is already in the diary. */
  ScannedWater: { bottle: Bottle; entry: WaterEntry };
};

export const BARCODE_ROUTES: RouteConfig[] = [
  { name: 'BarcodeScanner', component: BarcodeScannerScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'ScannedProduct', component: ScannedProductScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'ScannedWater', component: ScannedWaterScreen, options: FULL_SCREEN_OPTIONS },
];
