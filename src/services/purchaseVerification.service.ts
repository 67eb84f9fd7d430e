import {
  verifyPurchaseResponseSchema,
  type VerifyPurchaseRequest,
  type VerifyPurchaseResponse,
} from '../domain/api/verifyPurchase';

import type { Services } from './services';

export function verifyPurchase(
  { billing, functions }: Services,
  proof: string,
): Promise<VerifyPurchaseResponse> {
  return functions.callFunction({
    name: 'verifyPurchase',
    body: { storeId: billing.storeId, proof } satisfies VerifyPurchaseRequest,
    responseSchema: verifyPurchaseResponseSchema,
  });
}
