import { z } from 'zod';

const paidPurchaseSchema = z.object({
  /** `ended`: expired or refunded, according to the store's data on the device. */
  state: z.enum(['active', 'ended']),
  id: z.string(),
  /** The signed StoreKit transaction, or the Google Play purchase token. */
  proof: z.string(),
  /** Whether the app has confirmed delivery to the store. */
  isFinished: z.boolean(),
});
export type PaidPurchase = z.infer<typeof paidPurchaseSchema>;

export const storePurchaseSchema = z.union([
  z.object({ state: z.literal('pending') }),
  paidPurchaseSchema,
]);
export type StorePurchase = z.infer<typeof storePurchaseSchema>;

export const BILLING_ERROR_CODES = [
  'cancelled',
  'refused',
  'notAllowed',
  'alreadyOwned',
  'productUnavailable',
  'storeUnreachable',
] as const;
export type BillingErrorCode = (typeof BILLING_ERROR_CODES)[number];

/** The reasons for which a purchase that the store lists has not granted Premium. */
export const PURCHASE_STATUSES = ['pending', 'awaitingVerification', 'rejected'] as const;
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

/** The result of a purchase, a restore or a background synchronisation. */
export type PurchaseOutcome = 'active' | 'notFound' | PurchaseStatus | BillingErrorCode;

interface CachedEntitlement {
  /** The server's last answer. */
  premium: boolean;
  /** Whether that answer granted Premium and has not expired. */
  isCurrent: boolean;
}

/** Returns whether the store's latest purchase is unfinished or contradicts the cached entitlement. */
export function needsVerification(
  purchase: PaidPurchase | undefined,
  { premium, isCurrent }: CachedEntitlement,
): boolean {
  if (purchase && !purchase.isFinished) {
    return true;
  }
  return purchase?.state === 'active' ? !isCurrent : premium;
}
