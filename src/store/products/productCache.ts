// Scanned products are stored outside the Redux state, so they add nothing to start-up.
// A scan reads one of ten files, which the barcode's check digit selects.
import { z } from 'zod';

import { productSchema } from '../../domain/products/product';
import type { FileFormat } from '../../storage/fileFormat';
import { DATA_DIRECTORY } from '../../storage/paths';
import type { StoreDependencies } from '../storeTypes';

export const MAX_PRODUCTS_PER_FILE = 200;

const cacheEntrySchema = z.object({ product: productSchema, fetchedAtMs: z.number() });
type CacheEntry = z.infer<typeof cacheEntrySchema>;

/** Ordered from the most recently fetched. */
const cacheFileFormat: FileFormat<CacheEntry[]> = { schema: z.array(cacheEntrySchema) };

function getCachePath(barcodeKey: string): string {
  return `${DATA_DIRECTORY}/product-cache-${barcodeKey.slice(-1)}.json`;
}

export async function readCacheEntry(
  { storage }: StoreDependencies,
  barcodeKey: string,
): Promise<CacheEntry | undefined> {
  const entries = await storage.readFile(getCachePath(barcodeKey), cacheFileFormat);
  return entries?.find(({ product }) => product.barcode === barcodeKey);
}

export async function writeCacheEntry(
  { storage, closeSignal }: StoreDependencies,
  entry: CacheEntry,
): Promise<void> {
  const path = getCachePath(entry.product.barcode);
  const entries = (await storage.readFile(path, cacheFileFormat)) ?? [];
  const otherEntries = entries.filter(({ product }) => product.barcode !== entry.product.barcode);
  if (!closeSignal.aborted) {
    const keptEntries = [entry, ...otherEntries].slice(0, MAX_PRODUCTS_PER_FILE);
    await storage.writeFile(path, cacheFileFormat, keptEntries);
  }
}
