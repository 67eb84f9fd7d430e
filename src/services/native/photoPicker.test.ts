import { readDir, unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { createNativePhotoPicker } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn(), unlink: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const { pickPhoto, deletePickedPhotos } = createNativePhotoPicker();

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

test('deletes only the images in the temporary directory', async () => {
  const names = ['picked.jpg', 'original.HEIC', 'backup.tar'];
  (readDir as jest.Mock).mockResolvedValueOnce(names.map(name => ({ name, path: `/tmp/${name}` })));

  await deletePickedPhotos();

  expect(jest.mocked(unlink).mock.calls).toEqual([['/tmp/picked.jpg'], ['/tmp/original.HEIC']]);
});
