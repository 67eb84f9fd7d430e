import { buildEntry, buildItem, buildWaterEntry, TODAY } from '../../dev/sampleData/builders';
import { buildAthleteData, buildStreak } from '../../dev/sampleData/sampleProfiles';
import { clickButton, navigateTo } from '../support/preview';
import { defineScenes } from '../support/scenes';

defineScenes('home', {
  empty: { data: {} },
  filled: {
    data: buildAthleteData(TODAY, 2),
    stressData: {
      profile: { nickname: 'Maher-shalal-hash-baz the Tall' },
      targets: { kcal: 6000, proteinG: 350, carbsG: 1000, fatG: 200, waterMl: 5000 },
      slices: { streak: buildStreak(3650, TODAY) },
      diary: {
        foods: [
          buildEntry({
            items: [
              buildItem({
                nutrients: { kcal: 18_888, proteinG: 888, carbsG: 2888, fatG: 888, micros: {} },
              }),
            ],
          }),
        ],
        water: [buildWaterEntry({ ml: 10_250 })],
      },
    },
  },
  'write-failed': {
    data: {},
    async prepare(page) {
      await page.evaluate(() => {
        window.previewDriver.services.fileSystem.writeText = () =>
          Promise.reject(new Error('ENOSPC'));
      });
      await clickButton(page, /250/);
    },
  },
  'corrupt-file': { data: { files: { 'data/diary-2027-01.json': btoa('{') } } },
  'newer-data': {
    data: {},
    async prepare(page) {
      await page.evaluate(() =>
        window.previewDriver.services.fileSystem.writeText(
          'data/faith.json',
          '{"schemaVersion":99}',
        ),
      );
      await page.reload();
      await page.getByText('Please update the app').waitFor();
      // The screen stays, and the driver's setTheme can open the store again.
      await page.evaluate(() =>
        window.previewDriver.services.fileSystem.deletePath('data/faith.json'),
      );
    },
  },
  recovery: {
    data: {},
    async prepare(page) {
      await page.evaluate(() => {
        window.previewDriver.services.deviceInfo.getAppVersion = () => {
          throw new Error('Injected render error');
        };
      });
      await navigateTo(page, 'Settings');
    },
  },
});
