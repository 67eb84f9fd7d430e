// A POSIX ustar archive, written and read one entry at a time. Entry content stays base64, the
// encoding of the native file API, so photos are never decoded in JavaScript.
import { Buffer } from 'buffer';

import { byteLength as getDecodedSize } from 'base64-js';

import { sumBy } from '../../domain/common/math';
import type { ByteRange, FileSystem } from '../../services/fileSystem.service';

export const BLOCK_BYTES = 512;

const NAME_FIELD = { offset: 0, length: 100 };
const MODE_FIELD = { offset: 100, length: 8 };
const SIZE_FIELD = { offset: 124, length: 12 };
const CHECKSUM_FIELD = { offset: 148, length: 8 };
const MAGIC_OFFSET = 257;
const MAGIC = 'ustar\u000000';
const FILE_MODE = 0o644;
const OCTAL_RADIX = 8;

export interface TarEntry {
  name: string;
  content: ByteRange;
  nextOffset: number;
}

function writeOctalField(header: Buffer, { offset, length }: ByteRange, value: number): void {
  header.write(`${value.toString(OCTAL_RADIX).padStart(length - 1, '0')}\0`, offset);
}

function readTextField(header: Buffer, { offset, length }: ByteRange): string {
  return header.toString('utf8', offset, offset + length).split('\0')[0] ?? '';
}

/** The sum of the header's bytes, with the checksum field read as spaces. */
function calculateHeaderChecksum(header: Buffer): number {
  const { offset, length } = CHECKSUM_FIELD;
  return sumBy([...Buffer.from(header).fill(' ', offset, offset + length)], byte => byte);
}

function calculatePaddedSize(sizeBytes: number): number {
  return Math.ceil(sizeBytes / BLOCK_BYTES) * BLOCK_BYTES;
}

function buildHeader(name: string, sizeBytes: number): Buffer {
  if (Buffer.byteLength(name) > NAME_FIELD.length) {
    throw new RangeError(`name must be at most ${NAME_FIELD.length} bytes, received "${name}"`);
  }
  const header = Buffer.alloc(BLOCK_BYTES);
  header.write(name, NAME_FIELD.offset);
  header.write(MAGIC, MAGIC_OFFSET);
  writeOctalField(header, MODE_FIELD, FILE_MODE);
  writeOctalField(header, SIZE_FIELD, sizeBytes);
  writeOctalField(header, CHECKSUM_FIELD, calculateHeaderChecksum(header));
  return header;
}

/** Appends one file to the archive and returns the number of bytes appended. */
export async function appendTarEntry(
  fileSystem: FileSystem,
  archivePath: string,
  name: string,
  base64: string,
): Promise<number> {
  const sizeBytes = getDecodedSize(base64);
  const padding = Buffer.alloc(calculatePaddedSize(sizeBytes) - sizeBytes);
  await fileSystem.appendBase64(archivePath, buildHeader(name, sizeBytes).toString('base64'));
  await fileSystem.appendBase64(archivePath, base64);
  await fileSystem.appendBase64(archivePath, padding.toString('base64'));
  return BLOCK_BYTES + sizeBytes + padding.length;
}

/** Appends the two zero blocks that end an archive. */
export function finishTarArchive(fileSystem: FileSystem, archivePath: string): Promise<void> {
  return fileSystem.appendBase64(archivePath, Buffer.alloc(2 * BLOCK_BYTES).toString('base64'));
}

/** Returns the entry whose header is at `offset`, or undefined when it is invalid or truncated. */
export async function readTarEntry(
  fileSystem: FileSystem,
  archive: { path: string; sizeBytes: number },
  offset: number,
): Promise<TarEntry | undefined> {
  const contentOffset = offset + BLOCK_BYTES;
  if (contentOffset > archive.sizeBytes) {
    return undefined;
  }
  const header = Buffer.from(
    await fileSystem.readBase64(archive.path, { offset, length: BLOCK_BYTES }),
    'base64',
  );
  const checksum = parseInt(readTextField(header, CHECKSUM_FIELD), OCTAL_RADIX);
  const length = parseInt(readTextField(header, SIZE_FIELD), OCTAL_RADIX);
  const isValid =
    checksum === calculateHeaderChecksum(header) &&
    length > 0 &&
    contentOffset + length <= archive.sizeBytes;
  if (!isValid) {
    return undefined;
  }
  return {
    name: readTextField(header, NAME_FIELD),
    content: { offset: contentOffset, length },
    nextOffset: contentOffset + calculatePaddedSize(length),
  };
}
