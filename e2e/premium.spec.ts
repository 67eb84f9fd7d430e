import { expect, test, type Page } from '@playwright/test';

import { decodePremiumClaim } from '../test/support/idToken';

import { clickButton, navigateTo, openPreview, selectDevOption } from './support/preview';

async function readPremiumClaim(page: Page) {
  const idToken = await page.evaluate(() => window.previewDriver.services.auth.getIdToken());
  return decodePremiumClaim(idToken);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { data: {} });
  await navigateTo(page, 'Premium');
  await clickButton(page, 'Subscribe');
  await page.getByRole('heading', { name: 'You have Premium' }).waitFor();
});

test('a purchase puts the claim in the ID token that the app sends', async ({ page }) => {
  expect(await readPremiumClaim(page)).toBeGreaterThan(Date.now());
});

test('an expiry removes the claim from the ID token', async ({ page }) => {
  await selectDevOption(page, 'Subscription', 'Expire');
  await page.getByRole('heading', { name: 'Premium has ended' }).waitFor();

  expect(await readPremiumClaim(page)).toBeUndefined();
});
