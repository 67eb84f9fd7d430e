import { z } from 'zod';

import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '../../../src/domain/premium/product';
import { ApiError } from '../http/ApiError';

import type { PurchaseVerifier } from './verifyPurchase';

const TOKENS_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens`;
const DEFAULT_TIMEOUT_MS = 15_000;

/** The token is malformed, belongs to another app, is unknown, or expired too long ago. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription does not renew, and keeps its access until `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() }),
  ),
  testPurchase: z.object({}).optional(),
});
type Subscription = z.infer<typeof subscriptionSchema>;

interface GooglePlayOptions {
  /** The origin of the Google Play Developer API. */
  apiUrl: string;
  getAccessToken: () => Promise<string>;
  timeoutMs?: number;
}

/** Calls `purchases.subscriptionsv2.get`. */
async function fetchSubscription(
  purchaseToken: string,
  { apiUrl, getAccessToken, timeoutMs = DEFAULT_TIMEOUT_MS }: GooglePlayOptions,
): Promise<Subscription> {
  const response = await fetch(`${apiUrl}${TOKENS_PATH}/${encodeURIComponent(purchaseToken)}`, {
    headers: { Authorization: `Bearer ${await getAccessToken()}` },
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    throw new ApiError(
      INVALID_TOKEN_STATUSES.includes(response.status) ? 'purchase_rejected' : 'store_unavailable',
      `The Google Play Developer API answered with status ${response.status}`,
    );
  }
  return subscriptionSchema.parse(await response.json());
}

export function createGooglePlayVerifier(options: GooglePlayOptions): PurchaseVerifier {
  return {
    async verifyProof(proof) {
      const subscription = await fetchSubscription(proof, options).catch((error: unknown) => {
        throw error instanceof ApiError
          ? error
          : new ApiError('store_unavailable', 'The Google Play Developer API request failed');
      });
      const lineItem = subscription.lineItems.find(item => item.productId === PREMIUM_PRODUCT_ID);
      if (!lineItem?.expiryTime) {
        throw new ApiError(
          'purchase_rejected',
          `proof has no paid line item with productId ${PREMIUM_PRODUCT_ID}`,
        );
      }
      return {
        expiresAtMs: Date.parse(lineItem.expiryTime),
        isRevoked: !ENTITLED_STATES.includes(subscription.subscriptionState),
        isSandbox: subscription.testPurchase !== undefined,
      };
    },
  };
}
