import type { CropRect, Size } from '../domain/analysis/crop';

export const JPEG_QUALITY = 0.8;

/** Coordinates and sizes refer to the image after its EXIF orientation has been applied. */
export interface ImageEditor {
  /** Rejects when `uri` cannot be decoded as an image. */
  readSize: (uri: string) => Promise<Size>;
  /** Resolves to a base64 JPEG that is encoded from the pixels alone, without the source's EXIF. */
  cropToJpeg: (uri: string, cropRect: CropRect, outputSize: Size) => Promise<string>;
}
