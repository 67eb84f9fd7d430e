import fc from 'fast-check';

import { searchRecipesResponseSchema } from '../../../src/domain/api/searchRecipes';

import { createSearchRecipesEndpoint } from './searchRecipes';

function getOutcome(q) {
  try {
    searchRecipesResponseSchema.parse(
      createSearchRecipesEndpoint().handleRequest({ query: { q } }),
    );
    return 'ok';
  } catch (error) {
    return error.code;
  }
}

test('returns a valid response or a client error for any q', () => {
  const queryArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.jsonValue());

  fc.assert(
    fc.property(queryArbitrary, q => {
      expect(['ok', 'not_found', 'invalid_request']).toContain(getOutcome(q));
    }),
    { seed: 6, numRuns: 300 },
  );
});
