import {
  needsVerification,
  type PaidPurchase,
  type PurchaseOutcome,
  type PurchaseStatus,
  type StorePurchase,
} from '../../domain/premium/purchase';
import { FunctionError } from '../../services/functions.service';
import { verifyPurchase } from '../../services/purchaseVerification.service';
import type { AppThunk, StoreDependencies } from '../storeTypes';

import {
  entitlementVerified,
  proofRejected,
  purchaseStatusCleared,
  purchaseStatusSet,
  selectIsPremium,
} from './entitlementSlice';

interface VerificationOptions {
  /** Sends the proof even when the cached entitlement agrees with the store. */
  isForced?: boolean;
}

type VerificationResult = 'verified' | Exclude<PurchaseStatus, 'pending'>;

const lastVerificationByStore = new WeakMap<StoreDependencies, Promise<unknown>>();

function verifyProof(proof: string): AppThunk<Promise<VerificationResult>> {
  return async (dispatch, _getState, { services, closeSignal }) => {
    try {
      const response = await verifyPurchase(services, proof);
      // After Delete all data, getIdToken would sign in again.
      if (closeSignal.aborted) {
        return 'awaitingVerification';
      }
      // Queued photos resume when the entitlement changes, and need the new claim in the token.
      await services.auth.getIdToken({ forceRefresh: true });
      dispatch(entitlementVerified({ ...response, proof }));
      return 'verified';
    } catch (error) {
      if (error instanceof FunctionError && error.code === 'purchase_rejected') {
        dispatch(proofRejected());
        return 'rejected';
      }
      return 'awaitingVerification';
    }
  };
}

/** Verifies `purchase` if that is required, and finishes it with the store once it is verified. */
function verifyAndFinishPurchase(
  purchase: PaidPurchase | undefined,
  { isForced = false }: VerificationOptions,
): AppThunk<Promise<VerificationResult>> {
  return async (dispatch, getState, { services, closeSignal }) => {
    const { premium, proof: cachedProof } = getState().entitlement;
    const isRequired =
      isForced || needsVerification(purchase, { premium, isCurrent: selectIsPremium(getState()) });
    // Google Play does not list an ended subscription, so the cached proof is used to confirm it.
    const proof = purchase?.proof ?? cachedProof;
    if (!isRequired || proof === undefined || closeSignal.aborted) {
      return 'verified';
    }
    const result = await dispatch(verifyProof(proof));
    if (result === 'verified' && purchase?.isFinished === false) {
      // After a failure the purchase stays unfinished, and the next synchronisation retries it.
      await services.billing.finishPurchase(purchase.id).catch(() => undefined);
    }
    return result;
  };
}

function updateEntitlement(
  purchase: StorePurchase | undefined,
  options: VerificationOptions,
): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState) => {
    const result =
      purchase?.state === 'pending'
        ? 'pending'
        : await dispatch(verifyAndFinishPurchase(purchase, options));
    const hasSubscription = purchase !== undefined && purchase.state !== 'ended';
    const isPremium = selectIsPremium(getState());
    if (hasSubscription && !isPremium && result !== 'verified') {
      dispatch(purchaseStatusSet(result));
      return result;
    }
    dispatch(purchaseStatusCleared());
    return isPremium ? 'active' : 'notFound';
  };
}

/**
 * Updates the entitlement from the store's latest `purchase`. Calls run in sequence, so a slow
 * response about an older purchase cannot overwrite a newer one.
 */
export function applyPurchase(
  purchase: StorePurchase | undefined,
  options: VerificationOptions = {},
): AppThunk<Promise<PurchaseOutcome>> {
  return (dispatch, _getState, dependencies) => {
    const outcome = Promise.allSettled([lastVerificationByStore.get(dependencies)]).then(() =>
      dispatch(updateEntitlement(purchase, options)),
    );
    lastVerificationByStore.set(dependencies, outcome);
    return outcome;
  };
}
