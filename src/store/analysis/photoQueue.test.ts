import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/sampleData/builders';
import { buildErrorResponse } from '../../../test/support/FakeBackend';
import { openTestStore } from '../../../test/support/openTestStore';
import {
  buildAnalysisResponse,
  buildPendingPhoto,
  createPhotoServices,
} from '../../../test/support/photoFixtures';
import type { TestServices } from '../../../test/support/testServices';
import { REQUEST_TIMEOUT_MS } from '../../services/functions.service';
import { removeDiaryRecord, saveDiaryRecord } from '../diary/diaryThunks';
import { selectRemainingPhotoCount } from '../entitlement/entitlementSlice';

import { selectUnsavedPhotos } from './analysisSelectors';
import { queuePhoto } from './photoEntryThunks';

const PHOTO = buildPendingPhoto();
const RESPONSE_DELAY_MS = 5000;

jest.useFakeTimers();

async function openQueue(services: TestServices) {
  const runtime = await openTestStore({ services });
  await jest.advanceTimersByTimeAsync(0);
  const getPhotos = () => selectUnsavedPhotos(runtime.store.getState());
  return { ...runtime, getPhotos, getStatuses: () => getPhotos().map(photo => photo.status) };
}

async function openQueueWithResponder(responder: () => Response | Promise<Response>, options = {}) {
  const services = await createPhotoServices([PHOTO], options);
  services.backend.setResponder('analyseMeal', responder);
  return openQueue(services);
}

function respondAfterDelay() {
  return new Promise<Response>(resolve =>
    setTimeout(() => resolve(Response.json(buildAnalysisResponse())), RESPONSE_DELAY_MS),
  );
}

test('analyses a photo that was queued offline when the app restarts three months later', async () => {
  const services = await createPhotoServices();
  services.network.setOnline(false);
  const { store, close } = await openQueue(services);
  const cropRect = { originX: 0, originY: 0, width: 100, height: 100 };
  await store.dispatch(
    queuePhoto({ sourceUri: 'file:///a.jpg', cropRect, date: TODAY, slot: 'lunch' }),
  );
  await close();
  services.clock.setNow('2027-04-15T09:00');
  services.network.setOnline(true);

  const { getPhotos } = await openQueue(services);

  expect(getPhotos()).toMatchObject([{ status: 'analysed', date: TODAY }]);
});

test('sends nothing without consent', async () => {
  const services = await createPhotoServices([PHOTO], {
    slices: { analysis: { hasConsent: false } },
  });

  await openQueue(services);

  expect(services.backend.requests).toEqual([]);
});

test('holds a fourth photo until the next day', async () => {
  const services = await createPhotoServices(
    ['a', 'b', 'c', 'd'].map(id => buildPendingPhoto({ id })),
  );
  const { getStatuses } = await openQueue(services);
  expect(getStatuses()).toEqual(['analysed', 'analysed', 'analysed', 'pending']);

  services.clock.setNow(`${TOMORROW}T00:00`);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getStatuses()).not.toContain('pending');
});

test.each([
  ['timeout', () => new Promise<Response>(() => {})],
  ['unavailable', () => new Response('<html>Bad gateway</html>', { status: 502 })],
  ['invalid_output', () => Response.json(buildAnalysisResponse({ confidence: 7 }))],
  ['no_food', () => buildErrorResponse('no_food_detected')],
])('failure cause %s stores no item and uses no free analysis', async (failureCause, responder) => {
  const { store, getPhotos } = await openQueueWithResponder(responder);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(getPhotos()).toMatchObject([
    { status: 'failed', failureCause, items: [], analysisVersions: [] },
  ]);
  expect(selectRemainingPhotoCount(store.getState())).toBe(3);
});

test('continues with the next photo when a file is missing', async () => {
  const services = await createPhotoServices([PHOTO, buildPendingPhoto({ id: 'photo-2' })]);
  await services.fileSystem.deletePath('photos/photo-1.jpg');

  const { getStatuses } = await openQueue(services);

  expect(getStatuses()).toEqual(['failed', 'analysed']);
});

test('keeps the photo pending when the connection drops during the request', async () => {
  const services = await createPhotoServices([PHOTO]);
  services.backend.setResponder('analyseMeal', () => {
    services.network.setOnline(false);
    throw new TypeError('Network request failed');
  });

  const { getStatuses } = await openQueue(services);

  expect(getStatuses()).toEqual(['pending']);
});

test('retries when retryAfterSeconds of a rate limit have passed', async () => {
  const { services } = await openQueueWithResponder(() => buildErrorResponse('rate_limited', 20));
  await jest.advanceTimersByTimeAsync(19_000);
  expect(services.backend.requests).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(1000);

  expect(services.backend.requests).toHaveLength(2);
});

test("adopts the server's count after photo_limit_reached", async () => {
  const { store } = await openQueueWithResponder(() => buildErrorResponse('photo_limit_reached'));

  expect(selectRemainingPhotoCount(store.getState())).toBe(0);
});

test('does not restore an entry that was removed during its request', async () => {
  const { store, getPhotos } = await openQueueWithResponder(respondAfterDelay);

  await store.dispatch(removeDiaryRecord({ collection: 'foods', record: PHOTO }));
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(getPhotos()).toEqual([]);
});

test('stores the result on the new date of an entry that was moved during its request', async () => {
  const { store, getPhotos } = await openQueueWithResponder(respondAfterDelay);

  await store.dispatch(
    saveDiaryRecord({ collection: 'foods', record: { ...PHOTO, date: YESTERDAY } }),
  );
  await store.dispatch(removeDiaryRecord({ collection: 'foods', record: PHOTO }));
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(getPhotos()).toMatchObject([{ status: 'analysed', date: YESTERDAY }]);
});

test('writes no file when the response arrives after the store has closed', async () => {
  const { services, close } = await openQueueWithResponder(respondAfterDelay);
  await close();
  services.fileSystem.files.clear();

  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect([...services.fileSystem.files.keys()]).toEqual([]);
});
