import { ApiError } from '../http/ApiError';
import type { Endpoint } from '../http/endpoint';

export type VerifyPurchaseDependencies = object;

export function createVerifyPurchaseEndpoint(dependencies: VerifyPurchaseDependencies): Endpoint {
  void dependencies;
  return {
    method: 'POST',
    maxRequestsPerMinute: 60,
    handleRequest() {
      throw new ApiError('internal', 'verifyPurchase is not implemented');
    },
  };
}
