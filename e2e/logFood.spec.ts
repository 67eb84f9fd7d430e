import { expect, test, type Page } from '@playwright/test';

import { buildEntry, buildItem, NOW, TODAY, YESTERDAY } from '../dev/sampleData/builders';
import type { StoredData } from '../dev/sampleData/storedData';
import { getMonthKey } from '../src/domain/common/dates';
import { addEntryUses } from '../src/domain/food/recentFoods';
import { diaryMonthFormat } from '../src/storage/diaryFiles';
import { decodeFile } from '../src/storage/fileFormat';
import { getDiaryMonthPath } from '../src/storage/paths';

import { clickButton, openPreview } from './support/preview';

/** Opens Home and returns the only two actions of a user, each of which increments `actionCount`. */
async function openHome(page: Page, data: StoredData = {}) {
  await openPreview(page, { now: NOW, data });
  await page.context().setOffline(true);
  return {
    actionCount: 0,
    async tapButton(name: string) {
      this.actionCount += 1;
      await clickButton(page, name);
    },
    /** Types into the field that already has the focus, so no uncounted tap selects it. */
    async typeText(text: string) {
      this.actionCount += 1;
      await expect(page.getByRole('textbox')).toBeFocused();
      await page.keyboard.type(text);
    },
  };
}

async function readSavedEntries(page: Page) {
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  const text = await page.evaluate(
    async path => {
      await window.previewDriver.flushWrites();
      return window.previewDriver.services.fileSystem.readText(path);
    },
    getDiaryMonthPath(getMonthKey(TODAY)),
  );
  return decodeFile(diaryMonthFormat, text)[TODAY].foods;
}

test('logs 170 g Greek yogurt with 120 g honey in 3 actions', async ({ page }) => {
  const user = await openHome(page);

  await user.tapButton('Log food');
  await user.typeText('170 g Greek yogurt with 120 g honey');
  await user.tapButton('Add to lunch');

  const [entry] = await readSavedEntries(page);
  expect(entry.items).toMatchObject([
    { name: expect.stringMatching(/greek yog/i), grams: 170 },
    { name: 'Honey', grams: 120, nutrients: { kcal: 364.8 } },
  ]);
  expect(user.actionCount).toBe(3);
});

test('logs banana with peanut butter at default portions in 3 actions', async ({ page }) => {
  const user = await openHome(page);

  await user.tapButton('Log food');
  await user.typeText('banana with peanut butter');
  await user.tapButton('Add to lunch');

  const [entry] = await readSavedEntries(page);
  expect(entry.items).toMatchObject([
    { name: 'Banana', grams: 118 },
    { name: 'Peanut butter', portion: { label: 'tbsp' } },
  ]);
  expect(user.actionCount).toBe(3);
});

test('logs 450 kcal in 3 actions', async ({ page }) => {
  const user = await openHome(page);

  await user.tapButton('Log food');
  await user.typeText('450');
  await user.tapButton('Add to lunch');

  expect(await readSavedEntries(page)).toMatchObject([{ slot: 'lunch', totals: { kcal: 450 } }]);
  expect(user.actionCount).toBe(3);
});

test('logs a recent food at its last portion in 2 actions', async ({ page }) => {
  const previousEntry = buildEntry({ date: YESTERDAY, items: [buildItem({ grams: 180 })] });
  const user = await openHome(page, {
    slices: { recents: { foods: addEntryUses([], previousEntry) } },
  });

  await user.tapButton('Log food');
  await user.tapButton('Add White rice');

  expect(await readSavedEntries(page)).toMatchObject([
    { items: [{ name: 'White rice', grams: 180 }] },
  ]);
  expect(user.actionCount).toBe(2);
});
