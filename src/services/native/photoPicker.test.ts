import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { createNativePhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const { pickPhoto } = createNativePhotoPicker();

test.each([
  ['camera', launchCamera],
  ['photoLibrary', launchImageLibrary],
] as const)('returns the URI from source %s', async (source, launchPicker) => {
  jest.mocked(launchPicker).mockResolvedValueOnce({ assets: [{ uri: `file:///${source}.jpg` }] });

  expect(await pickPhoto(source)).toBe(`file:///${source}.jpg`);
});

test('returns undefined when the user cancels', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ didCancel: true });

  expect(await pickPhoto('camera')).toBeUndefined();
});

test('rejects when the picker reports an error code', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode: 'camera_unavailable' });

  await expect(pickPhoto('camera')).rejects.toThrow('camera_unavailable');
});
