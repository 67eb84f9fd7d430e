import { TODAY } from '../../../dev/sampleData/builders';
import { buildErrorResponse } from '../../../test/support/FakeBackend';
import { openTestStore } from '../../../test/support/openTestStore';
import {
  buildAnalysisResponse,
  buildPendingPhoto,
  createPhotoServices,
} from '../../../test/support/photoFixtures';
import { servePurchaseVerification } from '../../../test/support/purchaseBackend';
import { createTestServices, type TestServices } from '../../../test/support/testServices';
import { PREMIUM_PRODUCT_ID } from '../../domain/premium/product';
import { selectUnsavedPhotos } from '../analysis/analysisSelectors';
import { appForegrounded, clockTicked } from '../device/deviceSlice';
import { selectProfile, selectTargetsOnDate } from '../profile/profileSlice';
import { createProfile } from '../profile/profileThunks';

import { entitlementSlice, selectIsPremium, selectPremiumExpiresAt } from './entitlementSlice';
import { purchasePremium, restorePurchases } from './entitlementThunks';

const AFTER_FIRST_PERIOD = '2027-02-13T12:00:00Z';
const RESPONSE_DELAY_MS = 5000;

jest.useFakeTimers();

let services: TestServices;
let setPremiumClaim: jest.Mock;

function installServices(nextServices: TestServices) {
  services = nextServices;
  ({ setPremiumClaim } = servePurchaseVerification(services));
}

beforeEach(async () => installServices(await createTestServices()));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchApp() {
  const { store, close } = await openTestStore({ services });
  await flushPromises();
  return {
    store,
    close,
    isPremium: () => selectIsPremium(store.getState()),
    buyPremium: () => store.dispatch(purchasePremium(PREMIUM_PRODUCT_ID)),
    async foregroundApp() {
      store.dispatch(appForegrounded());
      await flushPromises();
    },
    async setNow(now: string) {
      services.clock.setNow(now);
      store.dispatch(clockTicked(Date.parse(now)));
      await flushPromises();
    },
  };
}

async function launchSubscribedApp() {
  const app = await launchApp();
  await app.buyPremium();
  return app;
}

function buildVerificationResponse(premium: boolean, expiresAt: string) {
  return Response.json({ premium, productId: PREMIUM_PRODUCT_ID, expiresAt });
}

function respondAfterDelay(response: Response) {
  services.backend.setResponder(
    'verifyPurchase',
    () => new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, response)),
  );
}

describe('launch', () => {
  test('makes no request and does not sign in without a purchase', async () => {
    await launchApp();

    expect(services.backend.requests).toEqual([]);
    expect(services.auth.getIdToken).not.toHaveBeenCalled();
  });

  test('does not verify a current, finished purchase again', async () => {
    await (await launchSubscribedApp()).close();

    await launchApp();

    expect(services.backend.requests).toHaveLength(1);
  });

  test('leaves the entitlement unchanged before onboarding', async () => {
    installServices(await createTestServices({ isFreshInstall: true }));
    services.billing.chargeSubscription();

    const { store } = await launchApp();

    expect(store.getState().entitlement).toBe(entitlementSlice.getInitialState());
  });

  test("applies the store account's subscription when onboarding completes", async () => {
    const state = (await launchApp()).store.getState();
    installServices(await createTestServices({ isFreshInstall: true }));
    services.billing.chargeSubscription();
    const { store, isPremium } = await launchApp();

    store.dispatch(createProfile(selectProfile(state), selectTargetsOnDate(state, TODAY)));
    await flushPromises();

    expect(isPremium()).toBe(true);
  });
});

