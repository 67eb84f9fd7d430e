import { unlink } from '@dr.pogodin/react-native-fs';
import { ImageManipulator } from 'expo-image-manipulator';

import { createNativeImageEditor } from './imageEditor';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const URI = 'file:///picked.jpg';
const OUTPUT_URI = 'file:///caches/ImageManipulator/cropped.jpg';
const CROP_RECT = { originX: 10, originY: 0, width: 1500, height: 1500 };
const OUTPUT_SIZE = { width: 1024, height: 1024 };

const { readSize, cropToJpeg } = createNativeImageEditor();

function mockManipulator() {
  const image = {
    width: 2000,
    height: 1500,
    saveAsync: jest.fn().mockResolvedValue({ base64: '/9j/', uri: OUTPUT_URI }),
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

beforeEach(() => {
  jest.mocked(unlink).mockReset().mockResolvedValue();
});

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

test('deletes the file that saveAsync writes', async () => {
  mockManipulator();

  await cropToJpeg(URI, CROP_RECT, OUTPUT_SIZE);

  expect(unlink).toHaveBeenCalledWith(OUTPUT_URI);
});

test('releases the native objects when encoding fails', async () => {
  const { context, image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(cropToJpeg(URI, CROP_RECT, OUTPUT_SIZE)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
