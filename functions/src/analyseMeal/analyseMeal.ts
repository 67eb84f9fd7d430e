import { ApiError } from '../http/ApiError';
import type { Endpoint } from '../http/endpoint';

export type AnalyseMealDependencies = object;

export function createAnalyseMealEndpoint(dependencies: AnalyseMealDependencies): Endpoint {
  void dependencies;
  return {
    method: 'POST',
    maxRequestsPerMinute: 60,
    handleRequest() {
      throw new ApiError('internal', 'analyseMeal is not implemented');
    },
  };
}
