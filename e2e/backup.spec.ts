import { expect, test } from '@playwright/test';

import { buildEntry, NOW } from '../dev/sampleData/builders';

import { chooseBackup, downloadBackup } from './support/backup';
import { clickButton, navigateTo, openPreview, reloadPreview } from './support/preview';

test('a downloaded backup restores the diary after Delete all data', async ({ page }) => {
  await openPreview(page, { now: NOW, data: { diary: { foods: [buildEntry()] } } });
  await navigateTo(page, 'Settings');
  const backupPath = await downloadBackup(page);
  await clickButton(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Delete everything');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();

  await chooseBackup(page, backupPath);
  await clickButton(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await reloadPreview(page);

  await expect(page.getByRole('progressbar', { name: 'Calories' })).toHaveAttribute(
    'aria-valuetext',
    '130 of 2,100 kcal',
  );
});
