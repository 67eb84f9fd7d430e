import { MAX_IMAGE_BYTES } from '../../../src/domain/api/analyseMeal';
import { ApiError } from '../http/ApiError';

/** The first bytes of each accepted format, in hexadecimal. */
const IMAGE_SIGNATURES = [
  { mediaType: 'image/jpeg', pattern: /^ffd8ff/ },
  { mediaType: 'image/png', pattern: /^89504e470d0a1a0a/ },
  { mediaType: 'image/webp', pattern: /^52494646.{8}57454250/ },
];
const SIGNATURE_BYTE_COUNT = 12;
const DATA_URL_PREFIX = /^data:[\w/+.-]*;base64,/;
const NON_BASE64_CHARACTER = /[^\w+/=\s-]/;

/** Validates `imageBase64`, which can have a data URL prefix or line breaks, and returns a data URL. */
export function buildImageUrl(imageBase64: string): string {
  const base64 = imageBase64.replace(DATA_URL_PREFIX, '');
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `imageBase64 must decode to at most ${MAX_IMAGE_BYTES} bytes, received ${bytes.length}`,
    );
  }
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  const format = IMAGE_SIGNATURES.find(({ pattern }) => pattern.test(signature));
  if (!format || NON_BASE64_CHARACTER.test(base64)) {
    throw new ApiError('invalid_image', 'imageBase64 must be a base64 JPEG, PNG or WebP image');
  }
  return `data:${format.mediaType};base64,${bytes.toString('base64')}`;
}
