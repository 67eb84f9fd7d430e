// The catalog's file format, shared by the import, the predeploy check and the lookup.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { z } from 'zod';

import { productSchema, type Product } from '../../../src/domain/products/product';

export const FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';
export const SHARD_DIRECTORY_PREFIX = 'shards-';
export const SHARD_DIRECTORY_PATTERN = new RegExp(`^${SHARD_DIRECTORY_PREFIX}[A-Za-z0-9]{6}$`);
/** A prime, so that the consecutive codes of one manufacturer spread evenly over the shards. */
export const SHARD_COUNT = 4093;

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  /** Each import writes a new directory, so replacing the manifest replaces the whole catalog. */
  shardDirectoryName: z.string().regex(SHARD_DIRECTORY_PATTERN),
  /** By shard index. A shard without products has no file. */
  productCounts: z.array(z.number()).length(SHARD_COUNT),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getShardIndex(barcodeKey: string): number {
  return Number(barcodeKey) % SHARD_COUNT;
}

export function getShardPath(shardDirectory: string, shardIndex: number): string {
  return join(shardDirectory, `${shardIndex}.jsonl.gz`);
}

export async function readManifest(catalogDirectory: string): Promise<Manifest> {
  const text = await readFile(join(catalogDirectory, MANIFEST_FILE_NAME), 'utf8');
  return manifestSchema.parse(JSON.parse(text));
}

export async function readShard(shardDirectory: string, shardIndex: number): Promise<Buffer> {
  return gunzipSync(await readFile(getShardPath(shardDirectory, shardIndex)));
}

/** Returns one line of a shard. `barcode` comes first, so a line is identified without parsing it. */
export function serializeProduct({ barcode, ...fields }: Product): string {
  return `${JSON.stringify({ barcode, ...fields })}\n`;
}

/** Returns the lines of `shard`, each with its line feed. Of lines with one barcode, the last is kept. */
export function listUniqueLines(shard: Buffer): string[] {
  const lines = shard.toString().match(/[^\n]*\n/g) ?? [];
  return [...new Map(lines.map(line => [line.slice(0, line.indexOf(',')), line])).values()];
}

export function findShardProduct(shard: Buffer, barcodeKey: string): Product | undefined {
  // JSON escapes quotation marks inside strings, so this text occurs only at the start of a line.
  const startIndex = shard.indexOf(`{"barcode":"${barcodeKey}"`);
  if (startIndex === -1) {
    return undefined;
  }
  const line = shard.toString('utf8', startIndex, shard.indexOf('\n', startIndex));
  return productSchema.parse(JSON.parse(line));
}
