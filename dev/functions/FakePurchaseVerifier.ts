import { ApiError } from '../../functions/src/http/ApiError';
import type {
  PurchaseVerifier,
  VerifiedSubscription,
} from '../../functions/src/verifyPurchase/verifyPurchase';
import { parseFakeProof } from '../standIns/fakeProof';

/** Accepts the unsigned proofs of FakeBilling. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  verifyProof(proof: string): Promise<VerifiedSubscription> {
    const expiresAtMs = parseFakeProof(proof);
    return expiresAtMs === undefined
      ? Promise.reject(new ApiError('purchase_rejected', 'proof was not issued by FakeBilling'))
      : Promise.resolve({ expiresAtMs, isRevoked: false, isSandbox: true });
  }
}