describe('purchase', () => {
  test('is finished with the store after verification', async () => {
    await launchSubscribedApp();

    expect(services.billing.latestPurchase).toMatchObject({ isFinished: true });
  });

  test.each([
    ['store_unavailable', 'awaitingVerification'],
    ['purchase_rejected', 'rejected'],
  ] as const)('stays unfinished when the server answers %s', async (code, outcome) => {
    services.backend.setResponder('verifyPurchase', () => buildErrorResponse(code));
    const { buyPremium } = await launchApp();

    expect(await buyPremium()).toBe(outcome);
    expect(services.billing.latestPurchase).toMatchObject({ isFinished: false });
  });

  test('grants nothing until the ID token has been refreshed', async () => {
    services.auth.getIdToken.mockImplementation(async options =>
      options?.forceRefresh ? Promise.reject(new Error('Network request failed')) : 'id-token',
    );
    const { buyPremium } = await launchApp();

    expect(await buyPremium()).toBe('awaitingVerification');
  });

  test('is verified on reconnect when the connection dropped after payment', async () => {
    services.network.setOnline(false);
    const { isPremium } = await launchSubscribedApp();

    services.network.setOnline(true);
    await flushPromises();

    expect(isPremium()).toBe(true);
  });

  test('is verified at the next launch when the server was unavailable', async () => {
    services.backend.setResponder('verifyPurchase', () => buildErrorResponse('internal'));
    await (await launchSubscribedApp()).close();
    servePurchaseVerification(services);

    const { isPremium } = await launchApp();

    expect(isPremium()).toBe(true);
  });

  test('is finished on the next foreground when finishing failed', async () => {
    jest.spyOn(services.billing, 'finishPurchase').mockRejectedValueOnce(new Error('Disconnected'));
    const { foregroundApp } = await launchSubscribedApp();

    await foregroundApp();

    expect(services.billing.latestPurchase).toMatchObject({ isFinished: true });
  });

  test('is not sent to the server while the payment is pending', async () => {
    services.billing.paymentResult = 'pending';

    await launchSubscribedApp();

    expect(services.backend.requests).toEqual([]);
  });

  test('is not overwritten by a slow response about the previous subscription', async () => {
    const { buyPremium, isPremium } = await launchSubscribedApp();
    respondAfterDelay(buildVerificationResponse(false, '2027-01-01T00:00:00.000Z'));
    services.billing.expireSubscription();
    await flushPromises();
    servePurchaseVerification(services);

    void buyPremium();
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

    expect(isPremium()).toBe(true);
  });

  test('does not refresh the ID token when the runtime closed during verification', async () => {
    respondAfterDelay(buildVerificationResponse(true, '2027-02-12T00:00:00.000Z'));
    const { buyPremium, close } = await launchApp();
    void buyPremium();
    await flushPromises();

    await close();
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

    expect(services.auth.getIdToken).not.toHaveBeenCalledWith({ forceRefresh: true });
  });
});

describe('subscription', () => {
  test('a renewal transaction moves the claim to the new expiry', async () => {
    await launchSubscribedApp();
    services.clock.setNow('2027-02-11T12:00');

    services.billing.chargeSubscription();
    await flushPromises();

    expect(setPremiumClaim).toHaveBeenLastCalledWith('user-1', Date.parse('2027-03-11T12:00'));
  });

  test('a renewal with an unchanged proof is verified when the cached expiry passes', async () => {
    const { store, setNow } = await launchSubscribedApp();
    const expiresAt = '2027-03-12T12:00:00.000Z';
    services.backend.setResponder('verifyPurchase', () =>
      buildVerificationResponse(true, expiresAt),
    );

    await setNow(AFTER_FIRST_PERIOD);

    expect(selectPremiumExpiresAt(store.getState())).toBe(expiresAt);
  });

  test('Premium ends at its expiry while offline', async () => {
    const { isPremium, setNow } = await launchSubscribedApp();
    services.network.setOnline(false);

    await setNow(AFTER_FIRST_PERIOD);

    expect(isPremium()).toBe(false);
  });

  test('the cached proof removes the claim when the store no longer lists the purchase', async () => {
    const { setNow } = await launchSubscribedApp();
    services.billing.latestPurchase = undefined;

    await setNow(AFTER_FIRST_PERIOD);

    expect(setPremiumClaim).toHaveBeenLastCalledWith('user-1', undefined);
  });

  test('an ended subscription causes no further request', async () => {
    const { foregroundApp } = await launchSubscribedApp();
    services.billing.expireSubscription();
    await flushPromises();
    const requestCount = services.backend.requests.length;

    await foregroundApp();

    expect(services.backend.requests).toHaveLength(requestCount);
  });

  test('a restore sets the claim again even when the cache is current', async () => {
    const { store } = await launchSubscribedApp();

    await store.dispatch(restorePurchases());

    expect(setPremiumClaim).toHaveBeenCalledTimes(2);
  });
});

describe('a queued photo', () => {
  test('is analysed after a purchase at the daily limit', async () => {
    const slices = { entitlement: { dailyPhotoCount: 3, countDate: TODAY } };
    installServices(await createPhotoServices([buildPendingPhoto()], { slices }));

    const { store } = await launchSubscribedApp();
    await flushPromises();

    expect(selectUnsavedPhotos(store.getState())).toMatchObject([{ status: 'analysed' }]);
  });

  test('is sent again after a subscriber without a claim has been verified', async () => {
    const slices = { entitlement: { premium: true, expiresAt: '2027-02-01T00:00:00.000Z' } };
    installServices(await createPhotoServices([buildPendingPhoto()], { slices }));
    await services.billing.finishPurchase((await services.billing.purchase()).id);
    services.backend.setResponder('analyseMeal', () =>
      setPremiumClaim.mock.calls.length > 0
        ? Response.json(buildAnalysisResponse())
        : buildErrorResponse('photo_limit_reached'),
    );

    await launchApp();

    expect(services.backend.requests.map(({ name }) => name)).toEqual([
      'analyseMeal',
      'verifyPurchase',
      'analyseMeal',
    ]);
  });
});
