import {
  searchRecipesQuerySchema,
  type SearchRecipesResponse,
} from '../../../src/domain/api/searchRecipes';
import { createLazyGetter } from '../../../src/domain/common/lazy';
import { createRecipeSearch, listLibraryRecipes } from '../../../src/domain/recipes/library';
import { ApiError } from '../http/ApiError';
import { parseInput, type Endpoint } from '../http/endpoint';

const MAX_RESULT_COUNT = 20;

const getLibrarySearch = createLazyGetter(() => createRecipeSearch(listLibraryRecipes()));

export function createSearchRecipesEndpoint(): Endpoint {
  return {
    method: 'GET',
    maxRequestsPerMinute: 60,
    handleRequest({ query }): SearchRecipesResponse {
      const searchLibrary = getLibrarySearch();
      const recipes = searchLibrary(parseInput(searchRecipesQuerySchema, query).q);
      if (recipes.length === 0) {
        throw new ApiError('not_found', 'No recipe matches q');
      }
      return { recipes: recipes.slice(0, MAX_RESULT_COUNT) };
    },
  };
}
