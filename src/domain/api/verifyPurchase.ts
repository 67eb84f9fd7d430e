import { z } from 'zod';

import { timestampSchema } from '../common/dates';
import { STORE_IDS } from '../premium/product';

/** A signed App Store transaction embeds three certificates and has several thousand characters. */
const MAX_PROOF_LENGTH = 20_000;

export const verifyPurchaseRequestSchema = z.object({
  storeId: z.enum(STORE_IDS),
  // Printable ASCII. The first character excludes the URL path segments "." and "..".
  proof: z
    .string()
    .max(MAX_PROOF_LENGTH)
    .regex(/^[\w-][!-~]*$/),
});
export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseRequestSchema>;

export const verifyPurchaseResponseSchema = z.object({
  /** False for an authentic purchase that has expired or was revoked. */
  premium: z.boolean(),
  productId: z.string(),
  expiresAt: timestampSchema,
});
export type VerifyPurchaseResponse = z.infer<typeof verifyPurchaseResponseSchema>;
