import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { upsertById } from '../../domain/common/arrays';
import { recipeSchema, type Recipe } from '../../domain/recipes/recipe';
import type { FileFormat } from '../../storage/fileFormat';

const recipesStateSchema = z.object({ recipes: z.array(recipeSchema) });
type RecipesState = z.infer<typeof recipesStateSchema>;

export const recipesFormat: FileFormat<RecipesState> = { schema: recipesStateSchema };

const initialState: RecipesState = { recipes: [] };

export const recipesSlice = createSlice({
  name: 'recipes',
  initialState,
  reducers: {
    recipeSaved(state, action: PayloadAction<Recipe>) {
      state.recipes = upsertById(state.recipes, action.payload);
    },
    recipeRemoved(state, action: PayloadAction<string>) {
      state.recipes = state.recipes.filter(recipe => recipe.id !== action.payload);
    },
  },
  selectors: {
    selectUserRecipes: state => state.recipes,
    selectUserRecipe: (state, recipeId: string | undefined) =>
      state.recipes.find(recipe => recipe.id === recipeId),
  },
});

export const { recipeSaved, recipeRemoved } = recipesSlice.actions;
export const { selectUserRecipes, selectUserRecipe } = recipesSlice.selectors;
