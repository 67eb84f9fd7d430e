import { buildItem, TODAY } from '../../../dev/sampleData/builders';
import { SAMPLE_RECORDS, UNKNOWN_BARCODE } from '../../../dev/sampleData/sampleProducts';
import { openTestStore } from '../../../test/support/openTestStore';
import {
  buildBarcode,
  buildProduct,
  respondWithSampleProduct,
} from '../../../test/support/productFixtures';
import { DATA_DIRECTORY } from '../../storage/paths';
import { addCustomFood } from '../foodLibrary/foodLibraryThunks';

import { MAX_PRODUCTS_PER_FILE } from './productCache';
import { bottleSizeSaved, MAX_BOTTLE_SIZE_COUNT, selectSavedBottleMl } from './productsSlice';
import { logNewBottle, resolveBarcode } from './productThunks';

const BARCODE = SAMPLE_RECORDS.peanutButter.code;
const NEXT_MONTH = '2027-02-12T13:00:00';

async function openStore() {
  const runtime = await openTestStore();
  runtime.services.backend.setResponder('lookupBarcode', respondWithSampleProduct);
  return { ...runtime, scanBarcode: barcode => runtime.store.dispatch(resolveBarcode(barcode)) };
}

const respondWithCrackers = ({ query }) => Response.json({ product: buildProduct(query) });
const flushPromises = () => new Promise(setImmediate);

test('resolves a scanned product offline after a restart', async () => {
  const { services, scanBarcode, close } = await openStore();
  const onlineResult = await scanBarcode(BARCODE);
  await close();
  services.network.setOnline(false);

  const { store } = await openTestStore({ services });

  expect(await store.dispatch(resolveBarcode(BARCODE))).toEqual(onlineResult);
});

test('sends one request for two scans of one product', async () => {
  const { services, scanBarcode } = await openStore();

  await scanBarcode(BARCODE);
  await scanBarcode(BARCODE);
  await flushPromises();

  expect(services.backend.requests).toHaveLength(1);
});

test('refreshes a month-old product in the background for the next scan', async () => {
  const { services, scanBarcode } = await openStore();
  await scanBarcode(BARCODE);
  services.clock.setNow(NEXT_MONTH);
  services.backend.setResponder('lookupBarcode', respondWithCrackers);

  expect((await scanBarcode(BARCODE)).food.item.name).toBe('Crunchy peanut butter');
  await flushPromises();
  expect((await scanBarcode(BARCODE)).food.item.name).toBe('Crackers');
});

test('resolves a month-old product offline', async () => {
  const { services, scanBarcode } = await openStore();
  await scanBarcode(BARCODE);
  services.clock.setNow(NEXT_MONTH);
  services.network.setOnline(false);

  expect((await scanBarcode(BARCODE)).kind).toBe('food');
});

test('evicts only the oldest product when a cache file is full', async () => {
  const { services, scanBarcode } = await openStore();
  services.backend.setResponder('lookupBarcode', respondWithCrackers);
  const barcodes = Array.from({ length: (MAX_PRODUCTS_PER_FILE + 1) * 10 }, (_, index) =>
    buildBarcode(index),
  ).filter(barcode => barcode.endsWith('0'));
  for (const barcode of barcodes) {
    await scanBarcode(barcode);
  }
  services.network.setOnline(false);

  await expect(scanBarcode(barcodes[0])).rejects.toMatchObject({ code: 'offline' });
  await expect(scanBarcode(barcodes[1])).resolves.toMatchObject({ kind: 'food' });
});

test('resolves a product when the cache cannot be written', async () => {
  const { services, scanBarcode, flushWrites } = await openStore();
  await flushWrites();
  jest.spyOn(services.fileSystem, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  expect((await scanBarcode(BARCODE)).kind).toBe('food');
});

test('writes no file when the response arrives after the store has closed', async () => {
  const { services, scanBarcode, close } = await openStore();
  services.backend.setResponder('lookupBarcode', async request => {
    await close();
    await services.fileSystem.deletePath(DATA_DIRECTORY);
    return respondWithSampleProduct(request);
  });

  await scanBarcode(BARCODE);

  expect(await services.fileSystem.listFiles(DATA_DIRECTORY)).toEqual([]);
});

test("prefers the user's food to the catalog's product", async () => {
  const { store, scanBarcode } = await openStore();
  await scanBarcode(BARCODE);
  store.dispatch(addCustomFood(buildItem({ name: 'Corrected label' }), BARCODE));

  expect((await scanBarcode(BARCODE)).food.item.name).toBe('Corrected label');
});

test('resolves sweetened tonic water as a food', async () => {
  const { scanBarcode } = await openStore();

  expect(await scanBarcode('0042100005264')).toMatchObject({ kind: 'food' });
});

test('resolves a bottle that only the user identified offline, with its saved size', async () => {
  const { store, services, scanBarcode } = await openStore();
  await store.dispatch(logNewBottle({ barcode: UNKNOWN_BARCODE }, 750, TODAY));
  services.network.setOnline(false);

  expect(await scanBarcode(UNKNOWN_BARCODE)).toMatchObject({ kind: 'water', ml: 750 });
});

test('evicts only the oldest bottle size beyond MAX_BOTTLE_SIZE_COUNT', async () => {
  const { store } = await openStore();

  for (let index = 0; index <= MAX_BOTTLE_SIZE_COUNT; index += 1) {
    store.dispatch(bottleSizeSaved({ barcode: buildBarcode(index), ml: 500 }));
  }

  const sizes = [0, 1].map(index => selectSavedBottleMl(store.getState(), buildBarcode(index)));
  expect(sizes).toEqual([undefined, 500]);
});
