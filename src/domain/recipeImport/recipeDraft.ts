import { formatQuantity } from 'format-quantity';

import { scaleFoodItem, type FoodItem } from '../food/foodItem';
import type { ResolvedLine } from '../ingredients/resolveLines';
import { recipeSchema, type Recipe, type RecipeIngredient } from '../recipes/recipe';
import { calculatePerServing, listRecipeItems } from '../recipes/recipeItem';

export const MAX_RECIPE_SERVINGS = 200;
export const MAX_RECIPE_TITLE_LENGTH = 100;
export const MAX_RECIPE_TEXT_LENGTH = 30_000;
const MIN_TRUSTED_MATCH_SCORE = 0.8;
const FRACTION_PATTERN = /\b(?:\d+ )?[1-7]\/[2348]\b/g;

/** `doubtful` is a weak match or an assumed amount. `leftOut` has no item, by the user's choice. */
export type IngredientStatus = 'unresolved' | 'doubtful' | 'matched' | 'leftOut';

export interface DraftIngredient extends RecipeIngredient {
  status: IngredientStatus;
}

/** An analysed recipe while the user reviews it. */
export interface RecipeDraft extends Recipe {
  ingredients: DraftIngredient[];
  /** Absent for a reopened recipe. */
  confidence?: number;
}

export type RecipeDetails = Pick<Recipe, 'title' | 'servings' | 'instructions'>;

/** Writes "1 1/2 cups" as "1½ cups". */
export function formatFractions(measure: string): string {
  return measure.replace(
    FRACTION_PATTERN,
    text => formatQuantity(text, { vulgarFractions: true }) ?? text,
  );
}

export function formatIngredientLine({ measure, name }: RecipeIngredient): string {
  return `${formatFractions(measure)} ${name}`.trim();
}

function getStatus({ item, matchScore }: ResolvedLine): IngredientStatus {
  if (!item) {
    return 'unresolved';
  }
  return matchScore < MIN_TRUSTED_MATCH_SCORE ? 'doubtful' : 'matched';
}

export function buildAnalysedDraft(
  recipe: Omit<Recipe, 'ingredients'>,
  { lines, confidence }: { lines: ResolvedLine[]; confidence: number },
): RecipeDraft {
  const ingredients = lines.map(line => {
    const { name, measure, item } = line;
    return { name, measure, item, status: getStatus(line) };
  });
  return { ...recipe, illustration: recipe.illustration ?? 'pot-of-food', ingredients, confidence };
}

export function convertToDraft(recipe: Recipe): RecipeDraft {
  return {
    ...recipe,
    ingredients: recipe.ingredients.map(ingredient => ({
      ...ingredient,
      status: ingredient.item ? 'matched' : 'leftOut',
    })),
    perServing: undefined,
  };
}

export function convertToRecipe(draft: RecipeDraft): Recipe {
  // The schema removes the fields that only a draft has.
  return recipeSchema.parse({ ...draft, perServing: calculatePerServing(draft) });
}

/**
 * Assigns `item`, whose amount reads `measure`. Another food in place of a trusted match is a
 * substitution and renames the ingredient. Any other change is a correction, which keeps the
 * written name and so the allergens that it mentions.
 */
export function assignItem(
  ingredient: DraftIngredient,
  item: FoodItem,
  measure: string,
): DraftIngredient {
  const isSubstitution = ingredient.status === 'matched' && item.name !== ingredient.item?.name;
  const isMeasureCurrent = ingredient.measure !== '' && item.grams === ingredient.item?.grams;
  return {
    name: isSubstitution ? item.name : ingredient.name,
    measure: isMeasureCurrent ? ingredient.measure : measure,
    item: { ...item, edited: true },
    status: 'matched',
  };
}

/** A draft can be saved once it counts at least one food and has no unresolved line. */
export function isDraftComplete({ ingredients }: RecipeDraft): boolean {
  return (
    ingredients.some(({ item }) => item) &&
    ingredients.every(({ status }) => status !== 'unresolved')
  );
}

/** Returns the ingredients at the amounts of one serving. */
export function listServingItems(draft: RecipeDraft): FoodItem[] {
  return listRecipeItems(draft).map(item => scaleFoodItem(item, 1 / draft.servings));
}

/** Returns an item for every ingredient, with or without a match, for the allergen and fast checks. */
export function listCheckedItems({ ingredients }: RecipeDraft): FoodItem[] {
  return ingredients.map(({ name, item }) =>
    item
      ? { ...item, ingredientsText: [name, item.ingredientsText ?? ''].join('; ') }
      : {
          name,
          grams: 0,
          nutrients: { kcal: 0, micros: {} },
          edited: false,
          nutrientSource: 'user',
        },
  );
}
