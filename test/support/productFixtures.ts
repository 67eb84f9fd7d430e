import { SAMPLE_RECORDS } from '../../dev/sampleData/sampleProducts';
import { calculateCheckDigit } from '../../src/domain/barcode/barcode';
import { convertRecord } from '../../src/domain/products/openFoodFacts/convertRecord';

import { buildErrorResponse, type RecordedRequest } from './FakeBackend';

/** Returns a distinct valid EAN-13 for each `serialNumber`. */
export function buildBarcode(serialNumber: number) {
  const payload = `29${String(serialNumber).padStart(10, '0')}`;
  return payload + calculateCheckDigit(payload);
}

/** Returns a minimal usable record of the Open Food Facts export. */
export function buildRecord(overrides: object = {}) {
  return {
    code: buildBarcode(1),
    product_name: 'Crackers',
    nutriments: { 'energy-kcal_100g': 400 },
    ...overrides,
  };
}

export function convertUsableRecord(record: Record<string, unknown>) {
  const product = convertRecord(record);
  if (typeof product === 'string') {
    throw new Error(`record ${record.code} was rejected with ${product}`);
  }
  return product;
}

export function buildProduct(recordOverrides?: object) {
  return convertUsableRecord(buildRecord(recordOverrides));
}

/** A FakeBackend responder for lookupBarcode. */
export function respondWithSampleProduct({ query }: RecordedRequest) {
  const product = Object.values(SAMPLE_RECORDS)
    .map(convertUsableRecord)
    .find(({ barcode }) => barcode === query.code);
  return product ? Response.json({ product }) : buildErrorResponse('not_found');
}
