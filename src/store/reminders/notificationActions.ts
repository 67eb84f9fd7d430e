import { toLocalDate } from '../../domain/common/dates';
import { getGlassMl, parseReminderPayload } from '../../domain/reminders/reminderPayload';
import type { Services } from '../../services/services';
import { logWater } from '../diary/diaryThunks';
import { selectOptionalProfile } from '../profile/profileSlice';
import { openRuntime } from '../runtime';

import { buildWaterFailureNotification } from './reminderNotifications';
import { syncReminders } from './reminderThunks';

/** Logs `ml` on the current date and updates the schedule. Rejects when the entry is not on disk. */
async function saveWater(services: Services, ml: number): Promise<void> {
  const { store, flushWrites } = await openRuntime(services);
  if (!selectOptionalProfile(store.getState())) {
    return;
  }
  const date = toLocalDate(services.clock.getNow());
  await store.dispatch(logWater({ date, ml, source: 'quick' }));
  if (!(await flushWrites())) {
    throw new Error(`Writing the water entry of date ${date} failed`);
  }
  await store.dispatch(syncReminders()).catch(console.error);
}

/** Handles the water reminder's button, in the foreground, in the background and without a UI. */
export function registerNotificationActions(services: Services): void {
  services.notifications.setActionHandler(async rawPayload => {
    const payload = parseReminderPayload(rawPayload);
    if (payload?.kind !== 'water') {
      return;
    }
    try {
      await saveWater(services, getGlassMl(payload.units));
    } catch (error) {
      console.error(error);
      await services.notifications.displayNotification(buildWaterFailureNotification(payload));
    }
  });
}
