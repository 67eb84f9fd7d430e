import { Buffer } from 'buffer';

// Marker codes of ITU-T T.81, table B.1.
const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** APP1 (EXIF and XMP), APP13 (IPTC) and COM. */
const METADATA_MARKERS = [0xffe1, 0xffed, 0xfffe];
const MARKER_BYTE_COUNT = 2;

/**
 * Returns the JPEG without its metadata segments. The iOS encoder writes an EXIF segment even for
 * an image that it creates from pixels. Throws RangeError when `jpegBase64` is not a JPEG.
 */
export function removeJpegMetadata(jpegBase64: string): string {
  const bytes = Buffer.from(jpegBase64, 'base64');
  if (bytes.readUInt16BE(0) !== START_OF_IMAGE) {
    throw new RangeError(
      `jpegBase64 must start with ffd8, received ${bytes.toString('hex', 0, 2)}`,
    );
  }
  const segments = [bytes.subarray(0, MARKER_BYTE_COUNT)];
  let offset = MARKER_BYTE_COUNT;
  while (bytes.readUInt16BE(offset) !== START_OF_SCAN) {
    const endOffset = offset + MARKER_BYTE_COUNT + bytes.readUInt16BE(offset + MARKER_BYTE_COUNT);
    if (!METADATA_MARKERS.includes(bytes.readUInt16BE(offset))) {
      segments.push(bytes.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  return Buffer.concat([...segments, bytes.subarray(offset)]).toString('base64');
}
