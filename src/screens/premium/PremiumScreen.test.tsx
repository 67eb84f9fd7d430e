import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/support/FakeBackend';
import { servePurchaseVerification } from '../../../test/support/purchaseBackend';
import {
  advanceTime,
  getCurrentRouteName,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { createTestServices, type TestServices } from '../../../test/support/testServices';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  servePurchaseVerification(services);
});

async function openRoute(routeName = 'Premium') {
  const { store } = await renderApp({ services });
  await navigateTo(routeName);
  return store;
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

test('disables Subscribe while the price loads', async () => {
  jest.spyOn(services.billing, 'getProducts').mockReturnValue(new Promise(() => {}));

  await openRoute();

  expect(screen.getByRole('progressbar', { name: 'Loading the price' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('shows the end of the paid period after a purchase', async () => {
  await openRoute();

  await pressButton('Subscribe');

  expect(screen.getByText('Active until Feb 12, 2027')).toBeOnTheScreen();
});

test.each([
  ['Try again is pressed', () => pressButton('Try again')],
  ['the connection returns', () => act(async () => services.network.setOnline(true))],
])("replaces the unreachable notice with the store's price when %s", async (_event, retryLoad) => {
  services.network.setOnline(false);
  services.billing.isReachable = false;
  await openRoute();
  expect(screen.getByRole('alert', { name: /could not reach the App Store/ })).toBeOnTheScreen();
  services.billing.isReachable = true;

  await retryLoad();

  expect(await screen.findByText('$4.99 a month')).toBeOnTheScreen();
});

test('says that Premium is not on sale when the store lists no product', async () => {
  jest.spyOn(services.billing, 'getProducts').mockResolvedValue([]);

  await openRoute();

  expect(screen.getByRole('alert', { name: /not on sale here/ })).toBeOnTheScreen();
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['refused', /The payment did not go through/],
  ['storeUnreachable', /could not reach the App Store/],
  ['pending', /Waiting for approval/],
] as const)('stays free and says why when the payment result is %s', async (result, name) => {
  services.billing.paymentResult = result;
  const store = await openRoute();

  await pressButton('Subscribe');

  expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
  expect(selectIsPremium(store.getState())).toBe(false);
});

test('becomes active when a pending payment is approved', async () => {
  services.billing.paymentResult = 'pending';
  await openRoute();
  await pressButton('Subscribe');

  services.billing.chargeSubscription();
  await advanceTime();

  expect(getHeading('You have Premium')).toBeOnTheScreen();
});

test.each([
  ['store_unavailable', /Paid, and waiting to be confirmed/],
  ['purchase_rejected', /could not confirm this purchase/],
] as const)('offers no second purchase after the server answers %s', async (code, name) => {
  services.backend.setResponder('verifyPurchase', () => buildErrorResponse(code));
  await openRoute();

  await pressButton('Subscribe');

  expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('Check again verifies a purchase that was awaiting verification', async () => {
  services.backend.setResponder('verifyPurchase', () => buildErrorResponse('internal'));
  await openRoute();
  await pressButton('Subscribe');
  servePurchaseVerification(services);

  await pressButton('Check again');

  expect(getHeading('You have Premium')).toBeOnTheScreen();
});

test('offers to subscribe again after an expiry', async () => {
  await openRoute();
  await pressButton('Subscribe');

  services.billing.expireSubscription();
  await advanceTime();

  expect(getHeading('Premium has ended')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe again' })).toBeEnabled();
});

test.each([
  [/Manage subscription/, 'https://apps.apple.com/account/subscriptions'],
  ['Terms of use', 'https://example.com/terms'],
  ['Privacy policy', 'https://example.com/privacy'],
])('the link %s opens %s', async (name, url) => {
  Object.assign(process.env, {
    EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  });
  await openRoute();

  await pressControl('link', name);

  expect(services.sharing.openUrl).toHaveBeenCalledWith(url);
});

test('Your privacy opens the Privacy screen', async () => {
  await openRoute();

  await pressButton(/Your privacy/);

  expect(getCurrentRouteName()).toBe('Privacy');
});

test.each([
  ['a subscription', () => services.billing.purchase(), /Premium is active on this phone/],
  ['no subscription', () => {}, /no active subscription in the App Store/],
  ['an unreachable store', () => (services.billing.isReachable = false), /could not check with/],
])('Restore purchases in Settings reports %s', async (_description, prepareStore, message) => {
  await openRoute('Settings');
  await prepareStore();

  await pressButton(/Restore purchases/);

  expect(screen.getByText(message)).toBeOnTheScreen();
});
