import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { PREMIUM_PRODUCT_ID } from '../../../src/domain/premium/product';

import { createGooglePlayVerifier } from './googlePlayVerifier';

const EXPIRY_TIME = '2027-02-12T10:00:00.123456789Z';
const SUBSCRIPTION = {
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  lineItems: [{ productId: PREMIUM_PRODUCT_ID, expiryTime: EXPIRY_TIME }],
};

const handleRequest = jest.fn();
const playApi = createServer(handleRequest);

beforeAll(() => once(playApi.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => handleRequest.mockReset());
afterAll(() => playApi.close().closeAllConnections());

function respondWith(body: object, status = 200) {
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(status).end(JSON.stringify(body)),
  );
}

function verifyProof(proof = 'token', options = {}) {
  return createGooglePlayVerifier({
    apiUrl: `http://127.0.0.1:${(playApi.address() as AddressInfo).port}`,
    getAccessToken: async () => 'access-token',
    ...options,
  }).verifyProof(proof);
}

test('requests the proof as one path segment under this app, with the access token', async () => {
  respondWith(SUBSCRIPTION);

  await verifyProof('a/../b?c#d');

  const [{ url, headers }] = handleRequest.mock.calls[0];
  expect({ url, authorization: headers.authorization }).toEqual({
    url: '/androidpublisher/v3/applications/app.goodportion/purchases/subscriptionsv2/tokens/a%2F..%2Fb%3Fc%23d',
    authorization: 'Bearer access-token',
  });
});

test.each([
  ['ACTIVE', false],
  ['IN_GRACE_PERIOD', false],
  ['CANCELED', false],
  ['EXPIRED', true],
  ['ON_HOLD', true],
  ['PAUSED', true],
  ['PENDING', true],
  ['UNSPECIFIED', true],
])('maps state %s to isRevoked %s', async (state, isRevoked) => {
  respondWith({ ...SUBSCRIPTION, subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect(await verifyProof()).toEqual({
    expiresAtMs: Date.parse(EXPIRY_TIME),
    isRevoked,
    isSandbox: false,
  });
});

test('maps testPurchase to isSandbox', async () => {
  respondWith({ ...SUBSCRIPTION, testPurchase: {} });

  expect(await verifyProof()).toMatchObject({ isSandbox: true });
});

test.each([
  ['another product', { productId: 'other', expiryTime: EXPIRY_TIME }],
  ['no expiryTime', { productId: PREMIUM_PRODUCT_ID }],
])('rejects a subscription with %s', async (_description, lineItem) => {
  respondWith({ ...SUBSCRIPTION, lineItems: [lineItem] });

  await expect(verifyProof()).rejects.toMatchObject({ code: 'purchase_rejected' });
});

test.each([
  [400, 'purchase_rejected'],
  [404, 'purchase_rejected'],
  [410, 'purchase_rejected'],
  [200, 'store_unavailable'],
  [401, 'store_unavailable'],
  [403, 'store_unavailable'],
  [429, 'store_unavailable'],
  [503, 'store_unavailable'],
])('maps status %d without a subscription to %s', async (status, code) => {
  respondWith({}, status);

  await expect(verifyProof()).rejects.toMatchObject({ code });
});

test('reports store_unavailable when the API does not answer within timeoutMs', async () => {
  await expect(verifyProof('token', { timeoutMs: 50 })).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

test('reports store_unavailable when no access token is available', async () => {
  const getAccessToken = () => Promise.reject(new Error('No credentials'));

  await expect(verifyProof('token', { getAccessToken })).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});
