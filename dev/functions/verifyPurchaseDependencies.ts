import { setPremiumClaim } from '../../functions/src/verifyPurchase/premiumClaim';
import type { VerifyPurchaseDependencies } from '../../functions/src/verifyPurchase/verifyPurchase';

import { FakePurchaseVerifier } from './FakePurchaseVerifier';

export function createDevVerifyPurchaseDependencies(): VerifyPurchaseDependencies {
  const verifier = new FakePurchaseVerifier();
  return {
    verifiers: { app_store: verifier, google_play: verifier },
    acceptsSandbox: true,
    setPremiumClaim,
    getNowMs: Date.now,
  };
}
