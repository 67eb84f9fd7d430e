import { NOW, TODAY, YESTERDAY } from '../../../dev/sampleData/builders';
import { buildSampleFast } from '../../../dev/sampleData/fasts';
import { openTestStore } from '../../../test/support/openTestStore';
import { listDates } from '../../domain/common/dates';
import type { Fast } from '../../domain/fasts/fast';
import type { Profile } from '../../domain/profile/profile';

import { selectActiveFastKind, selectFastExclusions, selectIsFastingAt } from './fastSelectors';
import { selectFasts } from './fastsSlice';
import { endFast, MAX_COMPLETED_FAST_COUNT, saveFast } from './fastThunks';

const fridays = buildSampleFast('meatless_fridays');
const timed = buildSampleFast('timed');

async function openStore(fasts: Fast[], profile?: Partial<Profile>) {
  return (await openTestStore({ profile, slices: { fasts: { fasts } } })).store;
}

test('merges the exclusions of the fasts on one date', async () => {
  const store = await openStore([fridays, buildSampleFast('daniel', { exclusions: ['caffeine'] })]);

  expect(selectFastExclusions(store.getState(), '2027-01-15')).toEqual(['meat', 'caffeine']);
});

test('reports no active fast on the Saturday between meatless Fridays', async () => {
  const store = await openStore([fridays]);

  expect(selectActiveFastKind(store.getState(), '2027-01-16')).toBeUndefined();
});

test('applies the rules of an ended fast to earlier days only', async () => {
  const fast = buildSampleFast('daniel', { startDate: YESTERDAY, exclusions: ['meat'] });
  const store = await openStore([fast]);

  store.dispatch(endFast(fast));

  expect([YESTERDAY, TODAY].map(date => selectFastExclusions(store.getState(), date))).toEqual([
    ['meat'],
    [],
  ]);
});

test.each([
  ['12:59', false],
  ['13:00', true],
  ['19:00', false],
])('selectIsFastingAt %s is %s for a fast from 13:00 to 19:00', async (time, expected) => {
  const store = await openStore([timed]);

  expect(selectIsFastingAt(store.getState(), Date.parse(`${TODAY}T${time}`))).toBe(expected);
});

test('stops the fasting hours when the fast is ended', async () => {
  const store = await openStore([timed]);

  store.dispatch(endFast(timed));

  expect(selectIsFastingAt(store.getState(), Date.parse(`${TODAY}T14:00`))).toBe(false);
});

test('ignores the fasting hours of a user who has become underweight', async () => {
  const store = await openStore([timed], { weightKg: 48 });

  expect(selectIsFastingAt(store.getState(), Date.parse(NOW))).toBe(false);
});

test('removes only the oldest completed fast when the limit is exceeded', async () => {
  const completedFasts = listDates('2026-01-01', MAX_COMPLETED_FAST_COUNT + 1).map(date =>
    buildSampleFast('timed', { id: date, createdAt: `${date}T08:00` }),
  );
  const store = await openStore(completedFasts);

  store.dispatch(saveFast(fridays));

  expect(selectFasts(store.getState())).toEqual([...completedFasts.slice(1), fridays]);
});
