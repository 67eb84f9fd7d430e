// Restore and deletion each commit with one directory rename. The remaining steps are idempotent
// and run before the next load, so termination at any step leaves all of the old or the new data.
import { PHOTO_DIRECTORY } from '../domain/diary/foodEntry';
import type { FileSystem } from '../services/fileSystem.service';

import { AUTH_DIRECTORY, DATA_DIRECTORY, TEMPORARY_DIRECTORY } from './paths';

/** Holds a validated backup, with the layout of the documents directory, until it is committed. */
export const STAGED_RESTORE_DIRECTORY = `${TEMPORARY_DIRECTORY}/restore`;

const COMMITTED_RESTORE_DIRECTORY = 'committed-restore';
const COMMITTED_DELETION_DIRECTORY = 'committed-deletion';

export function commitRestore(fileSystem: FileSystem): Promise<void> {
  return fileSystem.movePath(STAGED_RESTORE_DIRECTORY, COMMITTED_RESTORE_DIRECTORY);
}

export function commitDeletion(fileSystem: FileSystem): Promise<void> {
  return fileSystem.movePath(DATA_DIRECTORY, COMMITTED_DELETION_DIRECTORY);
}

async function completeRestore(fileSystem: FileSystem): Promise<void> {
  const dataPath = `${COMMITTED_RESTORE_DIRECTORY}/${DATA_DIRECTORY}`;
  const photosPath = `${COMMITTED_RESTORE_DIRECTORY}/${PHOTO_DIRECTORY}`;
  if (await fileSystem.hasPath(dataPath)) {
    await fileSystem.deletePath(PHOTO_DIRECTORY);
    await fileSystem.deletePath(DATA_DIRECTORY);
    await fileSystem.movePath(dataPath, DATA_DIRECTORY);
  }
  if (await fileSystem.hasPath(photosPath)) {
    await fileSystem.movePath(photosPath, PHOTO_DIRECTORY);
  }
  await fileSystem.deletePath(COMMITTED_RESTORE_DIRECTORY);
}

async function completeDeletion(fileSystem: FileSystem): Promise<void> {
  await fileSystem.deletePath(PHOTO_DIRECTORY);
  await fileSystem.deletePath(AUTH_DIRECTORY);
  await fileSystem.clearCache();
  await fileSystem.deletePath(COMMITTED_DELETION_DIRECTORY);
}

/** Completes a committed restore or deletion, and removes the files of an abandoned one. */
export async function completeDataReplacement(fileSystem: FileSystem): Promise<void> {
  if (await fileSystem.hasPath(COMMITTED_DELETION_DIRECTORY)) {
    await completeDeletion(fileSystem);
  }
  if (await fileSystem.hasPath(COMMITTED_RESTORE_DIRECTORY)) {
    await completeRestore(fileSystem);
  }
  await fileSystem.deletePath(TEMPORARY_DIRECTORY);
}
