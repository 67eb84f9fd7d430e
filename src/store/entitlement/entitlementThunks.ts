import type { PurchaseOutcome } from '../../domain/premium/purchase';
import { getBillingErrorCode } from '../../services/billing.service';
import { selectOptionalProfile } from '../profile/profileSlice';
import type { AppThunk } from '../storeTypes';

import { applyPurchase } from './purchaseVerification';

export function purchasePremium(productId: string): AppThunk<Promise<PurchaseOutcome>> {
  return (dispatch, _getState, { services }) =>
    services.billing
      .purchase(productId)
      .then(purchase => dispatch(applyPurchase(purchase)), getBillingErrorCode);
}

export function restorePurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return (dispatch, _getState, { services }) =>
    services.billing
      .restore()
      .then(purchase => dispatch(applyPurchase(purchase, { isForced: true })), getBillingErrorCode);
}

/** Applies the store's data on the device. Does nothing before onboarding, when no file may exist. */
export function syncEntitlement({ isForced = false } = {}): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { services }) => {
    if (!selectOptionalProfile(getState())) {
      return 'notFound';
    }
    return services.billing
      .getEntitlement()
      .then(purchase => dispatch(applyPurchase(purchase, { isForced })), getBillingErrorCode);
  };
}
