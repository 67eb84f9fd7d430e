import { act, fireEvent, screen } from '@testing-library/react-native';

import { TODAY, TOMORROW } from '../../dev/sampleData/builders';
import { buildStreak } from '../../dev/sampleData/sampleProfiles';
import { REMINDER_KINDS } from '../../src/domain/reminders/reminderSettings';
import { navigationRef } from '../../src/navigation/navigationRef';
import { SYNC_DELAY_MS } from '../../src/store/reminders/remindersListeners';
import { openRuntime } from '../../src/store/runtime';
import {
  buildAnalysisResponse,
  buildPendingPhoto,
  createPhotoServices,
} from '../support/photoFixtures';
import {
  advanceTime,
  enterText,
  getCurrentRouteName,
  navigateTo,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

async function openReminders(enabledKinds, { permission = 'granted', locale, slices } = {}) {
  const services = await createTestServices({
    locale,
    slices: { ...slices, reminders: { enabledKinds } },
  });
  services.notifications.permission = permission;
  await renderApp({ services });
  await navigateTo('Reminders');
  await advanceTime(SYNC_DELAY_MS);
  return services;
}

async function enableReminder(name: string) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', true);
  await advanceTime(SYNC_DELAY_MS);
}

async function saveTime(...optionLabels: string[]) {
  for (const label of optionLabels) {
    await pressControl('radio', label);
  }
  await pressButton('Save');
  await advanceTime(SYNC_DELAY_MS);
}

describe('permission', () => {
  test('is requested when the first reminder is enabled, and not before', async () => {
    const { notifications } = await openReminders([], { permission: 'undetermined' });
    expect(notifications.permission).toBe('undetermined');

    await enableReminder('Dinner');

    expect(screen.getByText('Dinner · Today')).toBeOnTheScreen();
    expect(notifications.deliverNext('meals').title).toBe('Dinner');
  });

  test('a denial shows a link to the settings', async () => {
    const { notifications, permissions } = await openReminders([], { permission: 'undetermined' });
    notifications.promptResult = 'denied';
    await enableReminder('Dinner');

    await pressButton('Open phone settings');

    expect(permissions.openSettingsCount).toBe(1);
  });

  test('a grant in the settings takes effect on the return to the foreground', async () => {
    const { appLifecycle, notifications } = await openReminders(['plan'], { permission: 'denied' });
    expect(notifications.scheduled.size).toBe(0);

    notifications.permission = 'granted';
    await act(async () => appLifecycle.enterForeground());
    await advanceTime(SYNC_DELAY_MS);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(notifications.scheduled.size).toBe(3);
  });

  test('can be requested for reminders that were restored from a backup', async () => {
    const { notifications } = await openReminders(['plan'], { permission: 'undetermined' });

    await pressButton('Allow notifications');

    expect(notifications.scheduled.size).toBe(3);
  });
});

describe('times', () => {
  test.each([
    ['en-US', ['PM', '12', ':15']],
    ['en-GB', ['12', ':15']],
  ])('in %s, the options %j move breakfast to 12:15', async (locale, optionLabels) => {
    const { notifications } = await openReminders(['breakfast'], { locale });
    await pressButton(/^Breakfast, /);

    await saveTime(...optionLabels);

    expect(notifications.deliverNext('meals').timestampMs).toBe(Date.parse(`${TOMORROW}T12:15`));
  });

  test('saving the time of a disabled reminder enables it', async () => {
    await openReminders([]);
    await pressButton(/^Daily verse, /);

    await saveTime('6');

    expect(screen.getByRole('switch', { name: 'Daily verse' })).toBeChecked();
  });

  test('a changed plan weekday is kept after a relaunch', async () => {
    const services = await openReminders(['plan']);
    await pressButton(/^Weekly plan email, Sunday/);
    await saveTime('Fri');

    await relaunchApp(services);
    await navigateTo('Reminders');

    expect(screen.getByRole('button', { name: /^Weekly plan email, Friday/ })).toBeOnTheScreen();
  });

  test('an added water time is scheduled', async () => {
    const { notifications } = await openReminders(['water']);
    await pressButton('Add a time');

    await saveTime('1');

    expect(notifications.deliverNext('water').timestampMs).toBe(Date.parse(`${TODAY}T13:30`));
  });

  test('a duplicate water time cannot be saved', async () => {
    await openReminders(['water']);
    await pressButton(/^Drink water, 2:00/);

    await pressControl('radio', '5');

    expect(screen.getByText('You already have a reminder at this time.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('Undo restores a removed water time', async () => {
    const name = /^Drink water, 2:00/;
    await openReminders(['water']);
    await pressButton(name);
    await pressButton('Remove');
    expect(screen.queryByRole('button', { name })).toBeNull();

    await pressButton('Undo');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('a press', () => {
  test.each([
    ['meals', { name: 'LogFood', params: { date: TODAY, slot: 'dinner' } }],
    ['verse', { name: 'DailyVerse' }],
    ['milestone', { name: 'Milestone', params: { milestone: 7 } }],
    ['plan', { name: 'Plan', params: { date: '2027-01-18' } }],
  ])('on channel %s launches the app at %j', async (channelId, expectedRoute) => {
    const services = await openReminders(REMINDER_KINDS, {
      slices: { streak: buildStreak(6, TODAY) },
    });
    screen.unmount();
    await (await openRuntime(services)).close();
    const notification = services.notifications.deliverNext(channelId);
    services.clock.setNow(new Date(notification.timestampMs));

    services.notifications.pressNotification(notification);
    await renderApp({ services });

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('on a water reminder returns the running app to Home', async () => {
    const { notifications } = await openReminders(['water']);

    await act(async () => notifications.pressNotification(notifications.deliverNext('water')));

    expect(getCurrentRouteName()).toBe('Home');
    expect(navigationRef.canGoBack()).toBe(false);
  });
});

test('Delete all data, with reminders on and an analysis in flight, leaves no file, photo or notification', async () => {
  const services = await createPhotoServices([buildPendingPhoto()], {
    slices: { reminders: { enabledKinds: [...REMINDER_KINDS] } },
  });
  const { appLifecycle, backend, fileSystem, notifications } = services;
  let sendResponse;
  backend.setResponder('analyseMeal', () => new Promise(resolve => (sendResponse = resolve)));
  await renderApp({ services });
  await advanceTime(SYNC_DELAY_MS);
  expect(notifications.deliverNext('water')).toBeDefined();
  await navigateTo('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');

  await pressButton('Delete everything');
  sendResponse(Response.json(buildAnalysisResponse()));
  await act(async () => appLifecycle.enterForeground());
  await advanceTime(120_000);

  expect(getCurrentRouteName()).toBe('Welcome');
  expect([...fileSystem.files.keys()]).toEqual([]);
  expect([...notifications.scheduled.values(), ...notifications.displayed]).toEqual([]);
});
