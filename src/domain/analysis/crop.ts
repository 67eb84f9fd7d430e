import { clampNumber } from '../common/math';

const MAX_PHOTO_SIDE_PX = 1024;
export const ZOOM_RANGE = { min: 1, max: 4 };
export const CROP_SHAPES = ['square', 'original'] as const;
export type CropShape = (typeof CROP_SHAPES)[number];

export interface Size {
  width: number;
  height: number;
}

export interface CropRect extends Size {
  originX: number;
  originY: number;
}

export interface CropSelection {
  shape: CropShape;
  zoom: number;
  /** The distance from the centre of the image to the centre of the crop, in image pixels. */
  offsetX: number;
  offsetY: number;
}

/** Returns the size of the crop at zoom 1, in image pixels. */
export function calculateLargestCrop(imageSize: Size, shape: CropShape): Size {
  const shortSide = Math.min(imageSize.width, imageSize.height);
  return shape === 'square' ? { width: shortSide, height: shortSide } : imageSize;
}

/** Returns the largest factor by which `size` can be scaled to fit inside `bounds`. */
export function calculateFitScale(size: Size, bounds: Size): number {
  return Math.min(bounds.width / size.width, bounds.height / size.height);
}

/** Each side of the result is a positive integer. */
export function scaleSize({ width, height }: Size, factor: number): Size {
  return {
    width: Math.max(1, Math.round(width * factor)),
    height: Math.max(1, Math.round(height * factor)),
  };
}

function calculateOrigin(imageLength: number, cropLength: number, offset: number): number {
  const maxOrigin = imageLength - cropLength;
  return clampNumber(Math.round(maxOrigin / 2 + offset), 0, maxOrigin);
}

/** Returns an integer rectangle that lies inside the image. */
export function calculateCropRect(imageSize: Size, selection: CropSelection): CropRect {
  const size = scaleSize(calculateLargestCrop(imageSize, selection.shape), 1 / selection.zoom);
  return {
    originX: calculateOrigin(imageSize.width, size.width, selection.offsetX),
    originY: calculateOrigin(imageSize.height, size.height, selection.offsetY),
    ...size,
  };
}

/** Reduces the longer side of `cropSize` to MAX_PHOTO_SIDE_PX. A smaller crop keeps its size. */
export function calculateOutputSize(cropSize: Size): Size {
  const bounds = { width: MAX_PHOTO_SIDE_PX, height: MAX_PHOTO_SIDE_PX };
  return scaleSize(cropSize, Math.min(1, calculateFitScale(cropSize, bounds)));
}
