import fc from 'fast-check';

import { calculateCropRect, calculateOutputSize, CROP_SHAPES } from './crop';

const IMAGE_SIZE = { width: 4000, height: 3000 };
const SELECTION = { shape: 'square', zoom: 1, offsetX: 0, offsetY: 0 } as const;

test('selects the centred square of a landscape image at zoom 1', () => {
  expect(calculateCropRect(IMAGE_SIZE, SELECTION)).toEqual({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
});

test('selects the whole image for shape original at zoom 1', () => {
  expect(calculateCropRect(IMAGE_SIZE, { ...SELECTION, shape: 'original' })).toEqual({
    originX: 0,
    originY: 0,
    ...IMAGE_SIZE,
  });
});

test('halves the crop at zoom 2 and moves it by the offsets', () => {
  expect(
    calculateCropRect(IMAGE_SIZE, { ...SELECTION, zoom: 2, offsetX: 100, offsetY: -50 }),
  ).toEqual({ originX: 1350, originY: 700, width: 1500, height: 1500 });
});

test('keeps every selection inside the image, with integer coordinates', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  const offset = fc.double({ min: -30_000, max: 30_000, noNaN: true });
  const selections = fc.record({
    shape: fc.constantFrom(...CROP_SHAPES),
    zoom: fc.double({ min: 1, max: 4, noNaN: true }),
    offsetX: offset,
    offsetY: offset,
  });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), selections, (imageSize, selection) => {
      const rect = calculateCropRect(imageSize, selection);

      expect(Object.values(rect).every(value => Number.isInteger(value) && value >= 0)).toBe(true);
      expect(rect.originX + rect.width).toBeLessThanOrEqual(imageSize.width);
      expect(rect.originY + rect.height).toBeLessThanOrEqual(imageSize.height);
    }),
    { seed: 1 },
  );
});

test.each([
  [IMAGE_SIZE, { width: 1024, height: 768 }],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
  [
    { width: 2, height: 9000 },
    { width: 1, height: 1024 },
  ],
])('gives a crop of %j the output size %j', (cropSize, expectedSize) => {
  expect(calculateOutputSize(cropSize)).toEqual(expectedSize);
});
