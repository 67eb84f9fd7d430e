import {
  verifyPurchaseRequestSchema,
  type VerifyPurchaseResponse,
} from '../../../src/domain/api/verifyPurchase';
import { PREMIUM_PRODUCT_ID, type StoreId } from '../../../src/domain/premium/product';
import { ApiError } from '../http/ApiError';
import { parseInput, type Endpoint } from '../http/endpoint';

export interface VerifiedSubscription {
  expiresAtMs: number;
  /** The store withholds access regardless of `expiresAtMs`, for example after a refund. */
  isRevoked: boolean;
  /** A test purchase, for which nobody paid. */
  isSandbox: boolean;
}

export interface PurchaseVerifier {
  /**
   * Rejects with ApiError `purchase_rejected` unless `proof` is an authentic purchase of Premium in
   * this app, and with `store_unavailable` when that cannot be determined.
   */
  verifyProof: (proof: string) => Promise<VerifiedSubscription>;
}

export interface VerifyPurchaseDependencies {
  verifiers: Record<StoreId, PurchaseVerifier>;
  acceptsSandbox: boolean;
  /** Removes the claim when `expiresAtMs` is undefined. */
  setPremiumClaim: (uid: string, expiresAtMs: number | undefined) => Promise<void>;
  getNowMs: () => number;
}

export function createVerifyPurchaseEndpoint({
  verifiers,
  acceptsSandbox,
  setPremiumClaim,
  getNowMs,
}: VerifyPurchaseDependencies): Endpoint {
  return {
    method: 'POST',
    maxRequestsPerMinute: 10,
    async handleRequest({ caller, body }): Promise<VerifyPurchaseResponse> {
      const { storeId, proof } = parseInput(verifyPurchaseRequestSchema, body);
      const { expiresAtMs, isRevoked, isSandbox } = await verifiers[storeId].verifyProof(proof);
      if (isSandbox && !acceptsSandbox) {
        throw new ApiError(
          'purchase_rejected',
          'proof is a sandbox purchase, and ACCEPT_SANDBOX_PURCHASES is not "true"',
        );
      }
      const nowMs = getNowMs();
      const premium = !isRevoked && expiresAtMs > nowMs;
      await setPremiumClaim(caller.uid, premium ? expiresAtMs : undefined);
      return {
        premium,
        productId: PREMIUM_PRODUCT_ID,
        expiresAt: new Date(premium ? expiresAtMs : Math.min(expiresAtMs, nowMs)).toISOString(),
      };
    },
  };
}
