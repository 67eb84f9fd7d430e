import { act, screen } from '@testing-library/react-native';

import { buildItem, TODAY, YESTERDAY } from '../../dev/sampleData/builders';
import { selectDayNutrients, selectFoodEntries } from '../../src/store/diary/diarySelectors';
import { updateProfile } from '../../src/store/profile/profileThunks';
import { buildErrorResponse } from '../support/FakeBackend';
import { CROPPED_JPEG_BASE64 } from '../support/FakeImageEditor';
import { PICKED_PHOTO_URI } from '../support/FakePhotoPicker';
import {
  buildAnalysedPhoto,
  buildAnalysisResponse,
  createPhotoServices,
} from '../support/photoFixtures';
import {
  advanceTime,
  enterText,
  getCurrentRouteName,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import type { TestOptions } from '../support/testServices';

const AT_LIMIT = { slices: { entitlement: { dailyPhotoCount: 3, countDate: TODAY } } };
const WITHOUT_CONSENT = { slices: { analysis: { hasConsent: false } } };
const PEANUT_ALLERGY = { profile: { allergies: ['peanut'] } };

async function openCapture(options?: TestOptions, date = TODAY) {
  const app = await renderApp({ services: await createPhotoServices([], options) });
  await navigateTo('PhotoCapture', { date });
  return app;
}

async function openResult(options?: TestOptions) {
  const entry = buildAnalysedPhoto();
  const app = await renderApp({ services: await createPhotoServices([entry], options) });
  app.services.backend.setResponder('analyseMeal', () =>
    Response.json(buildAnalysisResponse({ items: [buildItem()] })),
  );
  await navigateTo('AnalysisResult', { date: TODAY, entryId: entry.id });
  return app;
}

async function submitPhoto() {
  await pressButton('Take a photo');
  await pressButton(/^(Analyse|Save photo for later)$/);
}

async function doubleRicePortion() {
  await pressButton('Edit White rice, 100 g');
  await enterText('Amount', '200');
  await pressButton('Done');
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

test('check 5: peanut sauce shows the allergen banner before Save is enabled', async () => {
  await openCapture(PEANUT_ALLERGY);
  await submitPhoto();
  expect(screen.getByRole('alert', { name: /Contains peanut/ })).toBeOnTheScreen();
  expect(queryButton('Save to lunch')).toBeDisabled();

  await pressButton('I understand');

  expect(queryButton('Save to lunch')).toBeEnabled();
});

test("check 6: changing 100 g to 200 g doubles the item's kcal and updates the totals", async () => {
  await openResult();
  expect(screen.getByText('130 kcal')).toBeOnTheScreen();

  await doubleRicePortion();

  expect(screen.getByText('260 kcal')).toBeOnTheScreen();
  expect(screen.getByText('440 kcal')).toBeOnTheScreen();
  expect(screen.getByText('Edited')).toBeOnTheScreen();
});

test('check 7: a fourth free photo opens the limit sheet with manual, barcode and Premium', async () => {
  await renderApp({ services: await createPhotoServices([], AT_LIMIT) });

  await pressButton('Log food');
  await pressButton('Photo');

  expect(queryButton(/Manual entry/)).toBeOnTheScreen();
  expect(queryButton(/Scan a barcode/)).toBeOnTheScreen();
  expect(queryButton(/Get Premium/)).toBeOnTheScreen();
});

test('check 9: an offline photo is pending and is analysed on reconnect without user action', async () => {
  const { services, store } = await openCapture();
  act(() => services.network.setOnline(false));
  await submitPhoto();
  expect(selectFoodEntries(store.getState(), TODAY)).toMatchObject([{ status: 'pending' }]);

  act(() => services.network.setOnline(true));

  expect(await screen.findByText('Medium confidence · 72%')).toBeOnTheScreen();
  expect(selectFoodEntries(store.getState(), TODAY)).toMatchObject([{ status: 'analysed' }]);
});

test('the picked original is kept during the crop and deleted after it', async () => {
  const { services } = await openCapture();
  services.photoPicker.deletePickedPhotos.mockClear();
  await pressButton('Take a photo');
  expect(services.photoPicker.deletePickedPhotos).not.toHaveBeenCalled();

  await pressButton('Analyse');

  expect(services.photoPicker.deletePickedPhotos).toHaveBeenCalled();
});

test('the picked originals of an earlier process are deleted at launch', async () => {
  const { services } = await renderApp();

  expect(services.photoPicker.deletePickedPhotos).toHaveBeenCalledTimes(1);
});

test('a failed analysis offers Manual entry', async () => {
  const { services } = await openCapture();
  services.backend.setResponder('analyseMeal', () => new Response('', { status: 503 }));
  await submitPhoto();

  await pressButton('Enter it manually');

  expect(getCurrentRouteName()).toBe('ManualEntry');
});

test('declining consent closes the flow without a request', async () => {
  const { services } = await openCapture(WITHOUT_CONSENT);

  await pressButton('Not now');

  expect(getCurrentRouteName()).toBe('Home');
  expect(services.backend.requests).toEqual([]);
});

test('after consent, the request has the photo, the note and only the specified profile fields', async () => {
  const { services } = await openCapture(WITHOUT_CONSENT);
  await pressButton('Agree and continue');
  await pressButton('Choose from library');
  await enterText('Note (optional)', ' fried in butter ');

  await pressButton('Analyse');

  expect(services.backend.requests.map(request => request.body)).toEqual([
    {
      imageBase64: CROPPED_JPEG_BASE64,
      note: 'fried in butter',
      coachId: 'grace',
      goals: ['maintain'],
      allergies: [],
      locale: 'en-US',
    },
  ]);
});

test('a denied camera offers the library, manual entry and the settings', async () => {
  const { services } = await openCapture();
  services.permissions.isGranted.camera = false;

  await pressButton('Take a photo');

  expect(queryButton('Choose from library')).toBeOnTheScreen();
  expect(queryButton('Enter it manually')).toBeOnTheScreen();
  expect(queryButton('Open phone settings')).toBeOnTheScreen();
});

test('the camera is offered again after it is allowed in the settings', async () => {
  const { services } = await openCapture();
  services.permissions.isGranted.camera = false;
  await pressButton('Take a photo');

  services.permissions.isGranted.camera = true;
  act(() => services.appLifecycle.enterForeground());
  await advanceTime();

  expect(queryButton('Take a photo')).toBeOnTheScreen();
});

test('a denied photo library offers only the camera', async () => {
  const { services } = await openCapture();
  services.permissions.isGranted.photoLibrary = false;

  await pressButton('Choose from library');

  expect(screen.getAllByRole('button')).toEqual([
    queryButton('Close'),
    queryButton('Take a photo'),
  ]);
});

test('a picked file that is not an image shows the cause', async () => {
  const { services } = await openCapture();
  services.imageEditor.readSize.mockRejectedValue(new Error('Decoding failed'));

  await pressButton('Choose from library');

  expect(screen.getByRole('alert', { name: /could not open that picture/ })).toBeOnTheScreen();
});

test('the zoom button narrows the crop, and the output is 1,024 px', async () => {
  const { services } = await openCapture();
  await pressButton('Take a photo');

  await pressButton('Increase zoom');
  await pressButton('Analyse');

  expect(services.imageEditor.cropToJpeg).toHaveBeenCalledWith(
    PICKED_PHOTO_URI,
    { originX: 1000, originY: 500, width: 2000, height: 2000 },
    { width: 1024, height: 1024 },
  );
});

test('a failed photo write keeps the crop step and the note', async () => {
  const { services } = await openCapture();
  jest.spyOn(services.fileSystem, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));
  await pressButton('Take a photo');
  await enterText('Note (optional)', 'ate half');

  await pressButton('Analyse');

  expect(screen.getByText(/could not save this photo/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ate half')).toBeOnTheScreen();
});

test('a photo counts toward the viewed date only after Save', async () => {
  const { store } = await openCapture({}, YESTERDAY);
  await submitPhoto();
  expect(selectDayNutrients(store.getState(), YESTERDAY).kcal).toBe(0);

  await pressButton('Save to lunch');

  expect(selectDayNutrients(store.getState(), YESTERDAY).kcal).toBe(310);
});

test('Retry analyses a photo that failed with a 5xx', async () => {
  const { services } = await openCapture();
  services.backend.setResponder('analyseMeal', () => buildErrorResponse('model_unavailable'));
  await submitPhoto();
  services.backend.setResponder('analyseMeal', () => Response.json(buildAnalysisResponse()));

  await pressButton('Retry');

  expect(await screen.findByText('310 kcal')).toBeOnTheScreen();
});

test('a 429 from the server opens the limit sheet', async () => {
  const { services } = await openCapture();
  services.backend.setResponder('analyseMeal', () => buildErrorResponse('photo_limit_reached'));

  await submitPhoto();

  expect(await screen.findByRole('button', { name: /Get Premium/ })).toBeOnTheScreen();
});

test('a rate-limited Premium user sees when to retry and no upgrade offer', async () => {
  const { services } = await openCapture({
    slices: { entitlement: { premium: true, expiresAt: '2099-01-01T00:00:00.000Z' } },
  });
  services.backend.setResponder('analyseMeal', () => buildErrorResponse('rate_limited', 40));

  await submitPhoto();

  expect(await screen.findByText(/analyse again at 1:01\sPM/)).toBeOnTheScreen();
  expect(queryButton(/Get Premium/)).toBeNull();
});

test('Re-analyse keeps both versions and saves the one that is picked', async () => {
  const { store } = await openResult();

  await pressButton('Re-analyse');
  await pressButton('Use estimate 2');
  await pressButton('Save to lunch');

  expect(selectFoodEntries(store.getState(), TODAY)).toMatchObject([
    { status: 'saved', totals: { kcal: 130 }, analysisVersions: { length: 2 } },
  ]);
});

test('an edit is kept after switching to another estimate and back', async () => {
  await openResult();
  await doubleRicePortion();
  await pressButton('Re-analyse');
  await pressButton('Use estimate 2');

  await pressControl('radio', /Estimate 1/);

  expect(screen.getByText('440 kcal')).toBeOnTheScreen();
});

test('a failed re-analysis keeps the edited estimate', async () => {
  const { services } = await openResult();
  services.backend.setResponder('analyseMeal', () => buildErrorResponse('model_invalid_output'));
  await doubleRicePortion();

  await pressButton('Re-analyse');

  expect(await screen.findByText('Analysis failed. Your estimate is unchanged.')).toBeOnTheScreen();
  expect(screen.getByText('440 kcal')).toBeOnTheScreen();
});

test('a re-analysis counts toward the free limit', async () => {
  await openResult({ slices: { entitlement: { dailyPhotoCount: 2, countDate: TODAY } } });
  await pressButton('Re-analyse');
  await pressButton('Use estimate 2');

  await pressButton('Re-analyse');

  expect(queryButton(/Get Premium/)).toBeOnTheScreen();
});

test('a coach switch rewords the verdict without a request', async () => {
  const { services, store } = await openResult(PEANUT_ALLERGY);

  await act(async () => store.dispatch(updateProfile({ coachId: 'stay_hard' })));

  expect(screen.getByText('Stop. This has peanut in it. Pick another meal.')).toBeOnTheScreen();
  expect(services.backend.requests).toEqual([]);
});

test('Undo restores a photo that was deleted with unsaved edits', async () => {
  const { store } = await openResult();
  await doubleRicePortion();
  await pressButton('Delete photo');
  expect(getCurrentRouteName()).toBe('Home');

  await pressButton('Undo');

  expect(selectFoodEntries(store.getState(), TODAY)).toHaveLength(1);
});

test('Home shows an unreviewed photo with its allergen', async () => {
  await renderApp({ services: await createPhotoServices([buildAnalysedPhoto()], PEANUT_ALLERGY) });

  expect(queryButton(/Ready to review/)).toHaveTextContent(/White rice and 1 more · Peanut/);
});
