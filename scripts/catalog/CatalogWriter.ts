import {
  appendFileSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';

import {
  FORMAT_VERSION,
  getShardIndex,
  getShardPath,
  listUniqueLines,
  MANIFEST_FILE_NAME,
  serializeProduct,
  SHARD_COUNT,
  SHARD_DIRECTORY_PATTERN,
  SHARD_DIRECTORY_PREFIX,
  type Manifest,
} from '../../functions/src/lookupBarcode/catalogFiles';
import { sumBy } from '../../src/domain/common/math';
import type { Product } from '../../src/domain/products/product';

/** The buffered lines are appended to their files when they total this many characters. */
const MAX_BUFFERED_LENGTH = 16 * 1024 * 1024;

export interface CatalogSize {
  productCount: number;
  byteCount: number;
}

/** Lists the paths of the shard directories that earlier or interrupted imports left. */
export function listUnusedDirectories(catalogDirectory: string, manifest: Manifest): string[] {
  return readdirSync(catalogDirectory)
    .filter(name => SHARD_DIRECTORY_PATTERN.test(name) && name !== manifest.shardDirectoryName)
    .map(name => join(catalogDirectory, name));
}

/** Writes a new catalog beside the current one, which stays in effect until commitCatalog. */
export class CatalogWriter {
  private readonly shardDirectory: string;
  /** Has a key for each shard that has received a product. */
  private readonly linesByShardIndex = new Map<number, string[]>();
  private bufferedLength = 0;
  private isCommitted = false;

  constructor(private readonly catalogDirectory: string) {
    mkdirSync(catalogDirectory, { recursive: true });
    this.shardDirectory = mkdtempSync(join(catalogDirectory, SHARD_DIRECTORY_PREFIX));
  }

  addProduct(product: Product): void {
    const shardIndex = getShardIndex(product.barcode);
    const line = serializeProduct(product);
    const lines = this.linesByShardIndex.get(shardIndex) ?? [];
    lines.push(line);
    this.linesByShardIndex.set(shardIndex, lines);
    this.bufferedLength += line.length;
    if (this.bufferedLength >= MAX_BUFFERED_LENGTH) {
      this.flushLines();
    }
  }

  /** Compresses the shards, then replaces the manifest in one atomic step. */
  commitCatalog(): CatalogSize {
    this.flushLines();
    const sizes = Array.from({ length: SHARD_COUNT }, (_, index) => this.compressShard(index));
    const manifest: Manifest = {
      formatVersion: FORMAT_VERSION,
      shardDirectoryName: basename(this.shardDirectory),
      productCounts: sizes.map(size => size.productCount),
    };
    const stagedManifestPath = join(this.shardDirectory, MANIFEST_FILE_NAME);
    writeFileSync(stagedManifestPath, JSON.stringify(manifest));
    renameSync(stagedManifestPath, join(this.catalogDirectory, MANIFEST_FILE_NAME));
    this.isCommitted = true;
    for (const directory of listUnusedDirectories(this.catalogDirectory, manifest)) {
      rmSync(directory, { recursive: true });
    }
    return {
      productCount: sumBy(sizes, size => size.productCount),
      byteCount: sumBy(sizes, size => size.byteCount),
    };
  }

  deleteUncommittedFiles(): void {
    if (!this.isCommitted) {
      rmSync(this.shardDirectory, { recursive: true, force: true });
    }
  }

  private getStagingPath(shardIndex: number): string {
    return join(this.shardDirectory, `${shardIndex}.jsonl`);
  }

  private flushLines(): void {
    for (const [shardIndex, lines] of this.linesByShardIndex) {
      appendFileSync(this.getStagingPath(shardIndex), lines.splice(0).join(''));
    }
    this.bufferedLength = 0;
  }

  private compressShard(shardIndex: number): CatalogSize {
    if (!this.linesByShardIndex.has(shardIndex)) {
      return { productCount: 0, byteCount: 0 };
    }
    const lines = listUniqueLines(readFileSync(this.getStagingPath(shardIndex)));
    const content = gzipSync(lines.join(''));
    writeFileSync(getShardPath(this.shardDirectory, shardIndex), content);
    rmSync(this.getStagingPath(shardIndex));
    return { productCount: lines.length, byteCount: content.length };
  }
}
