import { join } from 'node:path';

import {
  getShardPath,
  listUniqueLines,
  readManifest,
  readShard,
} from '../../functions/src/lookupBarcode/catalogFiles';
import { sumBy } from '../../src/domain/common/math';

import { listUnusedDirectories } from './CatalogWriter';

const IMPORT_HINT = 'Run `npm run catalog:import -- FILE`.';

/** Resolves to the product count, or rejects when the catalog must not be deployed. */
export async function verifyCatalog(catalogDirectory: string): Promise<number> {
  const manifest = await readManifest(catalogDirectory).catch(() => {
    throw new Error(`${catalogDirectory} has no catalog in the current format. ${IMPORT_HINT}`);
  });
  const [unusedDirectory] = listUnusedDirectories(catalogDirectory, manifest);
  if (unusedDirectory !== undefined) {
    throw new Error(`${unusedDirectory} belongs to an unfinished import. Delete it.`);
  }
  const shardDirectory = join(catalogDirectory, manifest.shardDirectoryName);
  const shardEntries = [...manifest.productCounts.entries()].filter(([, count]) => count > 0);
  for (const [shardIndex, expectedCount] of shardEntries) {
    const lines = await readShard(shardDirectory, shardIndex).then(listUniqueLines, () => []);
    if (lines.length !== expectedCount) {
      const shardPath = getShardPath(shardDirectory, shardIndex);
      throw new Error(`${shardPath} is absent or damaged. ${IMPORT_HINT}`);
    }
  }
  return sumBy(manifest.productCounts, count => count);
}
