import type { FileChooser, Page } from '@playwright/test';

import { clickButton } from './preview';

/** Exports a backup from Settings and returns the path of the downloaded file. */
export async function downloadBackup(page: Page) {
  const download = page.waitForEvent('download');
  await clickButton(page, /^Export a backup/);
  return (await download).path();
}

export async function chooseBackup(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, /^Restore (from )?a backup/);
  await (await chooser).setFiles(file);
}
