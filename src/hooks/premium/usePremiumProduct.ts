import { useEffect, useState } from 'react';

import { PREMIUM_PRODUCT_ID, type StoreProduct } from '../../domain/premium/product';
import type { BillingErrorCode } from '../../domain/premium/purchase';
import { getBillingErrorCode, type Billing } from '../../services/billing.service';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';

/** Both fields are undefined while the product loads. */
interface ProductResult {
  product?: StoreProduct;
  errorCode?: BillingErrorCode;
}

async function loadProduct(billing: Billing): Promise<ProductResult> {
  try {
    const product = (await billing.getProducts()).find(({ id }) => id === PREMIUM_PRODUCT_ID);
    return product ? { product } : { errorCode: 'productUnavailable' };
  } catch (error) {
    const errorCode = getBillingErrorCode(error);
    // No payment was attempted, so a refusal is a failure of the store itself.
    return { errorCode: errorCode === 'refused' ? 'storeUnreachable' : errorCode };
  }
}

/** Loads the Premium product, and retries a failure when the connection changes. */
export function usePremiumProduct(): ProductResult & { reloadProduct: () => void } {
  const { billing } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<ProductResult & { wasOnline?: boolean }>({});
  const needsLoad = !result.product && result.wasOnline !== isOnline;

  useEffect(() => {
    if (!needsLoad) {
      return undefined;
    }
    let isCancelled = false;
    void loadProduct(billing).then(
      nextResult => isCancelled || setResult({ ...nextResult, wasOnline: isOnline }),
    );
    return () => {
      isCancelled = true;
    };
  }, [billing, isOnline, needsLoad]);

  return {
    product: result.product,
    errorCode: result.errorCode,
    reloadProduct: () => setResult({}),
  };
}
