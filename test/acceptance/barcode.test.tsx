import { act, screen } from '@testing-library/react-native';

import { TODAY, YESTERDAY } from '../../dev/sampleData/builders';
import { SAMPLE_RECORDS, UNKNOWN_BARCODE } from '../../dev/sampleData/sampleProducts';
import { RESCAN_DELAY_MS } from '../../src/hooks/barcode/useScanFilter';
import { selectDiaryDay } from '../../src/store/diary/diarySelectors';
import { buildErrorResponse } from '../support/FakeBackend';
import { respondWithSampleProduct } from '../support/productFixtures';
import {
  advanceTime,
  enterText,
  getCurrentRouteName,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

const FRAME_INTERVAL_MS = 100;
const FOOD_CODE = SAMPLE_RECORDS.peanutButter.code;
const DRINK_CODE = SAMPLE_RECORDS.tonicWater.code;
const BOTTLE_CODE = SAMPLE_RECORDS.waterMultipack.code;

async function openScanner({ date = TODAY, profile, isGranted = true, hasCamera = true } = {}) {
  const { services, store } = await renderApp({ profile });
  services.backend.setResponder('lookupBarcode', respondWithSampleProduct);
  services.permissions.isGranted.camera = isGranted;
  services.barcodeScanner.hasCamera = hasCamera;
  await navigateTo('BarcodeScanner', { date });
  const getDay = () => selectDiaryDay(store.getState(), date);
  return {
    services,
    listFoods: () => getDay().foods,
    listWaterMl: () => getDay().water.map(entry => entry.ml),
    async scanCode(code) {
      act(() => services.barcodeScanner.scanCode(code));
      await advanceTime(FRAME_INTERVAL_MS);
    },
  };
}

async function returnToScanner() {
  await pressButton('Scan another');
  await advanceTime(RESCAN_DELAY_MS);
}

async function typeCode(text) {
  await pressButton('Type the barcode');
  await enterText('Barcode', text);
  await pressButton('Look up');
}

async function saveAmount(text) {
  await enterText('Amount', text);
  await pressButton('Save');
}

test('check 8: scanning an unknown code opens Manual entry with the barcode prefilled', async () => {
  const { scanCode } = await openScanner();

  await scanCode(UNKNOWN_BARCODE);

  expect(screen.getByRole('heading', { name: 'Manual entry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(UNKNOWN_BARCODE);
});

describe('a product', () => {
  test('is logged with the typed quantity on the viewed date', async () => {
    const { scanCode, listFoods } = await openScanner({ date: YESTERDAY });

    await scanCode('036000291452');
    await enterText('Amount', '2');
    await pressButton('Add to lunch');

    expect(listFoods()).toMatchObject([
      { source: 'barcode', barcode: '0036000291452', confidence: 1, totals: { kcal: 384 } },
    ]);
  });

  test('cannot be logged until a warning about its traces is acknowledged', async () => {
    const { scanCode } = await openScanner({ profile: { allergies: ['sesame'] } });
    await scanCode(FOOD_CODE);
    expect(screen.getByRole('alert')).toHaveTextContent(/May contain sesame/);
    expect(screen.getByRole('button', { name: 'Add to lunch' })).toBeDisabled();

    await pressButton('I understand');

    expect(screen.getByRole('button', { name: 'Add to lunch' })).toBeEnabled();
  });

  test.each([
    ['metric', '1 container, 330 ml'],
    ['imperial', '1 container, 11.2 fl oz'],
  ])('that is a drink shows its volume in %s units', async (units, expectedText) => {
    const { scanCode } = await openScanner({ profile: { units } });

    await scanCode(DRINK_CODE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('that is a drink keeps its amount when the unit changes to ml', async () => {
    const { scanCode } = await openScanner();
    await scanCode(DRINK_CODE);

    await pressControl('radio', 'ml');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('330');
  });

  test('keeps its traces when the user corrects its calories', async () => {
    const { scanCode, listFoods } = await openScanner();
    await scanCode(FOOD_CODE);

    await pressButton(/Does not match your packet/);
    await enterText('Calories', '200');
    await pressButton('Add to lunch');

    expect(listFoods()[0].items[0].allergens).toContainEqual({
      id: 'sesame',
      level: 'may_contain',
    });
  });

  test('links to its page on Open Food Facts', async () => {
    const { scanCode, services } = await openScanner();
    await scanCode(FOOD_CODE);

    await pressControl('link', /Open Food Facts/);

    expect(services.sharing.openUrl).toHaveBeenCalledWith(
      `https://world.openfoodfacts.org/product/${FOOD_CODE}`,
    );
  });

  test('that was entered manually as UPC-A then scans offline as EAN-13', async () => {
    const { scanCode, services } = await openScanner();
    await scanCode('012345678905');
    await enterText('Name', 'Market flapjack');
    await enterText('Calories', '320');
    await pressButton('Add to lunch');
    act(() => services.network.setOnline(false));
    await navigateTo('BarcodeScanner', { date: TODAY });

    await scanCode('0012345678905');

    expect(screen.getByRole('heading', { name: 'Market flapjack' })).toBeOnTheScreen();
  });
});

describe('water', () => {
  test('logs one entry of 500 ml when a bottle of a multipack is in view for 3 s', async () => {
    const { scanCode, listWaterMl } = await openScanner();

    for (let elapsedMs = 0; elapsedMs <= 3000; elapsedMs += FRAME_INTERVAL_MS) {
      await scanCode(BOTTLE_CODE);
    }

    expect(listWaterMl()).toEqual([500]);
  });

  test('is not logged again when the bottle is still in view after Scan another', async () => {
    const { scanCode, listWaterMl } = await openScanner();
    await scanCode(BOTTLE_CODE);

    await pressButton('Scan another');
    await scanCode(BOTTLE_CODE);

    expect(listWaterMl()).toEqual([500]);
  });

  test.each(['Undo', 'Not plain water?'])('is removed by "%s"', async buttonName => {
    const { scanCode, listWaterMl } = await openScanner();
    await scanCode(BOTTLE_CODE);

    await pressButton(buttonName);

    expect(listWaterMl()).toEqual([]);
  });

  test('applies Change amount to the one entry', async () => {
    const { scanCode, listWaterMl } = await openScanner();
    await scanCode(BOTTLE_CODE);

    await pressButton('Change amount');
    await saveAmount('300');
    await returnToScanner();
    await scanCode(BOTTLE_CODE);

    expect(listWaterMl()).toEqual([300, 500]);
  });

  test('applies a changed amount to later scans after Always log', async () => {
    const { scanCode, listWaterMl } = await openScanner();
    await scanCode(BOTTLE_CODE);
    await pressButton('Change amount');
    await saveAmount('300');

    await pressButton(/^Always log 300/);
    await returnToScanner();
    await scanCode(BOTTLE_CODE);

    expect(listWaterMl()).toEqual([300, 300]);
  });

  test.each([
    ['over 2 l', SAMPLE_RECORDS.waterJug.code],
    ['of unknown volume', SAMPLE_RECORDS.waterOfUnknownSize.code],
  ])('asks once for the amount of a container %s', async (_, code) => {
    const { scanCode, listWaterMl } = await openScanner();

    await scanCode(code);
    await saveAmount('400');
    await returnToScanner();
    await scanCode(code);

    expect(listWaterMl()).toEqual([400, 400]);
  });

  test('is logged for an unknown code that the user identifies as water', async () => {
    const { scanCode, listWaterMl } = await openScanner();
    await scanCode(UNKNOWN_BARCODE);

    await pressButton('This is plain water');
    await saveAmount('750');

    expect(listWaterMl()).toEqual([750]);
  });

  test.each(['Cancel', 'Close'])('is not logged when the response follows %s', async buttonName => {
    const { scanCode, services, listWaterMl } = await openScanner();
    services.backend.setResponder('lookupBarcode', async request => {
      await new Promise(resolve => setTimeout(resolve, 5000));
      return respondWithSampleProduct(request);
    });
    await scanCode(BOTTLE_CODE);

    await pressButton(buttonName);
    await advanceTime(5000);

    expect(listWaterMl()).toEqual([]);
  });
});

describe('a failed lookup', () => {
  test('shows Needs connection until the device reconnects, then opens the product', async () => {
    const { scanCode, services } = await openScanner();
    act(() => services.network.setOnline(false));
    await scanCode(FOOD_CODE);
    expect(screen.getByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();

    act(() => services.network.setOnline(true));
    await advanceTime();

    expect(getCurrentRouteName()).toBe('ScannedProduct');
  });

  test('opens Manual entry without stating that the product was not found', async () => {
    const { scanCode, services } = await openScanner();
    act(() => services.network.setOnline(false));
    await scanCode(FOOD_CODE);

    await pressButton('Manual entry');

    expect(screen.getByText('Add this product yourself')).toBeOnTheScreen();
  });

  test('opens the product on Retry after a server error', async () => {
    const { scanCode, services } = await openScanner();
    services.backend.setResponder('lookupBarcode', () => buildErrorResponse('catalog_unavailable'));
    await scanCode(FOOD_CODE);
    services.backend.setResponder('lookupBarcode', respondWithSampleProduct);

    await pressButton('Retry');

    expect(getCurrentRouteName()).toBe('ScannedProduct');
  });
});

describe('the scanner', () => {
  test('ignores a misread code and accepts the next frame', async () => {
    const { scanCode, services } = await openScanner();

    await scanCode('0036000291453');
    await scanCode(FOOD_CODE);

    expect(services.backend.requests).toMatchObject([{ query: { code: FOOD_CODE } }]);
  });

  test('turns the torch on', async () => {
    const { services } = await openScanner();

    await pressButton('Turn the torch on');

    expect(services.barcodeScanner.isTorchOn).toBe(true);
  });

  test('accepts a typed code with spaces and hyphens when there is no camera', async () => {
    await openScanner({ hasCamera: false });
    expect(screen.getByRole('heading', { name: 'No camera available' })).toBeOnTheScreen();

    await typeCode('0 36000-29145 2');

    expect(screen.getByRole('heading', { name: 'Crunchy peanut butter' })).toBeOnTheScreen();
  });

  test('shows an error beside a typed code with a wrong digit', async () => {
    await openScanner();

    await typeCode('036000291453');

    expect(screen.getByText(/One of these digits is not right/)).toBeOnTheScreen();
  });

  test('scans after the user grants a denied permission in the settings', async () => {
    const { scanCode, services } = await openScanner({ isGranted: false });
    await pressButton('Open phone settings');
    expect(services.permissions.openSettingsCount).toBe(1);

    services.permissions.isGranted.camera = true;
    act(() => services.appLifecycle.enterForeground());
    await advanceTime();
    await scanCode(FOOD_CODE);

    expect(getCurrentRouteName()).toBe('ScannedProduct');
  });

  test.each([
    ['Meal photo from library', 'PhotoCapture'],
    ['Manual entry', 'ManualEntry'],
  ])('offers "%s" when the permission is denied', async (buttonName, expectedRouteName) => {
    await openScanner({ isGranted: false });

    await pressButton(buttonName);

    expect(getCurrentRouteName()).toBe(expectedRouteName);
  });
});
