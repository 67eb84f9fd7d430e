import { expect, test, type Page } from '@playwright/test';

import { buildEntry, NOW } from '../dev/sampleData/builders';

import { swipeElement } from './support/gestures';
import { clickButton, clickControl, openPreview, reloadPreview } from './support/preview';

const SWIPE_DISTANCE = 160;
const LONG_PRESS_DURATION_MS = 1000;

async function openLogTab(page: Page, now = NOW) {
  await openPreview(page, { now, data: { diary: { foods: [buildEntry()] } } });
  await clickControl(page, 'tab', 'Log');
}

function getEntryRow(page: Page) {
  return page.getByRole('button', { name: /^White rice/ });
}

test('an entry deleted with a swipe stays deleted after a reload', async ({ page }) => {
  await openLogTab(page);

  await swipeElement(getEntryRow(page), -SWIPE_DISTANCE);
  await clickButton(page, 'Delete');
  await reloadPreview(page);
  await clickControl(page, 'tab', 'Log');

  await expect(page.getByText('No meals logged yet')).toBeVisible();
});

test('a swipe and Edit open the entry detail', async ({ page }) => {
  await openLogTab(page);

  await swipeElement(getEntryRow(page), -SWIPE_DISTANCE);
  await clickButton(page, 'Edit');

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('White rice');
});

test('a long press reveals the actions of a row', async ({ page }) => {
  await openLogTab(page);

  await getEntryRow(page).click({ delay: LONG_PRESS_DURATION_MS });
  await clickButton(page, 'Delete');

  await expect(page.getByText('Deleted White rice')).toBeVisible();
});

test('a swipe closes the row that was open', async ({ page }) => {
  const foods = [buildEntry(), buildEntry({ name: 'Soup' })];
  await openPreview(page, { now: NOW, data: { diary: { foods } } });
  await clickControl(page, 'tab', 'Log');
  await swipeElement(getEntryRow(page), -SWIPE_DISTANCE);

  await swipeElement(page.getByRole('button', { name: /^Soup/ }), -SWIPE_DISTANCE);

  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(1);
  await clickButton(page, 'Delete');
  await expect(page.getByText('Deleted Soup')).toBeVisible();
});

test('a swipe to the right on the week strip selects the previous week', async ({ page }) => {
  await openLogTab(page);

  await swipeElement(page.getByRole('button', { name: /^Wednesday, January 13/ }), SWIPE_DISTANCE);

  await expect(page.getByRole('heading', { name: 'Tue, Jan 5' })).toBeVisible();
});

test.describe('at UTC+2', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('the diary shows 26 April at 00:30 on 26 April', async ({ page }) => {
    await openLogTab(page, '2027-04-25T22:30:00Z');

    await expect(page.getByRole('button', { name: 'Monday, April 26, Today' })).toHaveAttribute(
      'aria-selected',
      'true',
    );
  });
});

test.describe('at UTC-6', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('the calendar selects the date that is pressed', async ({ page }) => {
    await openLogTab(page, '2027-02-01T08:00:00');

    await clickButton(page, 'February, choose a date');
    await clickButton(page, 'Previous month');
    await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();
    await clickButton(page, 'Tuesday, January 12');

    await expect(getEntryRow(page)).toBeVisible();
  });
});
