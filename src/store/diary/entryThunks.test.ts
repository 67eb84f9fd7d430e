import { buildEntry, buildItem, TODAY, YESTERDAY } from '../../../dev/sampleData/builders';
import { MemoryFileSystem } from '../../../dev/standIns/MemoryFileSystem';
import { openTestStore } from '../../../test/support/openTestStore';
import { createTestServices } from '../../../test/support/testServices';
import type { AppStore } from '../storeTypes';

import { selectFoodEntries } from './diarySelectors';
import { loadDiaryDates } from './diaryThunks';
import { copyFoodEntries, updateFoodEntry } from './entryThunks';

const DECEMBER_DATE = '2026-12-30';

describe('updateFoodEntry', () => {
  const entry = buildEntry();
  const movedEntry = { ...entry, date: DECEMBER_DATE };
  const diary = { foods: [entry] };

  async function listEntries(store: AppStore) {
    await store.dispatch(loadDiaryDates([DECEMBER_DATE]));
    return [DECEMBER_DATE, TODAY].flatMap(date => selectFoodEntries(store.getState(), date));
  }

  test('stores one entry with the same id when it moves to another month', async () => {
    const { store } = await openTestStore({ diary });

    await store.dispatch(updateFoodEntry(TODAY, movedEntry));

    expect(await listEntries(store)).toEqual([movedEntry]);
  });

  test('leaves the entry on disk when the process terminates after any rename of a move', async () => {
    const { store, services, flushWrites } = await openTestStore({ diary });
    const { files, movePath } = services.fileSystem;
    const snapshots: MemoryFileSystem[] = [];
    jest.spyOn(services.fileSystem, 'movePath').mockImplementation(async (...paths) => {
      await movePath(...paths);
      snapshots.push(new MemoryFileSystem(new Map(files)));
    });

    await store.dispatch(updateFoodEntry(TODAY, movedEntry));
    await flushWrites();

    expect(snapshots.length).toBeGreaterThan(2);
    for (const fileSystem of snapshots) {
      const relaunch = await openTestStore({
        services: { ...(await createTestServices()), fileSystem },
      });
      expect((await listEntries(relaunch.store)).map(({ id }) => id)).toContain(entry.id);
    }
  });

  test('keeps the edited entry on its date when the new month cannot be written', async () => {
    const { store, services } = await openTestStore({ diary });
    const { writeText } = services.fileSystem;
    jest
      .spyOn(services.fileSystem, 'writeText')
      .mockImplementation((path, text) =>
        path.includes('2026-12') ? Promise.reject(new Error('ENOSPC')) : writeText(path, text),
      );

    const isMoved = await store.dispatch(updateFoodEntry(TODAY, { ...movedEntry, name: 'Edited' }));

    expect(isMoved).toBe(false);
    expect(await listEntries(store)).toMatchObject([{ date: TODAY, name: 'Edited' }]);
  });
});

describe('copyFoodEntries', () => {
  async function copyToToday(...drafts: Parameters<typeof buildEntry>[0][]) {
    const foods = drafts.map(draft => buildEntry({ ...draft, date: YESTERDAY }));
    const { store } = await openTestStore({ diary: { foods } });
    await store.dispatch(copyFoodEntries(foods, { date: TODAY }));
    return selectFoodEntries(store.getState(), TODAY);
  }

  test('assigns a new id to a copy', async () => {
    const copies = await copyToToday({ id: 'original' });

    expect(copies).toMatchObject([{ id: expect.not.stringMatching('original') }]);
  });

  test('keeps the slot of each entry when the target has no slot', async () => {
    const copies = await copyToToday({ slot: 'breakfast' }, { slot: 'dinner' });

    expect(copies.map(({ slot }) => slot)).toEqual(['breakfast', 'dinner']);
  });

  test.each(['photoUri', 'plannedMealId'])('omits %s from a copy', async propertyName => {
    const [copy] = await copyToToday({ photoUri: 'photos/a.jpg', plannedMealId: 'meal-1' });

    expect(copy).not.toHaveProperty(propertyName);
  });

  test('skips an entry whose status is not saved', async () => {
    expect(await copyToToday({ source: 'photo', status: 'failed', items: [] })).toEqual([]);
  });

  test('keeps a may_contain tag on the copied item', async () => {
    const item = buildItem({ allergens: [{ id: 'peanut', level: 'may_contain' }] });

    const copies = await copyToToday({ items: [item] });

    expect(copies).toMatchObject([{ items: [item], allergensDetected: ['peanut'] }]);
  });
});
