import type { Services } from '../services/services';

import { commitDeletion } from './dataReplacement';

/** Deletes all files, reminders and the anonymous user. Call it while the store is closed. */
export async function deleteAllData({ auth, fileSystem }: Services): Promise<void> {
  await auth.signOut();
  await commitDeletion(fileSystem);
}
