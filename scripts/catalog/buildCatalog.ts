import { isUtf8 } from 'node:buffer';

import { convertRecord } from '../../src/domain/products/openFoodFacts/convertRecord';
import { isSourceObject } from '../../src/domain/products/openFoodFacts/fields';
import type { Product } from '../../src/domain/products/product';

import { CatalogWriter } from './CatalogWriter';
import { CountryFilter } from './CountryFilter';
import {
  formatSkipCounts,
  type ImportProgress,
  type ImportReport,
  type SkipReason,
} from './importReport';
import { MAX_LINE_BYTES } from './readLines';

export const PROGRESS_INTERVAL_RECORDS = 50_000;

interface BuildOptions {
  /** The lines of an Open Food Facts JSONL export. */
  lines: AsyncIterable<Buffer> | Iterable<Buffer>;
  catalogDirectory: string;
  countries?: readonly string[];
  onProgress?: (progress: ImportProgress) => void;
  signal?: AbortSignal;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns undefined for a blank line. */
function convertLine(line: Buffer, countryFilter: CountryFilter): Product | SkipReason | undefined {
  if (line.length > MAX_LINE_BYTES) {
    return 'line_too_long';
  }
  if (!isUtf8(line)) {
    return 'invalid_encoding';
  }
  const text = line.toString().trim();
  if (text === '') {
    return undefined;
  }
  const record = parseJson(text);
  if (!isSourceObject(record)) {
    return 'invalid_json';
  }
  return countryFilter.acceptsRecord(record) ? convertRecord(record) : 'other_country';
}

function assertUsableImport(progress: ImportProgress, countryFilter: CountryFilter): void {
  const unmatchedTags = countryFilter.listUnmatchedTags();
  if (unmatchedTags.length === 0 && progress.productCount > 0) {
    return;
  }
  const message =
    unmatchedTags.length > 0
      ? `No record has ${unmatchedTags.join(' or ')} in countries_tags.`
      : 'The input has no usable product. Expected UTF-8 text with one Open Food Facts JSON record on each line.';
  throw new Error([message, ...formatSkipCounts(progress)].join('\n'));
}

/** Replaces the catalog in `catalogDirectory`. When the import fails or is empty, that catalog stays. */
export async function buildCatalog({
  lines,
  catalogDirectory,
  countries = [],
  onProgress,
  signal,
}: BuildOptions): Promise<ImportReport> {
  const countryFilter = new CountryFilter(countries);
  const progress: ImportProgress = { recordCount: 0, productCount: 0, skipCounts: new Map() };
  const writer = new CatalogWriter(catalogDirectory);
  try {
    for await (const line of lines) {
      signal?.throwIfAborted();
      const result = convertLine(line, countryFilter);
      if (result === undefined) {
        continue;
      }
      if (typeof result === 'string') {
        progress.skipCounts.set(result, (progress.skipCounts.get(result) ?? 0) + 1);
      } else {
        writer.addProduct(result);
        progress.productCount += 1;
      }
      progress.recordCount += 1;
      if (progress.recordCount % PROGRESS_INTERVAL_RECORDS === 0) {
        onProgress?.({ ...progress });
      }
    }
    assertUsableImport(progress, countryFilter);
    const size = writer.commitCatalog();
    if (size.productCount < progress.productCount) {
      progress.skipCounts.set('duplicate_barcode', progress.productCount - size.productCount);
    }
    return { ...progress, ...size };
  } finally {
    writer.deleteUncommittedFiles();
  }
}
