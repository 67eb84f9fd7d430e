import { LOCAL_DATE_HEADER } from '../../../src/domain/api/analyseMeal';
import {
  createAnalyseMealHandler,
  LINES_BODY,
  PHOTO_BODY,
  SERVER_NOW_MS,
} from '../../../test/support/analyseMealHandler';
import { ApiError } from '../http/ApiError';

function postPhotos({ postBody }: ReturnType<typeof createAnalyseMealHandler>, photoCount: number) {
  return Promise.all(
    Array.from({ length: photoCount }, async () => (await postBody(PHOTO_BODY)).status),
  );
}

async function createHandlerAtLimit() {
  const handler = createAnalyseMealHandler();
  await postPhotos(handler, 3);
  return handler;
}

test('accepts three of five concurrent photos', async () => {
  expect(await postPhotos(createAnalyseMealHandler(), 5)).toEqual([200, 200, 200, 429, 429]);
});

test('counts neither a failed analysis nor a refused request', async () => {
  const handler = createAnalyseMealHandler();
  handler.model.estimatePhoto.mockRejectedValueOnce(new ApiError('model_unavailable', 'Failed'));

  const statuses = [...(await postPhotos(handler, 5)), ...(await postPhotos(handler, 2))];

  expect(statuses).toEqual([503, 200, 200, 429, 429, 200, 429]);
});

test.each([
  ['an unexpired claim', 200, { claims: { premiumExpiresAt: SERVER_NOW_MS + 1 } }],
  ['an expired claim', 429, { claims: { premiumExpiresAt: SERVER_NOW_MS } }],
  ['a claim that is not a number', 429, { claims: { premiumExpiresAt: '9999999999999' } }],
  ['another uid', 200, { claims: { uid: 'user-2' } }],
  ['the next local date', 200, { headers: { [LOCAL_DATE_HEADER]: '2027-01-13' } }],
  ['a local date two days from UTC', 429, { headers: { [LOCAL_DATE_HEADER]: '2027-01-14' } }],
])('answers a fourth photo with %s with %d', async (_description, expectedStatus, options) => {
  const { postBody } = await createHandlerAtLimit();

  expect((await postBody(PHOTO_BODY, options)).status).toBe(expectedStatus);
});

test('ignores a premium field in the body', async () => {
  const { postBody } = await createHandlerAtLimit();

  expect((await postBody({ ...PHOTO_BODY, premium: true })).body).toMatchObject({
    code: 'photo_limit_reached',
  });
});

test('analyses ingredient lines after the photo limit', async () => {
  const { postBody } = await createHandlerAtLimit();

  expect((await postBody(LINES_BODY)).status).toBe(200);
});
