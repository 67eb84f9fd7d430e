import type { VerifyPurchaseDependencies } from '../../functions/src/verifyPurchase/verifyPurchase';

export function createDevVerifyPurchaseDependencies(): VerifyPurchaseDependencies {
  return {};
}
