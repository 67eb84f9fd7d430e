import { Platform } from 'react-native';
import { z } from 'zod';

import NativeStoreBilling from '../../../specs/NativeStoreBilling';
import { BILLING_PERIODS, PREMIUM_PRODUCT_ID } from '../../domain/premium/product';
import {
  BILLING_ERROR_CODES,
  storePurchaseSchema,
  type StorePurchase,
} from '../../domain/premium/purchase';
import { BillingError, type Billing } from '../billing.service';

const nativeErrorSchema = z.object({ code: z.enum(BILLING_ERROR_CODES), message: z.string() });

function throwBillingError(error: unknown): never {
  const nativeError = nativeErrorSchema.safeParse(error).data;
  throw nativeError ? new BillingError(nativeError.code, nativeError.message) : error;
}

async function getLatestPurchase(): Promise<StorePurchase | undefined> {
  const purchase =
    await NativeStoreBilling.getLatestPurchase(PREMIUM_PRODUCT_ID).catch(throwBillingError);
  return purchase ? storePurchaseSchema.parse(purchase) : undefined;
}

export function createNativeBilling(): Billing {
  return {
    storeId: Platform.OS === 'ios' ? 'app_store' : 'google_play',
    async getProducts() {
      const product =
        await NativeStoreBilling.getProduct(PREMIUM_PRODUCT_ID).catch(throwBillingError);
      // StoreKit can report one week as seven days.
      const duration = product.billingPeriod.replace('P7D', 'P1W');
      const billingPeriod = BILLING_PERIODS.find(period => period === duration);
      // A product whose renewal terms the app cannot state is not offered.
      return billingPeriod ? [{ ...product, billingPeriod }] : [];
    },
    async purchase(productId) {
      return storePurchaseSchema.parse(
        await NativeStoreBilling.purchaseProduct(productId).catch(throwBillingError),
      );
    },
    async restore() {
      await NativeStoreBilling.syncPurchases().catch(throwBillingError);
      return getLatestPurchase();
    },
    getEntitlement: getLatestPurchase,
    finishPurchase: purchaseId =>
      NativeStoreBilling.finishPurchase(purchaseId).catch(throwBillingError),
    subscribeToPurchases(listener) {
      const subscription = NativeStoreBilling.onPurchasesChanged(listener);
      NativeStoreBilling.observePurchases();
      return () => subscription.remove();
    },
  };
}
