/** The Android application id and the iOS bundle id. */
export const APPLICATION_ID = 'app.goodportion';

/** The id of the one auto-renewing subscription, in both stores. */
export const PREMIUM_PRODUCT_ID = 'app.goodportion.premium';

export const STORE_IDS = ['app_store', 'google_play'] as const;
export type StoreId = (typeof STORE_IDS)[number];

/** The ISO 8601 durations that both stores offer for a subscription. */
export const BILLING_PERIODS = ['P1W', 'P1M', 'P2M', 'P3M', 'P6M', 'P1Y'] as const;

export interface StoreProduct {
  id: string;
  /** Formatted by the store in the currency of the user's storefront. */
  displayPrice: string;
  billingPeriod: (typeof BILLING_PERIODS)[number];
}

export const SUBSCRIPTION_MANAGEMENT_URLS: Record<StoreId, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: `https://play.google.com/store/account/subscriptions?sku=${PREMIUM_PRODUCT_ID}&package=${APPLICATION_ID}`,
};
