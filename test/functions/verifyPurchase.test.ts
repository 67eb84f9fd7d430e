import { AUTH_EMULATOR_URL, EMULATOR_SETTINGS } from '../../dev/emulatorSettings';
import { buildFakeProof } from '../../dev/standIns/fakeProof';
import { createFunctionsClient } from '../../src/services/functions.service';
import { PHOTO_BODY } from '../support/analyseMealHandler';
import { FUTURE_MS, PAST_MS } from '../support/appStoreProofs';
import { openTestStore } from '../support/openTestStore';
import { buildPendingPhoto, createPhotoServices } from '../support/photoFixtures';

import { callEmulatedFunction, signInAnonymously } from './emulatorClient';
import { fetchPremiumClaim, refreshIdToken } from './premiumClient';

const FREE_TIER_STATUSES = [200, 200, 200, 429];

let user: Awaited<ReturnType<typeof signInAnonymously>>;

beforeEach(async () => {
  user = await signInAnonymously();
});

function postProof(proof: string) {
  return callEmulatedFunction('verifyPurchase', {
    idToken: user.idToken,
    body: { storeId: 'app_store', proof },
  });
}

/** Posts four photos in sequence with a new ID token, and returns their statuses. */
async function postFourPhotos(body: object = PHOTO_BODY) {
  const idToken = await refreshIdToken(user.refreshToken);
  const statuses = [];
  for (let index = 0; index < 4; index += 1) {
    statuses.push((await callEmulatedFunction('analyseMeal', { idToken, body })).status);
  }
  return statuses;
}

test('answers 401 without an ID token', async () => {
  const body = { storeId: 'app_store', proof: buildFakeProof(FUTURE_MS) };

  expect(await callEmulatedFunction('verifyPurchase', { body })).toMatchObject({ status: 401 });
});

test('a verified purchase removes the photo limit', async () => {
  await postProof(buildFakeProof(FUTURE_MS));

  expect(await postFourPhotos()).toEqual([200, 200, 200, 200]);
});

test('a renewal moves the claim to the new expiry', async () => {
  await postProof(buildFakeProof(FUTURE_MS));
  await postProof(buildFakeProof(FUTURE_MS + 1000));

  expect(await fetchPremiumClaim(user.refreshToken)).toBe(FUTURE_MS + 1000);
});

test('an expiry restores the photo limit', async () => {
  await postProof(buildFakeProof(FUTURE_MS));
  await postProof(buildFakeProof(PAST_MS));

  expect(await postFourPhotos()).toEqual(FREE_TIER_STATUSES);
});

test('a client cannot set its own claim through the account API', async () => {
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/identitytoolkit.googleapis.com/v1/accounts:update?key=${EMULATOR_SETTINGS.apiKey}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        idToken: user.idToken,
        customAttributes: JSON.stringify({ premiumExpiresAt: FUTURE_MS }),
      }),
    },
  );

  expect(response.ok).toBe(false);
  expect(await fetchPremiumClaim(user.refreshToken)).toBeUndefined();
});

test('premium fields in the request do not remove the photo limit', async () => {
  const body = { ...PHOTO_BODY, premium: true, premiumExpiresAt: FUTURE_MS };

  expect(await postFourPhotos(body)).toEqual(FREE_TIER_STATUSES);
});

test('an edited entitlement file does not remove the photo limit', async () => {
  const photos = ['a', 'b', 'c', 'd'].map(id => buildPendingPhoto({ id }));
  const services = await createPhotoServices(photos, {
    slices: { entitlement: { premium: true, expiresAt: '2099-01-01T00:00:00.000Z' } },
  });
  const statuses: number[] = [];
  const lastResponse = new Promise(resolve => {
    services.functions = createFunctionsClient({
      baseUrl: EMULATOR_SETTINGS.functionsUrl,
      auth: { ...services.auth, getIdToken: async () => user.idToken },
      network: services.network,
      async fetch(url, init) {
        const response = await fetch(url, init);
        statuses.push(response.status);
        if (statuses.length === photos.length) {
          resolve(response);
        }
        return response;
      },
    });
  });

  await openTestStore({ services });
  await lastResponse;

  expect(statuses).toEqual(FREE_TIER_STATUSES);
});
