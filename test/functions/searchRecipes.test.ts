import { searchRecipesResponseSchema } from '../../src/domain/api/searchRecipes';
import { getLibraryRecipe } from '../../src/domain/recipes/library';

import { callEmulatedFunction, signInAnonymously } from './emulatorClient';

let idToken;

beforeAll(async () => {
  ({ idToken } = await signInAnonymously());
});

const requestRecipes = query => callEmulatedFunction('searchRecipes', { idToken, query });

test("returns the recipe of the app's library whose title matches q", async () => {
  const { body } = await requestRecipes({ q: 'koshari' });

  expect(searchRecipesResponseSchema.parse(body).recipes).toEqual([getLibraryRecipe('koshari')]);
});

test('returns 20 recipes when more match', async () => {
  expect((await requestRecipes({ q: 'onion' })).body.recipes).toHaveLength(20);
});

test('treats "&" in q as text', async () => {
  const { body } = await requestRecipes({ q: 'apple & cheddar' });

  expect(body.recipes[0].id).toBe('apple-cheddar');
});

test('answers 404 when no recipe matches', async () => {
  expect(await requestRecipes({ q: 'zzqx' })).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test.each([
  ['missing', {}],
  ['blank', { q: '  ' }],
  ['longer than 100 characters', { q: 'a'.repeat(101) }],
])('answers 400 when q is %s', async (_, query) => {
  expect(await requestRecipes(query)).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

test('answers 401 without an ID token', async () => {
  expect((await callEmulatedFunction('searchRecipes', { query: { q: 'dal' } })).status).toBe(401);
});
