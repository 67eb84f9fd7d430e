import type { VerifyPurchaseDependencies } from './verifyPurchase';

export function createVerifyPurchaseDependencies(): VerifyPurchaseDependencies {
  return {};
}
