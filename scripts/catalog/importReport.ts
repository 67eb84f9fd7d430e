import type { RejectionReason } from '../../src/domain/products/openFoodFacts/convertRecord';

import type { CatalogSize } from './CatalogWriter';

const BYTES_PER_MB = 1_000_000;

export type SkipReason =
  | RejectionReason
  | 'line_too_long'
  | 'invalid_encoding'
  | 'invalid_json'
  | 'other_country'
  | 'duplicate_barcode';

const SKIP_DESCRIPTIONS: Record<SkipReason, string> = {
  line_too_long: 'line is too long',
  invalid_encoding: 'line is not UTF-8',
  invalid_json: 'line is not a JSON object',
  other_country: 'not sold in a selected country',
  invalid_barcode: 'code is not a valid EAN or UPC',
  missing_name: 'no product name',
  missing_energy: 'no plausible energy value',
  duplicate_barcode: 'replaced by a later record with the same barcode',
};

export interface ImportProgress {
  /** The number of non-blank lines read. */
  recordCount: number;
  productCount: number;
  skipCounts: Map<SkipReason, number>;
}

export type ImportReport = ImportProgress & CatalogSize;

function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function formatProgress({ recordCount, productCount }: ImportProgress): string {
  return `Records read: ${formatCount(recordCount)}. Products kept: ${formatCount(productCount)}.`;
}

export function formatSkipCounts({ skipCounts }: ImportProgress): string[] {
  return [...skipCounts].map(
    ([reason, count]) => `Skipped ${formatCount(count)}: ${SKIP_DESCRIPTIONS[reason]}`,
  );
}

export function formatReport(report: ImportReport): string {
  const size = `Catalog size: ${(report.byteCount / BYTES_PER_MB).toFixed(1)} MB.`;
  return [`${formatProgress(report)} ${size}`, ...formatSkipCounts(report)].join('\n');
}
