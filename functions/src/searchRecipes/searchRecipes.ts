import { ApiError } from '../http/ApiError';
import type { Endpoint } from '../http/endpoint';

export function createSearchRecipesEndpoint(): Endpoint {
  return {
    method: 'GET',
    maxRequestsPerMinute: 60,
    handleRequest() {
      throw new ApiError('internal', 'searchRecipes is not implemented');
    },
  };
}
