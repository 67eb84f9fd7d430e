import { REMINDER_KINDS, toMinuteOfDay } from '../../src/domain/reminders/reminderSettings';
import { clickButton, clickControl, navigateTo } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

const enabledKinds = [...REMINDER_KINDS];
const disabled: Scene = { data: {}, route: ['Reminders'] };
const enabled: Scene = { ...disabled, data: { slices: { reminders: { enabledKinds } } } };
const waterTimes = [8, 10, 11, 12, 14, 16, 20, 22].map(hour => toMinuteOfDay(hour, 45));

defineScenes('reminders', {
  disabled,
  enabled: {
    ...enabled,
    stressData: {
      profile: { units: 'imperial' },
      slices: { reminders: { enabledKinds: ['plan'], planWeekday: 5 } },
    },
  },
  'water-limit': {
    ...disabled,
    data: { slices: { reminders: { enabledKinds: ['water'], waterTimes } } },
    stressData: { slices: { reminders: { enabledKinds, waterTimes } } },
    prepare: page => page.getByRole('button', { name: /10:45\sPM/ }).scrollIntoViewIfNeeded(),
  },
  'nothing-due': { ...disabled, data: { slices: { reminders: { enabledKinds: ['milestone'] } } } },
  denied: { ...enabled, options: { Notifications: 'Denied' } },
  undetermined: { ...enabled, options: { Notifications: 'Not asked' } },
  'time-12-hour': { ...enabled, prepare: page => clickButton(page, /^Dinner, /) },
  'time-24-hour': {
    data: enabled.data,
    async prepare(page) {
      await page.evaluate(() => {
        window.previewDriver.services.deviceInfo.getLocale = () => 'en-GB';
      });
      await navigateTo(page, 'Reminders');
      await clickButton(page, /^Dinner, /);
    },
  },
  'time-weekly': { ...enabled, prepare: page => clickButton(page, /^Weekly plan email, /) },
  'time-duplicate': {
    ...enabled,
    async prepare(page) {
      await clickButton(page, /^Drink water, 2:00/);
      await clickControl(page, 'radio', '5');
    },
  },
});
