import { mkdirSync, readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import {
  getShardIndex,
  getShardPath,
  readManifest,
} from '../../functions/src/lookupBarcode/catalogFiles';
import { findCatalogProduct } from '../../functions/src/lookupBarcode/productCatalog';
import { buildBarcode, buildRecord } from '../../test/support/productFixtures';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';

import { buildCatalog, PROGRESS_INTERVAL_RECORDS } from './buildCatalog';
import { MAX_LINE_BYTES, readLines } from './readLines';
import { verifyCatalog } from './verifyCatalog';

let catalogDirectory;

beforeEach(() => {
  catalogDirectory = createTemporaryDirectory();
});

function buildLine(serialNumber, overrides = {}) {
  return `${JSON.stringify(buildRecord({ code: buildBarcode(serialNumber), ...overrides }))}\n`;
}

function importContent(content, options = {}) {
  const inputPath = join(createTemporaryDirectory(), 'export');
  writeFileSync(inputPath, content);
  return buildCatalog({ lines: readLines(inputPath), catalogDirectory, ...options });
}

async function findName(serialNumber) {
  return (await findCatalogProduct(catalogDirectory, buildBarcode(serialNumber)))?.name;
}

describe('input', () => {
  const text = buildLine(1) + buildLine(2);

  test.each([
    ['plain text', text],
    ['gzip', gzipSync(text)],
    ['a byte order mark, CRLF and blank lines', `\ufeff${text.replaceAll('\n', '\r\n\r\n')}`],
    ['no final line feed', text.trim()],
  ])('imports each record of a file with %s', async (_, content) => {
    expect(await importContent(content)).toMatchObject({ recordCount: 2, productCount: 2 });
  });

  test('keeps each record of an input that is larger than the buffers', async () => {
    const overrides = { ingredients_text: 'é'.repeat(8000) };
    const lines = Array.from({ length: 2500 }, (_, index) => buildLine(index, overrides));

    await importContent(lines.join(''));

    expect(await verifyCatalog(catalogDirectory)).toBe(2500);
  });

  test.each([
    ['invalid_json', '{"code": \n'],
    ['invalid_json', 'null\n'],
    ['invalid_encoding', Buffer.from(buildLine(1, { product_name: 'Pâté' }), 'latin1')],
    ['line_too_long', `${'x'.repeat(MAX_LINE_BYTES + 1)}\n`],
    ['missing_name', buildLine(1, { product_name: '' })],
    ['duplicate_barcode', buildLine(2, { product_name: 'Earlier record' })],
  ])('counts a line as %s and continues with the next', async (reason, line) => {
    const report = await importContent(
      Buffer.concat([line, buildLine(2)].map(part => Buffer.from(part))),
    );

    expect([...report.skipCounts]).toEqual([[reason, 1]]);
    expect(await findName(2)).toBe('Crackers');
  });

  test('imports a valid record that follows arbitrary bytes or JSON', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.oneof(fc.uint8Array(), fc.json())), async contents => {
        const lines = [...contents, buildLine(1)].map(content => Buffer.from(content));

        expect((await buildCatalog({ lines, catalogDirectory })).productCount).toBe(1);
      }),
      { seed: 5, numRuns: 40 },
    );
  });

  test('reports progress after PROGRESS_INTERVAL_RECORDS records', async () => {
    const onProgress = jest.fn();

    await importContent(buildLine(1) + '0\n'.repeat(PROGRESS_INTERVAL_RECORDS), { onProgress });

    expect(onProgress.mock.calls).toMatchObject([
      [{ recordCount: PROGRESS_INTERVAL_RECORDS, productCount: 1 }],
    ]);
  });
});

describe('countries', () => {
  const text = ['en:united-states', 'en:united-kingdom', 'en:france']
    .map((tag, index) => buildLine(index, { countries_tags: [tag] }))
    .join('');

  test.each([[['United States', 'en:united-kingdom']], [['us, UK']]])(
    'skips the records of other countries for %j',
    async countries => {
      await importContent(text, { countries });

      expect(await Promise.all([0, 1, 2].map(findName))).toEqual([
        'Crackers',
        'Crackers',
        undefined,
      ]);
    },
  );

  test('rejects a country that matches no record', async () => {
    await expect(importContent(text, { countries: ['us', 'Frnace'] })).rejects.toThrow('en:frnace');
  });
});

describe('with an existing catalog', () => {
  beforeEach(() => importContent(buildLine(1)));

  test('replaces all of its products', async () => {
    await importContent(buildLine(2));

    expect(await Promise.all([1, 2].map(findName))).toEqual([undefined, 'Crackers']);
  });

  test('deletes its shards and no other file', async () => {
    writeFileSync(join(catalogDirectory, 'notes.txt'), '');

    await importContent(buildLine(2));

    const { shardDirectoryName } = await readManifest(catalogDirectory);
    expect(readdirSync(catalogDirectory)).toEqual([
      'manifest.json',
      'notes.txt',
      shardDirectoryName,
    ]);
  });

  test.each([
    ['empty', '', {}, 'no usable product'],
    ['a CSV file', 'code,product_name\n1,Crackers\n', {}, 'Skipped 2: line is not a JSON object'],
    ['a truncated gzip file', gzipSync(buildLine(2)).subarray(0, -4), {}, 'unexpected end of file'],
    ['aborted', buildLine(2), { signal: AbortSignal.abort(new Error('Stopped')) }, 'Stopped'],
  ])('leaves it intact when the input is %s', async (_, content, options, expectedMessage) => {
    await expect(importContent(content, options)).rejects.toThrow(expectedMessage);

    expect(await findName(1)).toBe('Crackers');
    expect(await verifyCatalog(catalogDirectory)).toBe(1);
  });
});

describe('verifyCatalog', () => {
  test('rejects with the import command when there is no catalog', async () => {
    await expect(verifyCatalog(catalogDirectory)).rejects.toThrow('npm run catalog:import');
  });

  test('rejects with the path of a damaged shard', async () => {
    await importContent(buildLine(1));
    const { shardDirectoryName } = await readManifest(catalogDirectory);
    const shardPath = getShardPath(
      join(catalogDirectory, shardDirectoryName),
      getShardIndex(buildBarcode(1)),
    );
    truncateSync(shardPath, 20);

    await expect(verifyCatalog(catalogDirectory)).rejects.toThrow(shardPath);
  });

  test('rejects when a terminated import left its files', async () => {
    await importContent(buildLine(1));
    mkdirSync(join(catalogDirectory, 'shards-abc123'));

    await expect(verifyCatalog(catalogDirectory)).rejects.toThrow('shards-abc123');
  });
});
