import type { LogTarget } from '../../domain/diary/entryLocation';
import type { RouteConfig } from '../routeConfig';

export type RecipeImportRouteParams = {
  ImportRecipe: LogTarget;
};

export const RECIPE_IMPORT_ROUTES: RouteConfig[] = [];
