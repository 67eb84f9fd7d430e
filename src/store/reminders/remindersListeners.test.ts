import { buildItem, TODAY, TOMORROW, YESTERDAY } from '../../../dev/sampleData/builders';
import { buildSampleFast } from '../../../dev/sampleData/fasts';
import { buildStreak } from '../../../dev/sampleData/sampleProfiles';
import { buildDocument, createBackup } from '../../../test/support/backupFiles';
import { openTestStore } from '../../../test/support/openTestStore';
import { createTestServices } from '../../../test/support/testServices';
import { setTimeZone } from '../../../test/support/timeZone';
import { getDailyPassage } from '../../domain/faith/dailyVerse';
import { commitRestore } from '../../storage/dataReplacement';
import { deleteAllData } from '../../storage/deleteAllData';
import { stageBackup } from '../backup/restoreThunks';
import { logFood, logWater, removeDiaryRecord } from '../diary/diaryThunks';
import { fastSaved } from '../fasts/fastsSlice';

import { SYNC_DELAY_MS } from './remindersListeners';
import { reminderToggled } from './remindersSlice';
import { syncReminders } from './reminderThunks';

const DINNER = { date: TODAY, slot: 'dinner', source: 'manual', items: [buildItem()] };
const SLOW_CALL_MS = 1000;

beforeEach(() => jest.useFakeTimers());

function waitForSync() {
  return jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
}

async function openSyncedStore(enabledKinds, slices = {}) {
  const runtime = await openTestStore({ slices: { ...slices, reminders: { enabledKinds } } });
  await waitForSync();
  return { ...runtime, notifications: runtime.services.notifications };
}

function delayScheduling(notifications) {
  const { scheduleNotification } = notifications;
  notifications.scheduleNotification = async (id, notification) => {
    await new Promise(resolve => setTimeout(resolve, SLOW_CALL_MS));
    await scheduleNotification(id, notification);
  };
}

describe('content', () => {
  test('a verse notification holds the passage and reference of its date', async () => {
    const { notifications } = await openSyncedStore(['verse']);
    const { reference, text } = getDailyPassage(TOMORROW);

    expect(notifications.deliverNext('verse')).toMatchObject({ title: reference, body: text });
  });

  test('opening the app on day 6 schedules the notification for day 7', async () => {
    const { notifications } = await openSyncedStore(['milestone'], {
      streak: buildStreak(5, YESTERDAY),
    });

    expect(notifications.deliverNext('milestone')).toMatchObject({
      title: 'Day 7 is here',
      payload: { date: TOMORROW },
    });
  });
});

