import type { StoreId, StoreProduct } from '../domain/premium/product';
import type { BillingErrorCode, StorePurchase } from '../domain/premium/purchase';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BillingError';
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'storeUnreachable';
}

/** The platform's store. A purchase grants nothing until the server has verified its proof. */
export interface Billing {
  storeId: StoreId;
  getProducts: () => Promise<StoreProduct[]>;
  /** Opens the store's payment sheet. */
  purchase: (productId: string) => Promise<StorePurchase>;
  /** Synchronises with the store account, which can prompt for a sign-in, then acts as getEntitlement. */
  restore: () => Promise<StorePurchase | undefined>;
  /** Returns the latest Premium purchase in the store's data on the device. */
  getEntitlement: () => Promise<StorePurchase | undefined>;
  /** Confirms delivery. Google Play refunds a purchase that is not finished within three days. */
  finishPurchase: (purchaseId: string) => Promise<void>;
  /** Calls `listener` after a change outside `purchase`, such as a renewal or an approved payment. */
  subscribeToPurchases: (listener: () => void) => () => void;
}
