import { rmSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { buildCatalog } from '../../../scripts/catalog/buildCatalog';
import { buildBarcode, buildRecord } from '../../../test/support/productFixtures';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';

import { getShardIndex, readManifest, SHARD_COUNT } from './catalogFiles';
import { createLookupBarcodeEndpoint } from './lookupBarcode';

/** Three codes of one shard. */
const [FIRST_CODE, SECOND_CODE, ABSENT_CODE] = Array.from(
  { length: SHARD_COUNT * 10 },
  (_, index) => buildBarcode(index),
).filter(code => getShardIndex(code) === 0);

let catalogDirectory;

beforeEach(async () => {
  catalogDirectory = createTemporaryDirectory();
  const records = [
    buildRecord({ code: FIRST_CODE, product_name: `{"barcode":"${ABSENT_CODE}"` }),
    buildRecord({ code: SECOND_CODE, product_name: 'Crème brûlée' }),
  ];
  const lines = records.map(record => Buffer.from(JSON.stringify(record)));
  await buildCatalog({ lines, catalogDirectory });
});

const sendQuery = query =>
  createLookupBarcodeEndpoint({ catalogDirectory }).handleRequest({ query });

test('returns the matching product of a shard that holds several', async () => {
  expect((await sendQuery({ code: SECOND_CODE })).product.name).toBe('Crème brûlée');
});

test("rejects with not_found when the code occurs only in another product's text", async () => {
  await expect(sendQuery({ code: ABSENT_CODE })).rejects.toMatchObject({ code: 'not_found' });
});

test('rejects with catalog_unavailable when no catalog is deployed', async () => {
  catalogDirectory = createTemporaryDirectory();

  await expect(sendQuery({ code: FIRST_CODE })).rejects.toMatchObject({
    code: 'catalog_unavailable',
  });
});

test('rejects with catalog_unavailable when a shard of the manifest is absent', async () => {
  const { shardDirectoryName } = await readManifest(catalogDirectory);
  rmSync(join(catalogDirectory, shardDirectoryName), { recursive: true });

  await expect(sendQuery({ code: FIRST_CODE })).rejects.toMatchObject({
    code: 'catalog_unavailable',
  });
});

test('rejects with a client error when code is arbitrary JSON or digits', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.jsonValue(), fc.stringMatching(/^\d{8,14}$/)), async code => {
      await expect(sendQuery({ code })).rejects.toMatchObject({
        code: expect.stringMatching(/^(invalid_request|invalid_barcode|not_found)$/),
      });
    }),
    { seed: 6, numRuns: 200 },
  );
});
