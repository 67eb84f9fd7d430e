import { expect, test, type Page } from '@playwright/test';

import { NOW } from '../dev/sampleData/builders';
import { SAMPLE_RECORDS } from '../dev/sampleData/sampleProducts';

import { scanCode } from './support/barcode';
import { clickButton, openPreview, reloadPreview, selectDevOption } from './support/preview';

const LONG_PRESS_MS = 900;

function openScanner(page: Page) {
  return page
    .getByRole('button', { name: 'Log food', exact: true })
    .click({ delay: LONG_PRESS_MS });
}

/** Records the page's input events. Each press is one action, and so is each run of keystrokes. */
function recordActions(page: Page) {
  return page.evaluateHandle(() => {
    const actions: string[] = [];
    addEventListener('pointerdown', () => actions.push('press'), true);
    addEventListener('keydown', () => actions.at(-1) === 'type' || actions.push('type'), true);
    return actions;
  });
}

test.beforeEach(({ page }) => openPreview(page, { now: NOW, data: {} }));

test('logs a scanned product with a typed quantity from Home in 3 actions', async ({ page }) => {
  const actions = await recordActions(page);

  await openScanner(page);
  await scanCode(page, SAMPLE_RECORDS.peanutButter.code);
  await page.waitForFunction(() => getSelection()?.toString() === '1');
  await page.keyboard.type('2.5');
  await clickButton(page, 'Add to lunch');

  await expect(page.getByRole('progressbar', { name: 'Calories' })).toHaveAttribute(
    'aria-valuetext',
    /^480 of/,
  );
  expect(await actions.jsonValue()).toEqual(['press', 'type', 'press']);
});

test('logs a previously scanned bottle offline after a restart', async ({ page }) => {
  await openScanner(page);
  await scanCode(page, SAMPLE_RECORDS.waterMultipack.code);
  await clickButton(page, 'Done');
  await reloadPreview(page);
  await selectDevOption(page, 'Network', 'Offline');

  await openScanner(page);
  await scanCode(page, SAMPLE_RECORDS.waterMultipack.code);
  await clickButton(page, 'Done');

  await expect(page.getByRole('progressbar', { name: 'Water' })).toHaveAttribute(
    'aria-valuetext',
    /^1,000 of/,
  );
});
