import { z } from 'zod';

import { productSchema } from '../products/product';

const MAX_CODE_LENGTH = 64;

export const lookupBarcodeQuerySchema = z.object({ code: z.string().max(MAX_CODE_LENGTH) });

export const lookupBarcodeResponseSchema = z.object({ product: productSchema });
export type LookupBarcodeResponse = z.infer<typeof lookupBarcodeResponseSchema>;
