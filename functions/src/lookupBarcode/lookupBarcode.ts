import { ApiError } from '../http/ApiError';
import type { Endpoint } from '../http/endpoint';

export type LookupBarcodeDependencies = object;

export function createLookupBarcodeEndpoint(dependencies: LookupBarcodeDependencies): Endpoint {
  void dependencies;
  return {
    method: 'GET',
    maxRequestsPerMinute: 60,
    handleRequest() {
      throw new ApiError('internal', 'lookupBarcode is not implemented');
    },
  };
}
