import type { LogTarget } from '../../domain/diary/entryLocation';
import type { RecipeDraft } from '../../domain/recipeImport/recipeDraft';
import type { RecipeSource } from '../../domain/recipeImport/recipeSource';
import { ImportRecipeScreen } from '../../screens/recipeImport/ImportRecipeScreen';
import { RecipeResultScreen } from '../../screens/recipeImport/RecipeResultScreen';
import { RecipeReviewScreen } from '../../screens/recipeImport/RecipeReviewScreen';
import { FULL_SCREEN_OPTIONS, type RouteConfig } from '../routeConfig';

export type RecipeImportRouteParams = {
  /** With `recipeId`, opens that recipe of the user for editing. */
  ImportRecipe: LogTarget & { recipeId?: string };
  RecipeReview: { target: LogTarget; source: RecipeSource };
  RecipeResult: { target: LogTarget; draft: RecipeDraft };
};

export const RECIPE_IMPORT_ROUTES: RouteConfig[] = [
  { name: 'ImportRecipe', component: ImportRecipeScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'RecipeReview', component: RecipeReviewScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'RecipeResult', component: RecipeResultScreen, options: FULL_SCREEN_OPTIONS },
];
