import { clearNotifications } from '../services/notificationSchedule.service';
import type { Services } from '../services/services';

import { commitDeletion } from './dataReplacement';

/** Deletes all files, reminders and the anonymous user. Call it while the store is closed. */
export async function deleteAllData({ auth, fileSystem, notifications }: Services): Promise<void> {
  // If a later step fails, the next load schedules the reminders again from the remaining files.
  await clearNotifications(notifications);
  await auth.signOut();
  await commitDeletion(fileSystem);
}
