import { buildEntry, buildItem, TODAY } from '../../../dev/sampleData/builders';
import { FAULT_KINDS, runWithEachFault } from '../../../test/support/fileFaults';
import { openTestStore } from '../../../test/support/openTestStore';
import { readUserData } from '../../../test/support/readUserData';
import { logFood, logWater } from '../diary/diaryThunks';
import { updateProfile } from '../profile/profileThunks';

function logNamedFood(name, date = TODAY) {
  return logFood({ date, slot: 'lunch', source: 'manual', items: [buildItem({ name })] });
}

async function readFoodNames(services, date = TODAY) {
  return (await readUserData(services)).days[date].foods.map(entry => entry.name);
}

test('keeps the stored entries when two are logged concurrently to a month that is not loaded', async () => {
  const date = '2025-06-01';
  const { store, services } = await openTestStore({
    diary: { foods: [buildEntry({ date, name: 'Stored' })] },
  });

  await Promise.all([
    store.dispatch(logNamedFood('First', date)),
    store.dispatch(logNamedFood('Second', date)),
  ]);

  expect(await readFoodNames(services, date)).toEqual(['Stored', 'First', 'Second']);
});

test('writes as much for one entry with 20,000 older entries as with none', async () => {
  async function measureWrittenLength(foods) {
    const { store, services, flushWrites } = await openTestStore({ diary: { foods } });
    await flushWrites();
    const writeText = jest.spyOn(services.fileSystem, 'writeText');
    await store.dispatch(logWater({ date: TODAY, ml: 250, source: 'quick' }));
    await flushWrites();
    return writeText.mock.calls.map(([, text]) => text.length);
  }
  const olderEntries = Array.from({ length: 20_000 }, (_, index) =>
    buildEntry({ date: `${2017 + (index % 10)}-0${1 + (index % 9)}-${10 + (index % 19)}` }),
  );

  expect(await measureWrittenLength(olderEntries)).toEqual(await measureWrittenLength([]));
});

test('rejects a record that would make its month file unreadable', async () => {
  const { store } = await openTestStore();

  await expect(
    store.dispatch(logWater({ date: TODAY, ml: NaN, source: 'custom' })),
  ).rejects.toThrow('ml');
});

test.each(FAULT_KINDS)('loses no confirmed entry after a %s at any step of a save', kind =>
  runWithEachFault(kind, {
    async setUp() {
      const runtime = await openTestStore();
      await runtime.store.dispatch(logNamedFood('Confirmed'));
      await runtime.flushWrites();
      return { ...runtime, fileSystem: runtime.services.fileSystem };
    },
    async runOperation({ store, flushWrites, close }) {
      await store.dispatch(logNamedFood('New'));
      const wasConfirmed = await flushWrites();
      await close();
      return wasConfirmed;
    },
    async verifyResult({ services }, wasConfirmed) {
      const allowedResults = [['Confirmed', 'New'], ...(wasConfirmed ? [] : [['Confirmed']])];
      expect(allowedResults).toContainEqual(await readFoodNames(services));
    },
  }),
);

describe('after two writes of a slice that violates its schema', () => {
  async function writeInvalidProfile() {
    const runtime = await openTestStore({ profile: { weightKg: 70 } });
    for (const householdSize of [0, -1]) {
      runtime.store.dispatch(updateProfile({ householdSize }));
      await runtime.flushWrites();
    }
    return runtime;
  }

  test('the last valid data loads at the next launch', async () => {
    const { services } = await writeInvalidProfile();

    expect((await readUserData(services)).slices.profile.profile).toMatchObject({ weightKg: 70 });
  });

  test('the write is reported as failed', async () => {
    const { store } = await writeInvalidProfile();

    expect(store.getState().storageStatus.hasFailedWrites).toBe(true);
  });
});
