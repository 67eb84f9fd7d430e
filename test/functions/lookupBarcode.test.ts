import { SAMPLE_RECORDS, UNKNOWN_BARCODE } from '../../dev/sampleData/sampleProducts';
import { convertUsableRecord } from '../support/productFixtures';

import { callEmulatedFunction, signInAnonymously } from './emulatorClient';

let idToken;

beforeAll(async () => {
  ({ idToken } = await signInAnonymously());
});

const requestProduct = query => callEmulatedFunction('lookupBarcode', { idToken, query });

test.each([
  ['UPC-A', '036000291452', SAMPLE_RECORDS.peanutButter],
  ['EAN-13', '0036000291452', SAMPLE_RECORDS.peanutButter],
  ['UPC-A with spaces', '0 36000 29145 2', SAMPLE_RECORDS.peanutButter],
  ['UPC-E', '04252614', SAMPLE_RECORDS.tonicWater],
  ['expanded UPC-E', '042100005264', SAMPLE_RECORDS.tonicWater],
  ['EAN-8', '20010058', SAMPLE_RECORDS.sparseLabel],
])('returns the product of the %s %s', async (_, code, record) => {
  expect(await requestProduct({ code })).toEqual({
    status: 200,
    body: { product: convertUsableRecord(record) },
  });
});

test('answers 404 when the catalog lacks the code', async () => {
  expect(await requestProduct({ code: UNKNOWN_BARCODE })).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('answers 400 when the check digit is incorrect', async () => {
  expect(await requestProduct({ code: '036000291453' })).toMatchObject({
    status: 400,
    body: { code: 'invalid_barcode', message: expect.stringContaining('check digit') },
  });
});

test('answers 400 when code is missing', async () => {
  expect(await requestProduct({})).toMatchObject({
    status: 400,
    body: { code: 'invalid_request' },
  });
});

test('answers 401 without an ID token', async () => {
  const response = await callEmulatedFunction('lookupBarcode', { query: { code: '036000291452' } });

  expect(response.status).toBe(401);
});
