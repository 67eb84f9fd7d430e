import type { LogTarget } from '../../domain/diary/entryLocation';
import type { FoodItem } from '../../domain/food/foodItem';
import { LogFoodScreen } from '../../screens/logFood/LogFoodScreen';
import { ManualEntryScreen } from '../../screens/logFood/ManualEntryScreen';
import { FULL_SCREEN_OPTIONS, GUARDED_SHEET_OPTIONS, type RouteConfig } from '../routeConfig';

export type LogFoodRouteParams = {
  LogFood: LogTarget;
  ManualEntry: LogTarget & {
    /** The code under which the food is stored. */
    barcode?: string;
    /** Whether the lookup of `barcode` returned no product, as opposed to failing. */
    isProductUnknown?: boolean;
    /** The catalog's item for `barcode`, which the form starts from and the user corrects. */
    productItem?: FoodItem;
    /** The initial text of the name field. */
    name?: string;
    /** Edits this custom food instead of logging a new one. */
    customFoodId?: string;
  };
};

export const LOG_FOOD_ROUTES: RouteConfig[] = [
  { name: 'LogFood', component: LogFoodScreen, options: GUARDED_SHEET_OPTIONS },
  { name: 'ManualEntry', component: ManualEntryScreen, options: FULL_SCREEN_OPTIONS },
];
