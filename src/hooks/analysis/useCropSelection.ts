import { useState } from 'react';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';

import {
  calculateCropRect,
  calculateLargestCrop,
  ZOOM_RANGE,
  type CropRect,
  type CropSelection,
  type CropShape,
  type Size,
} from '../../domain/analysis/crop';

type CropPosition = Omit<CropSelection, 'shape'>;

const INITIAL_POSITION: CropPosition = { zoom: ZOOM_RANGE.min, offsetX: 0, offsetY: 0 };

export interface CropControls {
  shape: CropShape;
  /** The zoom after the last completed gesture. */
  zoom: number;
  largestCrop: Size;
  position: SharedValue<CropPosition>;
  /** A worklet that applies `changes`, limited so that the crop stays inside the image. */
  updatePosition: (changes: Partial<CropPosition>) => void;
  changeShape: (shape: CropShape) => void;
  changeZoom: (zoom: number) => void;
  getCropRect: () => CropRect;
}

export function useCropSelection(imageSize: Size): CropControls {
  const [shape, setShape] = useState<CropShape>('square');
  const [zoom, setZoom] = useState(INITIAL_POSITION.zoom);
  const position = useSharedValue(INITIAL_POSITION);
  const largestCrop = calculateLargestCrop(imageSize, shape);

  function updatePosition(changes: Partial<CropPosition>): void {
    'worklet';
    const requested = { ...position.get(), ...changes };
    const nextZoom = clamp(requested.zoom, ZOOM_RANGE.min, ZOOM_RANGE.max);
    const maxOffsetX = (imageSize.width - largestCrop.width / nextZoom) / 2;
    const maxOffsetY = (imageSize.height - largestCrop.height / nextZoom) / 2;
    position.set({
      zoom: nextZoom,
      offsetX: clamp(requested.offsetX, -maxOffsetX, maxOffsetX),
      offsetY: clamp(requested.offsetY, -maxOffsetY, maxOffsetY),
    });
  }

  return {
    shape,
    zoom,
    largestCrop,
    position,
    updatePosition,
    changeShape(nextShape) {
      setShape(nextShape);
      setZoom(INITIAL_POSITION.zoom);
      position.set(INITIAL_POSITION);
    },
    changeZoom(nextZoom) {
      setZoom(nextZoom);
      updatePosition({ zoom: nextZoom });
    },
    getCropRect: () => calculateCropRect(imageSize, { shape, ...position.get() }),
  };
}
