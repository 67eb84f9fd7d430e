import {
  buildSleepEntry,
  buildWeightEntry,
  TODAY,
  YESTERDAY,
} from '../../../dev/sampleData/builders';
import { openTestStore } from '../../../test/support/openTestStore';
import { selectDiaryDay } from '../diary/diarySelectors';
import { selectProfile, selectTargetsOnDate } from '../profile/profileSlice';

import { logSleep, logWeight, removeWeight } from './trainingThunks';

describe('logSleep', () => {
  test('replaces the entry when the night already has one', async () => {
    const { store } = await openTestStore({ diary: { sleep: [buildSleepEntry()] } });

    await store.dispatch(logSleep({ date: TODAY, minutes: 300, quality: 'poor' }));

    expect(selectDiaryDay(store.getState(), TODAY).sleep).toMatchObject([{ minutes: 300 }]);
  });
});

describe('logWeight', () => {
  test('stores one entry when two weights are logged concurrently on one date', async () => {
    const { store } = await openTestStore();

    await Promise.all(
      [71, 72].map(weightKg => store.dispatch(logWeight({ date: TODAY, weightKg }))),
    );

    expect(selectDiaryDay(store.getState(), TODAY).weights).toMatchObject([{ weightKg: 72 }]);
  });

  test('updates the profile when the entry is the latest', async () => {
    const weights = [buildWeightEntry({ date: '2026-12-20' })];
    const { store } = await openTestStore({ diary: { weights } });

    await store.dispatch(logWeight({ date: YESTERDAY, weightKg: 80 }));

    expect(selectProfile(store.getState()).weightKg).toBe(80);
  });

  test('raises the water goal to 3150 ml when the latest weight is 80 kg', async () => {
    const { store } = await openTestStore();

    await store.dispatch(logWeight({ date: TODAY, weightKg: 80 }));

    expect(selectTargetsOnDate(store.getState(), TODAY).waterMl).toBe(3150);
  });

  test('keeps the profile when a later entry exists in a month that is not loaded', async () => {
    const weights = [buildWeightEntry({ date: '2026-11-20' })];
    const { store } = await openTestStore({ diary: { weights } });

    await store.dispatch(logWeight({ date: '2026-09-03', weightKg: 80 }));

    expect(selectProfile(store.getState()).weightKg).toBe(70);
  });

  test('keeps the profile when the only entry is dated before onboarding', async () => {
    const { store } = await openTestStore({ profile: { createdAt: '2027-01-10T12:00:00.000Z' } });

    await store.dispatch(logWeight({ date: '2027-01-02', weightKg: 80 }));

    expect(selectProfile(store.getState()).weightKg).toBe(70);
  });

  test('updates the profile when a wrong clock dated onboarding and an entry in the future', async () => {
    const { store } = await openTestStore({
      profile: { createdAt: '2030-01-01T12:00:00.000Z' },
      diary: { weights: [buildWeightEntry({ date: '2030-01-02' })] },
    });

    await store.dispatch(logWeight({ date: TODAY, weightKg: 80 }));

    expect(selectProfile(store.getState()).weightKg).toBe(80);
  });
});

describe('removeWeight', () => {
  const olderEntry = buildWeightEntry({ date: '2026-10-05', weightKg: 74 });
  const latestEntry = buildWeightEntry({ date: TODAY, weightKg: 70 });
  const diary = { weights: [olderEntry, latestEntry] };

  test('restores the weight of an earlier month when the latest entry is removed', async () => {
    const { store } = await openTestStore({ diary });

    await store.dispatch(removeWeight(latestEntry));

    expect(selectProfile(store.getState()).weightKg).toBe(74);
  });

  test('keeps the profile when an older entry is removed', async () => {
    const { store } = await openTestStore({ diary });

    await store.dispatch(removeWeight(olderEntry));

    expect(selectProfile(store.getState()).weightKg).toBe(70);
  });

  test('restores the onboarding weight when the only entry is edited and then removed', async () => {
    const { store } = await openTestStore();
    await store.dispatch(logWeight({ date: TODAY, weightKg: 170 }));
    await store.dispatch(logWeight({ date: TODAY, weightKg: 107 }));

    await store.dispatch(removeWeight(selectDiaryDay(store.getState(), TODAY).weights[0]!));

    expect(selectProfile(store.getState()).weightKg).toBe(70);
  });
});
