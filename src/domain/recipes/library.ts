import { GROCERIES, type GroceryId } from '../../data/groceries/groceries';
import type { RecipeDefinition } from '../../data/recipes/recipeDefinition';
import { RECIPE_DEFINITIONS } from '../../data/recipes/recipeDefinitions';
import { getFood } from '../catalog/catalog';
import { buildCatalogItem } from '../catalog/catalogItem';
import { createNameSearch } from '../catalog/nameSearch';
import { removeDuplicates } from '../common/arrays';
import { createLazyGetter } from '../common/lazy';
import { capitalizeText } from '../common/text';
import { describeGroceryAmount } from '../plan/scaledIngredients';

import type { Recipe, RecipeIngredient } from './recipe';
import { calculatePerServing } from './recipeItem';

function buildIngredient(groceryId: GroceryId, amount: number): RecipeIngredient {
  const { name, foodId, measure } = GROCERIES[groceryId];
  const food = getFood(foodId);
  if (!food) {
    throw new Error(`foodId ${foodId} of grocery ${groceryId} is not in the catalog`);
  }
  const grams = amount * measure.grams;
  const portion = measure.unit === 'g' ? undefined : { quantity: amount, label: measure.unit };
  return {
    ...describeGroceryAmount(groceryId, grams, 'metric'),
    item: { ...buildCatalogItem(food, grams, portion), name: capitalizeText(name) },
  };
}

function buildRecipe(definition: RecipeDefinition): Recipe {
  const { id, title, servings, slots, totalMinutes, illustration } = definition;
  const amounts = Object.entries(definition.ingredients) as [GroceryId, number][];
  const ingredients = amounts.map(([groceryId, amount]) => buildIngredient(groceryId, amount));
  return {
    id,
    title,
    servings,
    slots,
    totalMinutes,
    illustration,
    ingredients,
    instructions: definition.steps.join('\n'),
    perServing: calculatePerServing({ ingredients, servings }),
  };
}

const getRecipeGettersById = createLazyGetter(
  () =>
    new Map(
      RECIPE_DEFINITIONS.map(definition => [
        definition.id,
        createLazyGetter(() => buildRecipe(definition)),
      ]),
    ),
);

/** Builds only the requested recipe, so it is cheap enough for start-up. */
export function getLibraryRecipe(id: string): Recipe | undefined {
  return getRecipeGettersById().get(id)?.();
}

export const listLibraryRecipes = createLazyGetter((): Recipe[] =>
  [...getRecipeGettersById().values()].map(getRecipe => getRecipe()),
);

/** Returns a search that lists title matches first, then matches by ingredient or meal slot. */
export function createRecipeSearch(recipes: readonly Recipe[]): (query: string) => Recipe[] {
  const searchTitles = createNameSearch(recipes, recipe => recipe.title);
  const searchContents = createNameSearch(recipes, ({ title, ingredients, slots = [] }) =>
    [title, ...ingredients.map(ingredient => ingredient.name), ...slots].join(', '),
  );
  return query => removeDuplicates([...searchTitles(query), ...searchContents(query)]);
}
