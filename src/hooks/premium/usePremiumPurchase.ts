import { useState } from 'react';

import type { StoreProduct } from '../../domain/premium/product';
import type {
  BillingErrorCode,
  PurchaseOutcome,
  PurchaseStatus,
} from '../../domain/premium/purchase';
import {
  selectIsPremium,
  selectPremiumExpiresAt,
  selectPurchaseStatus,
} from '../../store/entitlement/entitlementSlice';
import { purchasePremium } from '../../store/entitlement/entitlementThunks';
import { useAppDispatch, useAppSelector } from '../useAppStore';

import { usePremiumProduct } from './usePremiumProduct';

export type SubscriptionState = 'offer' | 'active' | 'expired';
export type PurchaseNotice = BillingErrorCode | PurchaseStatus;

export interface PremiumPurchase {
  subscriptionState: SubscriptionState;
  expiresAt?: string;
  product?: StoreProduct;
  /** The reason for which the user is still on the free tier. */
  notice?: PurchaseNotice;
  isPurchasing: boolean;
  purchaseProduct: (productId: string) => Promise<void>;
  reloadProduct: () => void;
}

/** The verification outcomes are omitted because the entitlement slice keeps those up to date. */
function toAttemptNotice(outcome: PurchaseOutcome): PurchaseNotice | undefined {
  switch (outcome) {
    case 'active':
    case 'awaitingVerification':
    case 'rejected':
      return undefined;
    case 'notFound':
      return 'refused';
    default:
      return outcome;
  }
}

export function usePremiumPurchase(): PremiumPurchase {
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const expiresAt = useAppSelector(selectPremiumExpiresAt);
  const purchaseStatus = useAppSelector(selectPurchaseStatus);
  const { product, errorCode, reloadProduct } = usePremiumProduct();
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [attemptNotice, setAttemptNotice] = useState<PurchaseNotice>();
  if (isPremium && attemptNotice) {
    setAttemptNotice(undefined);
  }

  async function purchaseProduct(productId: string): Promise<void> {
    setAttemptNotice(undefined);
    setIsPurchasing(true);
    setAttemptNotice(toAttemptNotice(await dispatch(purchasePremium(productId))));
    setIsPurchasing(false);
  }

  const freeState = expiresAt !== undefined && !purchaseStatus ? 'expired' : 'offer';
  return {
    subscriptionState: isPremium ? 'active' : freeState,
    expiresAt,
    product,
    notice: isPremium ? undefined : (purchaseStatus ?? attemptNotice ?? errorCode),
    isPurchasing,
    purchaseProduct,
    reloadProduct,
  };
}
