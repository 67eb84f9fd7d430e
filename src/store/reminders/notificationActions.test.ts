import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/sampleData/builders';
import { buildStreak } from '../../../dev/sampleData/sampleProfiles';
import { openTestStore } from '../../../test/support/openTestStore';
import { createTestServices } from '../../../test/support/testServices';
import { getMonthKey } from '../../domain/common/dates';
import { diaryMonthFormat } from '../../storage/diaryFiles';
import { createJsonStorage } from '../../storage/jsonStorage';
import { getDiaryMonthPath } from '../../storage/paths';
import { selectDayWaterMl } from '../diary/diarySelectors';
import { logWater } from '../diary/diaryThunks';
import { openRuntime } from '../runtime';

import { registerNotificationActions } from './notificationActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function createBackgroundServices(options = {}) {
  const services = await createTestServices(options);
  services.appLifecycle.enterBackground();
  registerNotificationActions(services);
  return services;
}

function pressWaterAction({ notifications }, payloadOverrides = {}) {
  return notifications.pressAction({
    payload: { kind: 'water', date: TODAY, units: 'metric', ...payloadOverrides },
  });
}

async function readStoredWaterMl(services, date = TODAY) {
  const path = getDiaryMonthPath(getMonthKey(date));
  const month = await createJsonStorage(services).readFile(path, diaryMonthFormat);
  return month?.[date]?.water.map(entry => entry.ml) ?? [];
}

test.each([
  ['metric', 250],
  ['imperial', 237],
])('without a UI, the %s action has written %i ml when it returns', async (units, expectedMl) => {
  const services = await createBackgroundServices();

  await pressWaterAction(services, { units });

  expect(await readStoredWaterMl(services)).toEqual([expectedMl]);
});

test('two concurrent actions without a UI write two entries', async () => {
  const services = await createBackgroundServices();

  await Promise.all([pressWaterAction(services), pressWaterAction(services)]);

  expect(await readStoredWaterMl(services)).toEqual([250, 250]);
});

test('the action adds to the store that the UI has open', async () => {
  const services = await createBackgroundServices();
  const { store } = await openTestStore({ services });
  await store.dispatch(logWater({ date: TODAY, ml: 500, source: 'quick' }));

  await pressWaterAction(services);

  expect(selectDayWaterMl(store.getState(), TODAY)).toBe(750);
});

test('after midnight in the background, the action logs on the new date', async () => {
  const services = await createBackgroundServices();
  await openTestStore({ services });
  services.clock.setNow('2027-02-01T00:10');

  await pressWaterAction(services);

  expect(await readStoredWaterMl(services, '2027-02-01')).toEqual([250]);
});

test('the action does not extend the streak', async () => {
  const streak = buildStreak(3, YESTERDAY);
  const services = await createBackgroundServices({ slices: { streak } });

  await pressWaterAction(services);

  expect((await openRuntime(services)).store.getState().streak).toEqual(streak);
});

test('the action that reaches the goal has updated the schedule when it returns', async () => {
  const services = await createBackgroundServices({
    targets: { waterMl: 2000 },
    diary: { water: [{ id: 'water-1', date: TODAY, ml: 1750, source: 'custom' }] },
    slices: { reminders: { enabledKinds: ['water'] } },
  });

  await pressWaterAction(services);

  expect(services.notifications.deliverNext('water').payload.date).toBe(TOMORROW);
});

test('a failed write displays a notification', async () => {
  const services = await createBackgroundServices();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.fileSystem, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await pressWaterAction(services);

  expect([...services.notifications.displayed]).toMatchObject([
    { title: 'Your water may not be saved' },
  ]);
});

test('without a profile, the action writes no file', async () => {
  const services = await createBackgroundServices({ isFreshInstall: true });

  await pressWaterAction(services);

  expect(services.fileSystem.files.size).toBe(0);
});

test('an action with an unknown payload logs nothing', async () => {
  const services = await createBackgroundServices();

  await pressWaterAction(services, { units: 'constructor' });

  expect(await readStoredWaterMl(services)).toEqual([]);
});
