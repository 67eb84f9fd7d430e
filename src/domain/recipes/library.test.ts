import { buildPlanContext, PLAN_WEEK_START } from '../../../test/support/planBuilders';
import { ALLERGEN_IDS } from '../allergens/allergen';
import { detectItemAllergens } from '../allergens/detectAllergens';
import { FOOD_CATEGORIES } from '../food/foodCategory';
import { findRecipeShortage } from '../plan/recipeShortage';
import { DIET_PREFERENCES } from '../profile/profile';

import { createRecipeSearch, getLibraryRecipe, listLibraryRecipes } from './library';
import { recipeSchema } from './recipe';
import { buildRecipeItem, listRecipeItems } from './recipeItem';

const recipes = listLibraryRecipes();

describe('listLibraryRecipes', () => {
  test('returns at least 150 recipes that satisfy recipeSchema', () => {
    expect(recipeSchema.array().parse(recipes).length).toBeGreaterThanOrEqual(150);
  });

  test('gives each recipe a distinct title', () => {
    expect(new Set(recipes.map(recipe => recipe.title)).size).toBe(recipes.length);
  });

  test('computes perServing from the catalog: 182 g of apple and 28 g of cheddar are 208 kcal', () => {
    expect(getLibraryRecipe('apple-cheddar').perServing.kcal).toBeCloseTo(208, 0);
  });

  test('keeps a serving of each lunch and dinner between 450 and 750 kcal', () => {
    const outliers = recipes
      .filter(({ slots }) => slots.includes('lunch') || slots.includes('dinner'))
      .filter(({ perServing }) => perServing.kcal < 450 || perServing.kcal > 750);

    expect(outliers.map(recipe => recipe.id)).toEqual([]);
  });

  test('keeps the sodium of each serving under half of the Daily Value', () => {
    const outliers = recipes.filter(({ perServing }) => perServing.sodiumMg >= 1150);

    expect(outliers.map(recipe => recipe.id)).toEqual([]);
  });

  test('detects in each recipe every allergen of its ingredients', () => {
    const listAllergenIds = items => detectItemAllergens(items).map(tag => tag.id);

    for (const recipe of recipes) {
      expect(listAllergenIds([buildRecipeItem(recipe, 1)])).toEqual(
        expect.arrayContaining(listAllergenIds(listRecipeItems(recipe))),
      );
    }
  });

  test.each(DIET_PREFERENCES)('covers every slot for %s with all nine allergies', preference => {
    const context = buildPlanContext({ preferences: [preference], allergies: ALLERGEN_IDS });

    expect(findRecipeShortage([PLAN_WEEK_START], context)).toBeUndefined();
  });

  test('covers every slot for a fast from every category with all nine allergies', () => {
    const context = buildPlanContext({
      allergies: ALLERGEN_IDS,
      fastExclusions: { [PLAN_WEEK_START]: FOOD_CATEGORIES },
    });

    expect(findRecipeShortage([PLAN_WEEK_START], context)).toBeUndefined();
  });
});

describe('getLibraryRecipe', () => {
  test('returns undefined for the id "constructor"', () => {
    expect(getLibraryRecipe('constructor')).toBeUndefined();
  });
});

describe('createRecipeSearch', () => {
  const searchLibrary = createRecipeSearch(recipes);
  const searchTitles = query => searchLibrary(query).map(recipe => recipe.title);

  test('ranks a title match above an ingredient match', () => {
    const titles = searchTitles('lentils').filter(title =>
      ['Koshari', 'Lentil and potato hotpot'].includes(title),
    );

    expect(titles).toEqual(['Lentil and potato hotpot', 'Koshari']);
  });

  test('finds a recipe when the query has a typo', () => {
    expect(searchTitles('shakshouka')).toContain('Shakshuka with white beans');
  });

  test('finds a recipe by the UK name of an ingredient', () => {
    expect(searchTitles('aubergine')).toContain('Ratatouille with white beans and cornmeal');
  });
});
