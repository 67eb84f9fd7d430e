import { act, screen } from '@testing-library/react-native';

import { buildItem, TODAY, YESTERDAY } from '../../../dev/sampleData/builders';
import { buildImportedRecipe, PASTED_RECIPE_PAGE } from '../../../dev/sampleData/importedRecipe';
import { buildErrorResponse } from '../../../test/support/FakeBackend';
import {
  advanceTime,
  enterText,
  navigateTo,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';
import type { TestOptions } from '../../../test/support/testServices';
import { resolveIngredientLines } from '../../domain/ingredients/resolveLines';
import type { Recipe } from '../../domain/recipes/recipe';
import { selectDiaryDay } from '../../store/diary/diarySelectors';
import { selectUserRecipes } from '../../store/recipes/recipesSlice';

const PASTE_LABEL = 'Recipe or ingredient list';
const SYRUP = 'Syrup\nServes 2\n200 g sugar';
const SYRUP_WITH_UNKNOWN_LINE = `${SYRUP}\n50 g xqzzy`;

async function openImport(options: TestOptions = {}, params: object = {}) {
  const { services, store } = await renderApp({
    slices: { analysis: { hasConsent: true } },
    ...options,
  });
  services.backend.setResponder('analyseMeal', ({ body }) => {
    const lines = resolveIngredientLines(
      (body as { ingredientLines: string[] }).ingredientLines,
      'recipe',
    );
    const assessment = { benefits: [], sideEffects: [], goalFit: '', allergensDetected: [] };
    return Response.json({ ...assessment, lines, items: [], confidence: 0.9 });
  });
  services.backend.setResponder('searchRecipes', () =>
    Response.json({ recipes: [buildImportedRecipe()] }),
  );
  await navigateTo('ImportRecipe', { date: TODAY, ...params });
  return {
    services,
    getRecipes: () => selectUserRecipes(store.getState()),
    getEntries: (date = TODAY) => selectDiaryDay(store.getState(), date).foods,
  };
}

function openSavedRecipe(recipe: Recipe = buildImportedRecipe()) {
  return openImport({ slices: { recipes: { recipes: [recipe] } } }, { recipeId: recipe.id });
}

async function pasteText(text: string) {
  await pressButton('Paste a recipe');
  await enterText(PASTE_LABEL, text);
  await pressButton('Continue');
}

async function analyseText(text: string) {
  await pasteText(text);
  await pressButton('Analyse');
}

async function searchRecipes(query: string) {
  await enterText('Search recipes', query);
  await advanceTime(500);
}

async function saveSearchResult() {
  await searchRecipes('chicken');
  await pressButton(/^Peanut chicken rice/);
  await pressButton('Analyse');
  await pressButton('Save recipe');
}

describe('search', () => {
  test('saves a search result as a recipe that refers to its source', async () => {
    const { getRecipes } = await openImport();

    await saveSearchResult();

    expect(getRecipes()).toMatchObject([
      { title: 'Peanut chicken rice', externalId: 'recipe-1', servings: 4 },
    ]);
  });

  test('keeps the ingredient matches that the library supplies', async () => {
    const { services, getRecipes } = await openImport();
    const ingredients = [{ measure: '1 cup', name: 'rice', item: buildItem() }];
    services.backend.setResponder('searchRecipes', () =>
      Response.json({ recipes: [buildImportedRecipe({ ingredients })] }),
    );

    await saveSearchResult();

    expect(getRecipes()[0]?.ingredients).toEqual(ingredients);
  });

  test('replaces "Needs connection" with the results when the connection returns', async () => {
    const { services } = await openImport();
    act(() => services.network.setOnline(false));
    await searchRecipes('chicken');
    await screen.findByText('Needs connection');

    act(() => services.network.setOnline(true));
    await advanceTime(500);

    expect(screen.getByRole('button', { name: /^Peanut chicken rice/ })).toBeOnTheScreen();
  });

  test('repeats a failed search on Retry', async () => {
    const { services } = await openImport();
    services.backend.setResponder('searchRecipes', () => buildErrorResponse('internal'));
    await searchRecipes('rice & beans');

    await pressButton('Retry');
    await advanceTime(500);

    expect(services.backend.requests.map(({ query }) => query.q)).toEqual([
      'rice & beans',
      'rice & beans',
    ]);
  });
});

describe('paste', () => {
  test('names the limit and keeps the text when there are more than 200 lines', async () => {
    const text = '2 eggs\n'.repeat(201);
    await openImport();

    await pasteText(text);

    expect(screen.getByText(/201 ingredient lines, and we can analyse 200/)).toBeOnTheScreen();
    expect(screen.getByLabelText(PASTE_LABEL).props.value).toBe(text);
  });

  test('explains that a link cannot be opened', async () => {
    await openImport();

    await pasteText('https://example.com/soup');

    expect(screen.getByText(/We cannot open links/)).toBeOnTheScreen();
  });

  test('asks before discarding pasted text', async () => {
    await openImport();
    await pressButton('Paste a recipe');
    await enterText(PASTE_LABEL, SYRUP);

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks for the servings when the text does not state them', async () => {
    await openImport();

    await analyseText('200 g sugar');

    expect(screen.getByText('How many people does this recipe feed?')).toBeOnTheScreen();
  });
});

describe('analysis', () => {
  test('estimates on the phone without a request when consent is declined', async () => {
    const { services } = await openImport({ slices: {} });
    await analyseText(SYRUP);

    await pressButton('Not now');
    await pressButton('Estimate on this phone');

    expect(screen.getByText('387 kcal')).toBeOnTheScreen();
    expect(services.backend.requests).toEqual([]);
  });

  test('offers the on-device estimate under "Needs connection" while offline', async () => {
    const { services } = await openImport();
    act(() => services.network.setOnline(false));

    await pasteText(SYRUP);

    expect(screen.getByRole('alert')).toHaveTextContent(/Needs connection/);
    expect(screen.getByRole('button', { name: 'Estimate on this phone' })).toBeEnabled();
  });

  test('states when to retry after a rate limit', async () => {
    const { services } = await openImport();
    services.backend.setResponder('analyseMeal', () => buildErrorResponse('rate_limited', 20));

    await analyseText(SYRUP);

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 20 s/);
  });
});

