import { NOW } from '../../dev/sampleData/builders';
import { writeStoredData, type StoredData } from '../../dev/sampleData/storedData';
import { MemoryFileSystem } from '../../dev/standIns/MemoryFileSystem';
import { createStandIns } from '../../dev/standIns/standIns';
import { createFunctionsClient } from '../../src/services/functions.service';

import { FakeBackend } from './FakeBackend';
import { FakeImageEditor } from './FakeImageEditor';
import { FakePhotoPicker } from './FakePhotoPicker';

export interface TestOptions extends StoredData {
  /** Local time; defaults to NOW. */
  now?: string;
  locale?: string;
  /** Starts without any file. */
  isFreshInstall?: boolean;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export async function createTestServices({
  now = NOW,
  locale = 'en-US',
  isFreshInstall,
  ...data
}: TestOptions = {}) {
  const standIns = createStandIns();
  standIns.clock.setNow(now);
  const fileSystem = new MemoryFileSystem();
  if (!isFreshInstall) {
    await writeStoredData(fileSystem, data);
  }
  const backend = new FakeBackend();
  const auth = { getIdToken: jest.fn(async () => 'id-token'), signOut: jest.fn(async () => {}) };
  return {
    ...standIns,
    auth,
    backend,
    deviceInfo: { getLocale: () => locale, getAppVersion: () => '1.2.3' },
    documentPicker: { pickDocument: jest.fn() },
    fileSystem,
    functions: createFunctionsClient({
      baseUrl: 'http://127.0.0.1',
      auth,
      network: standIns.network,
      fetch: backend.fetch,
    }),
    imageEditor: new FakeImageEditor(),
    photoPicker: new FakePhotoPicker(),
    systemUi: { setColorScheme: jest.fn() },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
      openUrl: jest.fn(async () => true),
    },
  };
}
