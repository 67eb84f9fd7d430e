import { ImageManipulator } from 'expo-image-manipulator';

import { createNativeImageEditor } from './imageEditor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const URI = 'file:///picked.jpg';
const CROP_RECT = { originX: 10, originY: 0, width: 1500, height: 1500 };
const OUTPUT_SIZE = { width: 1024, height: 1024 };

const { readSize, cropToJpeg } = createNativeImageEditor();

function mockManipulator() {
  const image = {
    width: 2000,
    height: 1500,
    saveAsync: jest.fn().mockResolvedValue({ base64: '/9j/' }),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

test('reads the size of the decoded image', async () => {
  mockManipulator();

  expect(await readSize(URI)).toEqual({ width: 2000, height: 1500 });
});

test('returns the base64 of the cropped and resized image', async () => {
  const { context } = mockManipulator();

  expect(await cropToJpeg(URI, CROP_RECT, OUTPUT_SIZE)).toBe('/9j/');
  expect(context.crop).toHaveBeenCalledWith(CROP_RECT);
  expect(context.resize).toHaveBeenCalledWith(OUTPUT_SIZE);
});

test('releases the native objects when encoding fails', async () => {
  const { context, image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(cropToJpeg(URI, CROP_RECT, OUTPUT_SIZE)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
