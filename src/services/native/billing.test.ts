import NativeStoreBilling from '../../../specs/NativeStoreBilling';
import { PREMIUM_PRODUCT_ID } from '../../domain/premium/product';
import { getBillingErrorCode } from '../billing.service';

import { createNativeBilling } from './billing';

jest.mock('../../../specs/NativeStoreBilling', () => ({
  getProduct: jest.fn(),
  purchaseProduct: jest.fn(),
  getLatestPurchase: jest.fn(),
  syncPurchases: jest.fn(),
  finishPurchase: jest.fn(),
  observePurchases: jest.fn(),
  onPurchasesChanged: jest.fn(),
}));

const nativeModule = jest.mocked(NativeStoreBilling);
const billing = createNativeBilling();
const PRODUCT = { id: PREMIUM_PRODUCT_ID, displayPrice: '4,99 €' };
const PURCHASE = { state: 'active', id: '1', proof: 'proof', isFinished: false };

test.each([
  ['P1M', 'P1M'],
  ['P7D', 'P1W'],
])('maps the native billingPeriod %s to %s', async (nativePeriod, billingPeriod) => {
  nativeModule.getProduct.mockResolvedValue({ ...PRODUCT, billingPeriod: nativePeriod });

  expect(await billing.getProducts()).toEqual([{ ...PRODUCT, billingPeriod }]);
});

test('omits a product with an unsupported billingPeriod', async () => {
  nativeModule.getProduct.mockResolvedValue({ ...PRODUCT, billingPeriod: 'P4W' });

  expect(await billing.getProducts()).toEqual([]);
});

test.each([PURCHASE, { state: 'pending' }])(
  'returns a purchase in state $state',
  async purchase => {
    nativeModule.purchaseProduct.mockResolvedValue(purchase);

    expect(await billing.purchase(PREMIUM_PRODUCT_ID)).toEqual(purchase);
  },
);

test.each([
  ['cancelled', 'cancelled'],
  ['refused', 'refused'],
  ['EUNSPECIFIED', 'storeUnreachable'],
])('maps the native error code %s to %s', async (code, expectedCode) => {
  nativeModule.purchaseProduct.mockRejectedValue(Object.assign(new Error('Failed'), { code }));

  expect(await billing.purchase(PREMIUM_PRODUCT_ID).catch(getBillingErrorCode)).toBe(expectedCode);
});

test('getEntitlement returns undefined when the store has no purchase', async () => {
  nativeModule.getLatestPurchase.mockResolvedValue(null);

  expect(await billing.getEntitlement()).toBeUndefined();
});

test('restore returns the purchase that the synchronisation downloaded', async () => {
  nativeModule.getLatestPurchase.mockResolvedValue(null);
  nativeModule.syncPurchases.mockImplementation(async () => {
    nativeModule.getLatestPurchase.mockResolvedValue(PURCHASE);
  });

  expect(await billing.restore()).toEqual(PURCHASE);
});

test('a subscriber receives an event that is emitted as soon as observation starts', () => {
  const listener = jest.fn();
  nativeModule.observePurchases.mockImplementation(() =>
    nativeModule.onPurchasesChanged.mock.lastCall[0](),
  );

  billing.subscribeToPurchases(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
