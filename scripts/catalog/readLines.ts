import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const CHUNK_BYTES = 256 * 1024;
const LINE_FEED = 0x0a;

/** Bounds memory use for a file that has no line feeds. */
export const MAX_LINE_BYTES = 8 * 1024 * 1024;

async function openContent(path: string): Promise<Readable> {
  const signature = await buffer(createReadStream(path, { end: GZIP_SIGNATURE.length - 1 }));
  const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  // On an error, pipeline destroys the returned stream, which rejects its iteration.
  return signature.equals(GZIP_SIGNATURE)
    ? pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
    : file;
}

/** Yields each line of a plain or gzip file. A line is truncated soon after MAX_LINE_BYTES. */
export async function* readLines(path: string): AsyncGenerator<Buffer> {
  let partialLine = Buffer.alloc(0);
  for await (const chunk of (await openContent(path)) as AsyncIterable<Buffer>) {
    let startIndex = 0;
    let endIndex = chunk.indexOf(LINE_FEED);
    while (endIndex !== -1) {
      yield Buffer.concat([partialLine, chunk.subarray(startIndex, endIndex)]);
      partialLine = Buffer.alloc(0);
      startIndex = endIndex + 1;
      endIndex = chunk.indexOf(LINE_FEED, startIndex);
    }
    if (partialLine.length <= MAX_LINE_BYTES) {
      partialLine = Buffer.concat([partialLine, chunk.subarray(startIndex)]);
    }
  }
  yield partialLine;
}
