import { TODAY } from '../../dev/sampleData/builders';
import { buildAthleteData, buildStreak } from '../../dev/sampleData/sampleProfiles';
import { chooseBackup, downloadBackup } from '../support/backup';
import { clickButton } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

const data = buildAthleteData(TODAY, 20);
const settings: Scene = { data, route: ['Settings'] };
const stressData = {
  profile: {
    nickname: 'Maher-shalal-hash-baz the Tall',
    weightKg: 200.3,
    units: 'imperial',
    allergies: ['milk', 'peanut', 'tree_nuts', 'gluten', 'shellfish', 'passion fruit'],
    planEmail: 'a.very.long.address.for.the.weekly.plan@example.com',
  },
  slices: { streak: buildStreak(3650, TODAY) },
};

defineScenes('profile', {
  overview: { data, stressData, route: ['Tabs', { screen: 'Profile' }] },
  'edit-answer': { data, stressData, route: ['EditAnswer', { questionId: 'body' }] },
  targets: { data, route: ['MacroTargets'] },
  'targets-warnings': {
    data,
    route: ['MacroTargets'],
    prepare: page => page.getByRole('textbox', { name: 'Calories' }).fill('1000'),
  },
  'targets-invalid': {
    data,
    route: ['MacroTargets'],
    async prepare(page) {
      await page.getByRole('textbox', { name: 'Carbs' }).fill('2360');
      await clickButton(page, 'Save targets');
    },
  },
  'targets-discard': {
    data,
    route: ['MacroTargets'],
    async prepare(page) {
      await page.getByRole('switch').click();
      await clickButton(page, 'Back');
    },
  },
  settings: { ...settings, stressData },
  'plan-email': { ...settings, prepare: page => clickButton(page, /^Plan email/) },
  delete: { ...settings, prepare: page => clickButton(page, 'Delete all data') },
  'export-running': {
    ...settings,
    async prepare(page) {
      await page.evaluate(() => {
        window.previewDriver.services.sharing.shareFile = () => new Promise(() => {});
      });
      await clickButton(page, /^Export a backup/);
    },
  },
  'export-failed': {
    ...settings,
    async prepare(page) {
      await page.evaluate(() => {
        window.previewDriver.services.fileSystem.appendBase64 = () =>
          Promise.reject(new Error('ENOSPC'));
      });
      await clickButton(page, /^Export a backup/);
      await page.getByText('The export did not finish').waitFor();
    },
  },
  'restore-preview': {
    ...settings,
    async prepare(page) {
      await chooseBackup(page, await downloadBackup(page));
      await page.getByText('Restore this backup?').waitFor();
    },
  },
  'restore-failed': {
    ...settings,
    prepare: page =>
      chooseBackup(page, {
        name: 'notes.txt',
        mimeType: 'text/plain',
        buffer: Buffer.from('text'),
      }),
  },
  privacy: { data, route: ['Privacy'] },
  credits: { data, route: ['Credits'] },
});