describe('rescheduling', () => {
  test('logging dinner cancels that reminder and changes no other', async () => {
    const { store, notifications } = await openSyncedStore(['dinner']);
    const [, ...laterIds] = await notifications.getScheduledIds();
    jest.spyOn(notifications, 'scheduleNotification');

    await store.dispatch(logFood(DINNER));
    await waitForSync();

    expect(await notifications.getScheduledIds()).toEqual(laterIds);
    expect(notifications.scheduleNotification).not.toHaveBeenCalled();
  });

  test('deleting the logged dinner restores its reminder', async () => {
    const { store, notifications } = await openSyncedStore(['dinner']);
    const record = await store.dispatch(logFood(DINNER));
    await waitForSync();

    await store.dispatch(removeDiaryRecord({ collection: 'foods', record }));
    await waitForSync();

    expect(notifications.deliverNext('meals').payload.date).toBe(TODAY);
  });

  test('reaching the water goal cancels the remaining water reminders of the day', async () => {
    const { store, notifications } = await openSyncedStore(['water']);

    await store.dispatch(logWater({ date: TODAY, ml: 5000, source: 'custom' }));
    await waitForSync();

    expect(notifications.deliverNext('water').payload.date).toBe(TOMORROW);
  });

  test('beginning a timed fast cancels the meal reminder in its hours', async () => {
    const { store, notifications } = await openSyncedStore(['dinner']);
    const hours = { startMinute: 13 * 60, durationHours: 6 };

    store.dispatch(
      fastSaved(buildSampleFast('timed', { startDate: TODAY, endDate: TODAY, hours })),
    );
    await waitForSync();

    expect(notifications.deliverNext('meals').payload.date).toBe(TOMORROW);
  });

  test('disabling the last reminder cancels every notification', async () => {
    const { store, notifications } = await openSyncedStore(['water']);

    store.dispatch(reminderToggled({ kind: 'water', isEnabled: false }));
    await waitForSync();

    expect(notifications.scheduled.size).toBe(0);
  });

  test('a relaunch with an unchanged schedule neither schedules nor cancels', async () => {
    const { services, notifications, close } = await openSyncedStore(['dinner', 'water', 'verse']);
    await close();
    jest.spyOn(notifications, 'scheduleNotification');
    jest.spyOn(notifications, 'cancelScheduled');

    await openTestStore({ services });
    await waitForSync();

    expect(notifications.scheduleNotification).not.toHaveBeenCalled();
    expect(notifications.cancelScheduled).not.toHaveBeenCalled();
  });

  test('returning to the foreground in another time zone keeps the wall-clock time', async () => {
    setTimeZone('Europe/London');
    const { services, notifications } = await openSyncedStore(['dinner']);

    setTimeZone('America/New_York');
    services.appLifecycle.enterForeground();
    await waitForSync();

    expect(notifications.deliverNext('meals').timestampMs).toBe(
      Date.parse('2027-01-12T18:30-05:00'),
    );
  });

  test('a change during a slow synchronisation is applied after it', async () => {
    const { store, notifications } = await openSyncedStore([]);
    delayScheduling(notifications);
    store.dispatch(reminderToggled({ kind: 'plan', isEnabled: true }));
    await waitForSync();

    store.dispatch(reminderToggled({ kind: 'plan', isEnabled: false }));
    await jest.advanceTimersByTimeAsync(5 * SLOW_CALL_MS);

    expect(notifications.scheduled.size).toBe(0);
  });

  test('a failed synchronisation does not block the next one', async () => {
    const { store, notifications } = await openSyncedStore([]);
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Rejected'));
    store.dispatch(reminderToggled({ kind: 'plan', isEnabled: true }));
    await expect(store.dispatch(syncReminders())).rejects.toThrow('Rejected');

    await waitForSync();

    expect(notifications.scheduled.size).toBe(3);
  });
});

describe('data lifecycle', () => {
  test('a fresh install neither reads the schedule nor writes a file', async () => {
    const services = await createTestServices({ isFreshInstall: true });
    jest.spyOn(services.notifications, 'getScheduledIds');

    await openTestStore({ services });
    await waitForSync();

    expect(services.notifications.getScheduledIds).not.toHaveBeenCalled();
    expect(services.fileSystem.files.size).toBe(0);
  });

  test('deleteAllData during a slow synchronisation leaves no notification', async () => {
    const { store, services, notifications, close } = await openSyncedStore([]);
    delayScheduling(notifications);
    store.dispatch(reminderToggled({ kind: 'water', isEnabled: true }));
    await waitForSync();

    await close();
    await Promise.all([deleteAllData(services), jest.advanceTimersByTimeAsync(3 * SLOW_CALL_MS)]);

    expect(notifications.scheduled.size).toBe(0);
  });

  test.each([[['verse']], [[]]])(
    'restoring a backup with the reminders %j replaces the schedule',
    async enabledKinds => {
      const { content } = await createBackup({ slices: { reminders: { enabledKinds } } });
      const { store, services, notifications, close } = await openSyncedStore(['dinner', 'water']);
      await store.dispatch(stageBackup(buildDocument(services, content)));
      await close();

      await commitRestore(services.fileSystem);
      await openTestStore({ services });
      await waitForSync();

      const kinds = [...notifications.scheduled.values()].map(({ payload }) => payload.kind);
      expect(new Set(kinds)).toEqual(new Set(enabledKinds));
    },
  );
});
