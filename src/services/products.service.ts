import { lookupBarcodeResponseSchema } from '../domain/api/lookupBarcode';
import type { Product } from '../domain/products/product';

import { FunctionError, type FunctionsClient } from './functions.service';

/** Resolves to undefined when the catalog has no product with `barcodeKey`. */
export async function fetchProduct(
  functions: FunctionsClient,
  barcodeKey: string,
): Promise<Product | undefined> {
  try {
    const { product } = await functions.callFunction({
      name: 'lookupBarcode',
      query: { code: barcodeKey },
      responseSchema: lookupBarcodeResponseSchema,
    });
    return product;
  } catch (error) {
    if (error instanceof FunctionError && error.code === 'not_found') {
      return undefined;
    }
    throw error;
  }
}
