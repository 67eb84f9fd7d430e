import { join } from 'node:path';

import type { Product } from '../../../src/domain/products/product';

import { findShardProduct, getShardIndex, readManifest, readShard } from './catalogFiles';

/**
 * Reads one shard and retains nothing, so memory use does not grow with the number of lookups.
 * Rejects when the catalog is absent or damaged.
 */
export async function findCatalogProduct(
  catalogDirectory: string,
  barcodeKey: string,
): Promise<Product | undefined> {
  const { shardDirectoryName, productCounts } = await readManifest(catalogDirectory);
  const shardIndex = getShardIndex(barcodeKey);
  if (productCounts[shardIndex] === 0) {
    return undefined;
  }
  const shard = await readShard(join(catalogDirectory, shardDirectoryName), shardIndex);
  return findShardProduct(shard, barcodeKey);
}
