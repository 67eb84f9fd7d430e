import { MAX_IMAGE_BYTES } from '../../src/domain/api/analyseMeal';
import { LINES_BODY, PHOTO_BODY } from '../support/analyseMealHandler';

import { callEmulatedFunction, signInAnonymously } from './emulatorClient';

async function postAsNewUser(body: object) {
  const { idToken } = await signInAnonymously();
  return callEmulatedFunction('analyseMeal', { idToken, body });
}

test.each([undefined, 'invalid'])('answers 401 when the ID token is %s', async idToken => {
  expect(await callEmulatedFunction('analyseMeal', { idToken, body: LINES_BODY })).toMatchObject({
    status: 401,
    body: { code: 'unauthenticated' },
  });
});

test('resolves ingredient lines to USDA foods and the peanut allergen', async () => {
  const { body } = await postAsNewUser(LINES_BODY);

  expect(body).toMatchObject({
    items: Array(3).fill({ nutrientSource: 'usda' }),
    allergensDetected: expect.arrayContaining(['peanut']),
  });
});

test('analyses a photo through the model server and names the allergy in the verdict', async () => {
  const { body } = await postAsNewUser({ ...PHOTO_BODY, allergies: ['Peanuts'] });

  expect(body.goalFit).toContain('it has peanut in it');
});

test.each([
  ['text', 400, 'invalid_image', Buffer.from('plain text')],
  ['over 5 MB', 413, 'payload_too_large', Buffer.alloc(MAX_IMAGE_BYTES + 1)],
])('answers an image that is %s with %d %s', async (_description, status, code, bytes) => {
  expect(
    await postAsNewUser({ ...PHOTO_BODY, imageBase64: bytes.toString('base64') }),
  ).toMatchObject({ status, body: { code } });
});

test('answers the fourth photo of a free user with 429', async () => {
  const { idToken } = await signInAnonymously();
  const statuses = [];
  for (let index = 0; index < 4; index += 1) {
    statuses.push(
      (await callEmulatedFunction('analyseMeal', { idToken, body: PHOTO_BODY })).status,
    );
  }

  expect(statuses).toEqual([200, 200, 200, 429]);
});
