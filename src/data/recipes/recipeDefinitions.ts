import { BREAKFASTS } from './breakfasts';
import { LUNCHES } from './lunches';
import { MEAT_AND_FISH_DINNERS } from './meatAndFishDinners';
import type { RecipeDefinition } from './recipeDefinition';
import { SNACKS } from './snacks';
import { VEGETARIAN_DINNERS } from './vegetarianDinners';

export const RECIPE_DEFINITIONS: readonly RecipeDefinition[] = [
  ...BREAKFASTS,
  ...LUNCHES,
  ...VEGETARIAN_DINNERS,
  ...MEAT_AND_FISH_DINNERS,
  ...SNACKS,
];
