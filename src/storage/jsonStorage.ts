import type { Clock } from '../services/clock.service';
import type { FileSystem } from '../services/fileSystem.service';

import { decodeFile, encodeFile, NewerSchemaError, type FileFormat } from './fileFormat';

const TEMPORARY_SUFFIX = '.tmp';
const PREVIOUS_SUFFIX = '.previous';

export interface JsonStorage {
  /**
   * Resolves to the data at `path`, else to its previous copy, else to undefined.
   * Rejects with NewerSchemaError or with the file system's error, and then modifies nothing.
   */
  readFile: <Data>(path: string, format: FileFormat<Data>) => Promise<Data | undefined>;
  /** Replaces the file so that termination at any step leaves the old or the new data readable. */
  writeFile: <Data>(path: string, format: FileFormat<Data>, data: Data) => Promise<void>;
}

interface JsonStorageOptions {
  fileSystem: FileSystem;
  clock: Clock;
  /** Called after a file that failed validation has been renamed. */
  onCorruptFile: (path: string) => void;
}

export function createJsonStorage({
  fileSystem,
  clock,
  onCorruptFile,
}: JsonStorageOptions): JsonStorage {
  const lastOperationByPath = new Map<string, Promise<unknown>>();

  function enqueueOperation<Result>(
    path: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = (lastOperationByPath.get(path) ?? Promise.resolve()).then(operation, operation);
    // The queue keeps neither the result nor the error: both belong to the caller.
    lastOperationByPath.set(
      path,
      Promise.allSettled([result]).then(() => undefined),
    );
    return result;
  }

  async function readCopy<Data>(path: string, format: FileFormat<Data>): Promise<Data | undefined> {
    if (!(await fileSystem.hasPath(path))) {
      return undefined;
    }
    const text = await fileSystem.readText(path);
    try {
      return decodeFile(format, text);
    } catch (error) {
      if (error instanceof NewerSchemaError) {
        throw error;
      }
      await fileSystem.movePath(path, `${path}.corrupt-${clock.getNow().getTime()}`);
      onCorruptFile(path);
      return undefined;
    }
  }

  async function replaceFile(path: string, text: string): Promise<void> {
    await fileSystem.deletePath(path + TEMPORARY_SUFFIX);
    await fileSystem.writeText(path + TEMPORARY_SUFFIX, text);
    if (await fileSystem.hasPath(path)) {
      await fileSystem.deletePath(path + PREVIOUS_SUFFIX);
      await fileSystem.movePath(path, path + PREVIOUS_SUFFIX);
    }
    await fileSystem.movePath(path + TEMPORARY_SUFFIX, path);
  }

  return {
    readFile: (path, format) =>
      enqueueOperation(
        path,
        async () => (await readCopy(path, format)) ?? readCopy(path + PREVIOUS_SUFFIX, format),
      ),
    writeFile: (path, format, data) =>
      enqueueOperation(path, () => replaceFile(path, encodeFile(format, data))),
  };
}
