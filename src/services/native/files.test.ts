import * as nativeFs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { getReactNativePersistence } from 'firebase/auth';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import { nativeDocumentPicker } from './documentPicker';
import { nativeFileSystem } from './fileSystem';
import { initializeNativeAuth } from './firebaseAuth';
import { nativeSharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/temporary',
  ...Object.fromEntries(
    ['exists', 'mkdir', 'moveFile', 'read', 'readDir', 'unlink', 'writeFile'].map(name => [
      name,
      jest.fn(),
    ]),
  ),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  getReactNativePersistence: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

describe('nativeFileSystem', () => {
  test('creates the parent directory of a written file', async () => {
    await nativeFileSystem.writeText('data/profile.json', '{}');

    expect(nativeFs.mkdir).toHaveBeenCalledWith('/documents/data');
    expect(nativeFs.writeFile).toHaveBeenCalledWith('/documents/data/profile.json', '{}', 'utf8');
  });

  test('passes a byte range as length, then position', async () => {
    await nativeFileSystem.readBase64('archive', { offset: 1024, length: 512 });

    expect(nativeFs.read).toHaveBeenCalledWith('/documents/archive', 512, 1024, 'base64');
  });

  test('does not unlink a missing path, which the library rejects', async () => {
    await nativeFileSystem.deletePath('missing');

    expect(nativeFs.unlink).not.toHaveBeenCalled();
  });

  test('lists files and omits directories', async () => {
    nativeFs.exists.mockResolvedValue(true);
    nativeFs.readDir.mockResolvedValue([
      { name: 'a.json', size: 3, isFile: () => true },
      { name: 'nested', size: 0, isFile: () => false },
    ]);

    expect(await nativeFileSystem.listFiles('data')).toEqual([{ name: 'a.json', sizeBytes: 3 }]);
  });

  test('clears both cache directories although one file is protected', async () => {
    nativeFs.readDir.mockImplementation(async directory => [{ path: `${directory}/file` }]);
    nativeFs.unlink.mockRejectedValueOnce(new Error('EPERM'));

    await nativeFileSystem.clearCache();

    expect(nativeFs.unlink.mock.calls).toEqual([['/caches/file'], ['/temporary/file']]);
  });
});

describe('nativeSharing', () => {
  test('shares a file from the cache directory', async () => {
    await nativeSharing.shareFile({ path: 'temporary/diary.csv', mimeType: 'text/csv' });

    expect(nativeFs.moveFile).toHaveBeenCalledWith(
      '/documents/temporary/diary.csv',
      '/caches/diary.csv',
    );
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///caches/diary.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('resolves to false when no app handles a URL', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));

    expect(await nativeSharing.openUrl('mailto:')).toBe(false);
  });
});

describe('nativeDocumentPicker', () => {
  test('resolves to undefined when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await nativeDocumentPicker.pickDocument()).toBeUndefined();
  });

  test('moves the local copy of a document to the requested path', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', size: 9 }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///caches/a%20b/document' },
    ]);

    await (await nativeDocumentPicker.pickDocument()).copyTo('temporary/import.tar');

    expect(nativeFs.moveFile).toHaveBeenCalledWith(
      'file:///caches/a b/document',
      '/documents/temporary/import.tar',
    );
  });
});

test('initializeNativeAuth stores a key under a file name without reserved characters', async () => {
  initializeNativeAuth({ apiKey: 'key', projectId: 'demo-project' });
  const [storage] = getReactNativePersistence.mock.calls[0];

  await storage.setItem('firebase:authUser:[DEFAULT]', '{}');

  expect(nativeFs.writeFile).toHaveBeenCalledWith(
    '/documents/auth/firebase_authUser__DEFAULT_',
    '{}',
    'utf8',
  );
});
