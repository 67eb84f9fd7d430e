import { Buffer } from 'buffer';

import { bstr as calculateCrc32 } from 'crc-32';
import { z } from 'zod';

import { timestampSchema } from '../../domain/common/dates';
import type { FileSystem } from '../../services/fileSystem.service';
import { decodeFile, encodeFile, NewerSchemaError, type FileFormat } from '../fileFormat';

import { BackupError } from './BackupError';
import {
  appendTarEntry,
  BLOCK_BYTES,
  finishTarArchive,
  readTarEntry,
  type TarEntry,
} from './tarArchive';

/** react-native-fs takes a 32-bit signed read offset on Android. */
const MAX_BACKUP_BYTES = 2 ** 31 - 1;
/** One entry is held in memory at a time. */
const MAX_ENTRY_BYTES = 64 * 2 ** 20;
/** The checksum entry and the end-of-archive blocks. */
const TRAILER_BYTES = 4 * BLOCK_BYTES;

const MANIFEST_NAME = 'good-portion.json';
const CHECKSUM_NAME = 'checksum.json';

const manifestFormat = { schema: z.object({ createdAt: timestampSchema }) };
const checksumFormat = { schema: z.int() };

type BackupManifest = z.infer<typeof manifestFormat.schema>;
export type FileCallback = (path: string, base64: string) => Promise<void>;

export function assertBackupSize(sizeBytes: number, maxBytes = MAX_BACKUP_BYTES): void {
  if (sizeBytes > maxBytes) {
    throw new BackupError(
      'oversized',
      `sizeBytes must be at most ${maxBytes}, received ${sizeBytes}`,
    );
  }
}

export function encodeBackupFile<Data>(format: FileFormat<Data>, data: Data): string {
  return Buffer.from(encodeFile(format, data)).toString('base64');
}

/** Throws BackupError `newer` or `damaged`. */
export function decodeBackupFile<Data>(format: FileFormat<Data>, base64: string): Data {
  try {
    return decodeFile(format, Buffer.from(base64, 'base64').toString());
  } catch (error) {
    throw new BackupError(error instanceof NewerSchemaError ? 'newer' : 'damaged', String(error));
  }
}

/** Writes the manifest, the files that `addFiles` passes to its callback, and their checksum. */
export async function writeBackupArchive(
  fileSystem: FileSystem,
  archivePath: string,
  manifest: BackupManifest,
  addFiles: (addFile: FileCallback) => Promise<void>,
): Promise<void> {
  let checksum = 0;
  let sizeBytes = await appendTarEntry(
    fileSystem,
    archivePath,
    MANIFEST_NAME,
    encodeBackupFile(manifestFormat, manifest),
  );
  await addFiles(async (path, base64) => {
    checksum = calculateCrc32(path + base64, checksum);
    sizeBytes += await appendTarEntry(fileSystem, archivePath, path, base64);
    assertBackupSize(sizeBytes + TRAILER_BYTES);
  });
  await appendTarEntry(
    fileSystem,
    archivePath,
    CHECKSUM_NAME,
    encodeBackupFile(checksumFormat, checksum),
  );
  await finishTarArchive(fileSystem, archivePath);
}

/**
 * Passes each file of the archive to `onFile`, then verifies the checksum. Paths are not validated.
 * Throws BackupError, possibly after some files have been passed.
 */
export async function readBackupArchive(
  fileSystem: FileSystem,
  archive: { path: string; sizeBytes: number },
  onFile: FileCallback,
): Promise<BackupManifest> {
  function readContent({ content }: TarEntry): Promise<string> {
    assertBackupSize(content.length, MAX_ENTRY_BYTES);
    return fileSystem.readBase64(archive.path, content);
  }

  assertBackupSize(archive.sizeBytes);
  const manifestEntry = await readTarEntry(fileSystem, archive, 0);
  if (manifestEntry?.name !== MANIFEST_NAME) {
    throw new BackupError('foreign', `The first archive entry must be ${MANIFEST_NAME}`);
  }
  const manifest = decodeBackupFile(manifestFormat, await readContent(manifestEntry));

  let checksum = 0;
  let entry = await readTarEntry(fileSystem, archive, manifestEntry.nextOffset);
  while (entry && entry.name !== CHECKSUM_NAME) {
    const base64 = await readContent(entry);
    checksum = calculateCrc32(entry.name + base64, checksum);
    await onFile(entry.name, base64);
    entry = await readTarEntry(fileSystem, archive, entry.nextOffset);
  }
  if (!entry || decodeBackupFile(checksumFormat, await readContent(entry)) !== checksum) {
    throw new BackupError('damaged', `${CHECKSUM_NAME} is missing or differs from ${checksum}`);
  }
  return manifest;
}
