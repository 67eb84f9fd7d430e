import { GROCERIES, type GroceryId } from '../../data/groceries/groceries';
import { RECIPE_DEFINITIONS } from '../../data/recipes/recipeDefinitions';
import { groupBy, removeDuplicates } from '../common/arrays';
import { createLazyGetter } from '../common/lazy';
import { sumBy } from '../common/math';
import type { MealSlot } from '../diary/mealSlot';
import type { FoodItem } from '../food/foodItem';
import type { MacroKey, Nutrients } from '../nutrition/nutrients';
import { listLibraryRecipes } from '../recipes/library';
import type { Recipe, RecipeIngredient } from '../recipes/recipe';
import { buildRecipeItem } from '../recipes/recipeItem';
import type { GroceryAmount } from '../shopping/Basket';
import { convertToGroceryGrams, findGroceryId } from '../shopping/groceryLookup';
import { getPackEdibleGrams } from '../shopping/packs';
import { KCAL_PER_GRAM } from '../targets/macroTargets';

const MIN_MAIN_MEAL_KCAL = 250;
const MIN_MAIN_MEAL_PROTEIN_ENERGY_RATIO = 0.12;
/** SR28 food groups 09 (fruits) and 11 (vegetables). */
const PRODUCE_FOOD_ID_PATTERN = /^(09|11)\d{3}$/;
const STARCHY_ROOT_OR_JUICE_PATTERN = /potato|\byams?\b|cassava|\btaro\b|juice/i;

/** The quantities that the planner balances. */
export interface PlanNutrients {
  kcal: number;
  proteinG: number;
  /** Fruit and vegetables, without starchy roots and dried pulses. */
  produceG: number;
}

/** A recipe with the figures that planning needs. Quantities are per serving. */
export interface PlanRecipe extends PlanNutrients {
  recipe: Recipe;
  /** One serving as the diary logs it, so that planning and logging detect the same allergens. */
  item: FoodItem;
  /** The slots that generation may fill with it; empty when only the user can plan it. */
  slots: readonly MealSlot[];
  isGoodAsLeftovers: boolean;
  groceryAmounts: GroceryAmount[];
  /** The ingredients that are not in the grocery table and so have no estimated price. */
  unlistedIngredients: RecipeIngredient[];
  /** The largest sources of protein and of carbohydrate; recipes that share one taste alike. */
  mainFoods: string[];
}

export type RecipeIndex = ReadonlyMap<string, PlanRecipe>;

const getFreshOnlyRecipeIds = createLazyGetter(
  () => new Set(RECIPE_DEFINITIONS.filter(recipe => !recipe.isGoodAsLeftovers).map(({ id }) => id)),
);

/** An unresolved ingredient leaves the calories unknown, and a cake or a sauce is not a main meal. */
function listGeneratedSlots(recipe: Recipe, { kcal, proteinG = 0 }: Nutrients): MealSlot[] {
  const { ingredients, slots } = recipe;
  if (kcal === 0 || ingredients.length === 0 || ingredients.some(({ item }) => !item)) {
    return [];
  }
  const isMainMeal =
    kcal >= MIN_MAIN_MEAL_KCAL &&
    proteinG * KCAL_PER_GRAM.proteinG >= kcal * MIN_MAIN_MEAL_PROTEIN_ENERGY_RATIO;
  return slots ?? (isMainMeal ? ['lunch', 'dinner'] : []);
}

function isFruitOrVegetable(item: FoodItem, groceryId: GroceryId | undefined): boolean {
  return groceryId
    ? GROCERIES[groceryId].isFruitOrVegetable === true
    : PRODUCE_FOOD_ID_PATTERN.test(item.foodId ?? '') &&
        !STARCHY_ROOT_OR_JUICE_PATTERN.test(item.name);
}

interface MatchedItem {
  item: FoodItem;
  groceryId: GroceryId | undefined;
}

function findMainFood(matchedItems: readonly MatchedItem[], macro: MacroKey): string | undefined {
  const [largest] = [...matchedItems].sort(
    (first, second) => (second.item.nutrients[macro] ?? 0) - (first.item.nutrients[macro] ?? 0),
  );
  return largest?.groceryId && (GROCERIES[largest.groceryId].family ?? largest.groceryId);
}

function buildPlanRecipe(recipe: Recipe): PlanRecipe {
  const groceryIds = recipe.ingredients.map(findGroceryId);
  const matchedItems = recipe.ingredients.flatMap(({ item }, index) =>
    item ? { item, groceryId: groceryIds[index] } : [],
  );
  const sumGramsPerServing = (matches: readonly MatchedItem[]): number =>
    sumBy(matches, ({ item, groceryId }) =>
      groceryId ? convertToGroceryGrams(item, groceryId) : item.grams,
    ) / recipe.servings;
  const serving = buildRecipeItem(recipe, 1);
  return {
    recipe,
    item: serving,
    kcal: serving.nutrients.kcal,
    proteinG: serving.nutrients.proteinG ?? 0,
    produceG: sumGramsPerServing(
      matchedItems.filter(({ item, groceryId }) => isFruitOrVegetable(item, groceryId)),
    ),
    slots: listGeneratedSlots(recipe, serving.nutrients),
    isGoodAsLeftovers: !getFreshOnlyRecipeIds().has(recipe.externalId ?? recipe.id),
    groceryAmounts: [...groupBy(matchedItems, match => match.groceryId)].flatMap(
      ([groceryId, matches]) =>
        groceryId && groceryId !== 'water'
          ? {
              groceryId,
              packsPerServing:
                sumGramsPerServing(matches) / getPackEdibleGrams(GROCERIES[groceryId]),
            }
          : [],
    ),
    unlistedIngredients: recipe.ingredients.filter((_, index) => !groceryIds[index]),
    mainFoods: removeDuplicates([
      findMainFood(matchedItems, 'proteinG'),
      findMainFood(matchedItems, 'carbsG'),
    ]).filter(food => food !== undefined),
  };
}

const listLibraryPlanRecipes = createLazyGetter(() => listLibraryRecipes().map(buildPlanRecipe));

/** Returns the library and `userRecipes` by recipe id. */
export function buildRecipeIndex(userRecipes: readonly Recipe[]): RecipeIndex {
  const planRecipes = [...listLibraryPlanRecipes(), ...userRecipes.map(buildPlanRecipe)];
  return new Map(planRecipes.map(planRecipe => [planRecipe.recipe.id, planRecipe]));
}
