import { buildProfile, buildTargets, TODAY, TOMORROW } from '../../../dev/sampleData/builders';
import { openTestStore } from '../../../test/support/openTestStore';
import { setTimeZone } from '../../../test/support/timeZone';
import { listDates } from '../../domain/common/dates';
import { clockTicked } from '../device/deviceSlice';
import { createProfile } from '../profile/profileThunks';

import { selectStreak } from './streakSlice';

const MIDNIGHT_MS = new Date(`${TOMORROW}T00:00:00`).getTime();

test('records no date before onboarding completes', async () => {
  const { store } = await openTestStore({ isFreshInstall: true });

  expect(selectStreak(store.getState()).lastOpenDate).toBeNull();
});

test('starts the streak at 1 when onboarding completes', async () => {
  const { store } = await openTestStore({ isFreshInstall: true });

  store.dispatch(createProfile(buildProfile(), buildTargets()));

  expect(selectStreak(store.getState())).toMatchObject({ current: 1, lastOpenDate: TODAY });
});

test('adds a day when midnight passes in the foreground', async () => {
  const { store } = await openTestStore();

  store.dispatch(clockTicked(MIDNIGHT_MS));

  expect(selectStreak(store.getState()).current).toBe(2);
});

test('adds no day when the date changes in the background', async () => {
  const { store, services } = await openTestStore();
  services.appLifecycle.enterBackground();

  store.dispatch(clockTicked(MIDNIGHT_MS));

  expect(selectStreak(store.getState()).current).toBe(1);
});

test.each(['Europe/Berlin', 'America/Chicago'])(
  'reaches 30 on 2027-11-10 across the DST change in %s',
  async timeZone => {
    setTimeZone(timeZone);
    const { store, services } = await openTestStore({ now: '2027-10-12T00:05:00' });
    const summerOffsetMinutes = services.clock.getNow().getTimezoneOffset();

    listDates('2027-10-12', 30).forEach((date, index) => {
      services.clock.setNow(`${date}T${index % 2 === 0 ? '00:05' : '23:55'}:00`);
      services.appLifecycle.enterForeground();
    });

    expect(services.clock.getNow().getTimezoneOffset()).toBe(summerOffsetMinutes + 60);
    expect(selectStreak(store.getState())).toMatchObject({
      current: 30,
      lastOpenDate: '2027-11-10',
    });
  },
);
