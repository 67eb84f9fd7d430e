import { exportBackup } from '../../src/store/backup/exportThunks';

import { openTestStore } from './openTestStore';
import type { TestOptions, TestServices } from './testServices';

/** Exports a backup of `data` and returns the shared file's content and the services that hold `data`. */
export async function createBackup(data: TestOptions) {
  const { store, services, close } = await openTestStore(data);
  let content = Buffer.alloc(0);
  services.sharing.shareFile.mockImplementation(async ({ path }) => {
    content = Buffer.from(await services.fileSystem.readBase64(path), 'base64');
  });
  await store.dispatch(exportBackup());
  await close();
  return { content, services };
}

export function buildDocument({ fileSystem }: TestServices, content: Buffer) {
  return {
    sizeBytes: content.length,
    copyTo: (path: string) => fileSystem.writeBase64(path, content.toString('base64')),
  };
}
