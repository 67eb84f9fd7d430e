// Calls functions/src/index.ts in process, with the real verifiers and the Auth emulator.
import { AUTH_EMULATOR_URL, EMULATOR_PROJECT_ID } from '../../dev/emulatorSettings';
import { FakeBilling } from '../../dev/standIns/FakeBilling';
import { STORE_IDS } from '../../src/domain/premium/product';
import { systemClock } from '../../src/services/clock.service';
import {
  FUTURE_MS,
  generateChain,
  PAST_MS,
  signTransaction,
  type TestChain,
} from '../support/appStoreProofs';

import { signInAnonymously } from './emulatorClient';
import { fetchPremiumClaim } from './premiumClient';

// The real module would request credentials from the metadata server.
jest.mock('../../functions/src/verifyPurchase/playAccessToken', () => ({
  getPlayAccessToken: async () => 'access-token',
}));

let chain: TestChain;
let verifyPurchase;

beforeAll(async () => {
  chain = await generateChain();
  Object.assign(process.env, {
    APP_STORE_ROOT_CERTIFICATE: chain.root,
    FIREBASE_AUTH_EMULATOR_HOST: new URL(AUTH_EMULATOR_URL).host,
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });
  ({ verifyPurchase } = jest.requireActual('../../functions/src/index'));
});

/** Posts `proof` as a new user. Returns the status and the claim that the user has afterwards. */
async function postProof(proof: string, storeId = 'app_store') {
  const { idToken, refreshToken } = await signInAnonymously();
  const headers = { authorization: `Bearer ${idToken}` };
  const request = {
    method: 'POST',
    headers,
    header: name => headers[name],
    body: { storeId, proof },
  };
  const response = {
    status: jest.fn().mockReturnThis(),
    set: jest.fn().mockReturnThis(),
    json: jest.fn(),
  };
  // The Play API's answer to a token that it did not issue.
  const playApi = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({}, { status: 400 }));
  await verifyPurchase(request, response);
  playApi.mockRestore();
  return { status: response.status.mock.lastCall[0], claim: await fetchPremiumClaim(refreshToken) };
}

test('a signed transaction sets premiumExpiresAt in epoch milliseconds', async () => {
  expect(await postProof(await signTransaction(chain))).toEqual({ status: 200, claim: FUTURE_MS });
});

test.each(STORE_IDS)("FakeBilling's proof grants nothing as a %s proof", async storeId => {
  const { proof } = await new FakeBilling(systemClock).purchase();

  expect(await postProof(proof, storeId)).toEqual({ status: 403, claim: undefined });
});

test('a transaction signed under another root grants nothing', async () => {
  const forgedProof = await signTransaction(await generateChain());

  expect(await postProof(forgedProof)).toEqual({ status: 403, claim: undefined });
});

test.each([
  ['an expired transaction', { expiresDate: PAST_MS }, 200],
  ['a revoked transaction', { revocationDate: PAST_MS }, 200],
  ["another app's transaction", { bundleId: 'com.example.other' }, 403],
  ['a sandbox transaction under the default settings', { environment: 'Sandbox' }, 403],
])('%s grants nothing', async (_description, overrides, status) => {
  const proof = await signTransaction(chain, overrides);

  expect(await postProof(proof)).toEqual({ status, claim: undefined });
});
