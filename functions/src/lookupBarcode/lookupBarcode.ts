import {
  lookupBarcodeQuerySchema,
  type LookupBarcodeResponse,
} from '../../../src/domain/api/lookupBarcode';
import { parseBarcode } from '../../../src/domain/barcode/barcode';
import { ApiError } from '../http/ApiError';
import { parseInput, type Endpoint } from '../http/endpoint';

import { findCatalogProduct } from './productCatalog';

const BARCODE_ERROR_MESSAGES = {
  empty: 'code is empty',
  characters: 'code must contain only digits, spaces and hyphens',
  length: 'code must have 8, 12, 13 or 14 digits',
  checkDigit: 'code has an incorrect check digit',
};

export interface LookupBarcodeDependencies {
  catalogDirectory: string;
}

export function createLookupBarcodeEndpoint({
  catalogDirectory,
}: LookupBarcodeDependencies): Endpoint {
  return {
    method: 'GET',
    maxRequestsPerMinute: 60,
    async handleRequest({ query }): Promise<LookupBarcodeResponse> {
      const barcode = parseBarcode(parseInput(lookupBarcodeQuerySchema, query).code);
      if (!barcode.isValid) {
        throw new ApiError('invalid_barcode', BARCODE_ERROR_MESSAGES[barcode.error]);
      }
      const product = await findCatalogProduct(catalogDirectory, barcode.key).catch(() => {
        throw new ApiError('catalog_unavailable', 'The product catalog is absent or damaged');
      });
      if (!product) {
        throw new ApiError('not_found', 'No product matches code');
      }
      return { product };
    },
  };
}