describe('result', () => {
  test('logs the servings eaten on the viewed date', async () => {
    const { getEntries } = await openImport({}, { date: YESTERDAY, slot: 'dinner' });
    await analyseText(SYRUP);

    await pressButton('Log a serving');
    await enterText('Amount', '2');
    await pressButton('Add to dinner');

    expect(getEntries(YESTERDAY)).toMatchObject([
      { name: 'Syrup', source: 'recipe', slot: 'dinner', confidence: 0.9, totals: { kcal: 774 } },
    ]);
  });

  test('enables saving only after the allergen banner is acknowledged', async () => {
    await openImport({ profile: { allergies: ['peanut'] } });
    await analyseText(PASTED_RECIPE_PAGE);
    expect(screen.getByRole('button', { name: 'Log a serving' })).toBeDisabled();

    await pressButton(/I understand/);

    expect(screen.getByRole('button', { name: 'Log a serving' })).toBeEnabled();
  });

  test('disables saving while a line is unresolved', async () => {
    await openImport();

    await analyseText(SYRUP_WITH_UNKNOWN_LINE);

    expect(screen.getByRole('button', { name: 'Save recipe' })).toBeDisabled();
  });

  test('keeps a line that is left out in the saved recipe, without an item', async () => {
    const { getRecipes } = await openImport();
    await analyseText(SYRUP_WITH_UNKNOWN_LINE);

    await pressButton('Leave out 50 g xqzzy');
    await pressButton('Save recipe');

    expect(getRecipes()[0]?.ingredients[1]).toEqual({ measure: '50 g', name: 'xqzzy' });
  });

  test('gives the food picked for an unresolved line the amount of that line', async () => {
    const { getRecipes } = await openImport();
    await analyseText(SYRUP_WITH_UNKNOWN_LINE);

    await pressButton('Find food for 50 g xqzzy');
    await enterText('Search foods', 'honey');
    await pressButton('Honey');
    await pressButton('Done');
    await pressButton('Save recipe');

    expect(getRecipes()[0]?.ingredients[1]?.item).toMatchObject({ name: 'Honey', grams: 50 });
  });
});

describe('saved recipe', () => {
  test('keeps a logged entry at 500 kcal when the recipe is then edited to 700', async () => {
    const item = buildItem({ name: 'Stew', nutrients: { kcal: 500, micros: {} } });
    const recipe = buildImportedRecipe({
      servings: 1,
      ingredients: [{ name: 'stew', measure: '100 g', item }],
    });
    const { getEntries, getRecipes } = await openSavedRecipe(recipe);
    await pressButton('Log a serving');
    await pressButton('Add to lunch');

    await navigateTo('ImportRecipe', { date: TODAY, recipeId: recipe.id });
    await pressButton('Edit Stew, 100 g');
    await enterText('Amount', '140');
    await pressButton('Done');
    await pressButton('Save changes');

    expect(getRecipes()).toMatchObject([{ perServing: { kcal: 700 } }]);
    expect(getEntries()).toMatchObject([{ totals: { kcal: 500 } }]);
  });

  test('saves a new name', async () => {
    const { getRecipes } = await openSavedRecipe();

    await pressButton('Edit name, servings and method');
    await enterText('Recipe name', 'Satay rice');
    await pressButton('Done');
    await pressButton('Save changes');

    expect(getRecipes()).toMatchObject([{ title: 'Satay rice' }]);
  });

  test('asks before discarding an edit', async () => {
    await openSavedRecipe();
    await pressButton('Increase servings');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('restores a deleted recipe on Undo', async () => {
    const { getRecipes } = await openSavedRecipe();
    await pressButton('Delete recipe');
    expect(getRecipes()).toEqual([]);

    await pressButton('Undo');

    expect(getRecipes()).toMatchObject([{ id: 'recipe-1' }]);
  });
});
