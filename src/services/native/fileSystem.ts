import * as nativeFs from '@dr.pogodin/react-native-fs';

import { removeDuplicates } from '../../domain/common/arrays';
import type { FileSystem } from '../fileSystem.service';

export function resolvePath(path: string): string {
  return `${nativeFs.DocumentDirectoryPath}/${path}`;
}

/** Creates the parent directories of `path` and returns its absolute path. */
export async function preparePath(path: string): Promise<string> {
  const absolutePath = resolvePath(path);
  await nativeFs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  return absolutePath;
}

export async function deleteAbsolutePath(absolutePath: string): Promise<void> {
  if (await nativeFs.exists(absolutePath)) {
    await nativeFs.unlink(absolutePath);
  }
}

export const nativeFileSystem: FileSystem = {
  hasPath: path => nativeFs.exists(resolvePath(path)),
  readText: path => nativeFs.readFile(resolvePath(path), 'utf8'),
  readBase64: (path, range) =>
    range
      ? nativeFs.read(resolvePath(path), range.length, range.offset, 'base64')
      : nativeFs.readFile(resolvePath(path), 'base64'),
  writeText: async (path, text) => nativeFs.writeFile(await preparePath(path), text, 'utf8'),
  writeBase64: async (path, base64) =>
    nativeFs.writeFile(await preparePath(path), base64, 'base64'),
  appendBase64: async (path, base64) =>
    nativeFs.appendFile(await preparePath(path), base64, 'base64'),
  movePath: async (sourcePath, destinationPath) =>
    nativeFs.moveFile(resolvePath(sourcePath), await preparePath(destinationPath)),
  deletePath: path => deleteAbsolutePath(resolvePath(path)),
  async listFiles(directory) {
    const absolutePath = resolvePath(directory);
    const items = (await nativeFs.exists(absolutePath)) ? await nativeFs.readDir(absolutePath) : [];
    return items
      .filter(item => item.isFile())
      .map(item => ({ name: item.name, sizeBytes: item.size }));
  },
  async clearCache() {
    for (const directory of removeDuplicates([
      nativeFs.CachesDirectoryPath,
      nativeFs.TemporaryDirectoryPath,
    ])) {
      const items = await nativeFs.readDir(directory);
      // The operating system keeps some protected files of its own in these directories.
      await Promise.allSettled(items.map(item => nativeFs.unlink(item.path)));
    }
  },
  getUri: path => `file://${resolvePath(path)}`,
};
