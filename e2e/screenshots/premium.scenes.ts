import type { Page } from '@playwright/test';

import { clickButton, mockFunction, navigateTo } from '../support/preview';
import { defineScenes, type Scene } from '../support/scenes';

const offer: Scene = { data: {}, route: ['Premium'] };

async function subscribeUntilText(page: Page, expectedText: string) {
  await clickButton(page, 'Subscribe');
  await page.getByText(expectedText).waitFor();
}

function buildPaymentScene(paymentResult: string, expectedText: string): Scene {
  return {
    ...offer,
    options: { 'Next payment': paymentResult },
    prepare: page => subscribeUntilText(page, expectedText),
  };
}

function buildServerErrorScene(status: number, code: string, expectedText: string): Scene {
  return {
    ...offer,
    async prepare(page) {
      await mockFunction(page, 'verifyPurchase', { status, json: { code, message: code } });
      await subscribeUntilText(page, expectedText);
    },
  };
}

function buildEntitlementScene(premium: boolean, expiresAt: string): Scene {
  return { ...offer, data: { slices: { entitlement: { premium, expiresAt } } } };
}

defineScenes('premium', {
  offer,
  loading: {
    data: {},
    async prepare(page) {
      await page.evaluate(() => {
        window.previewDriver.services.billing.getProducts = () => new Promise(() => {});
      });
      await navigateTo(page, 'Premium');
    },
  },
  unreachable: { ...offer, options: { Store: 'Unreachable' } },
  purchasing: {
    ...offer,
    async prepare(page) {
      await mockFunction(page, 'verifyPurchase');
      await clickButton(page, 'Subscribe');
    },
  },
  cancelled: buildPaymentScene('Cancelled', 'Purchase cancelled'),
  refused: buildPaymentScene('Refused', 'The payment did not go through'),
  pending: buildPaymentScene('Pending', 'Waiting for approval'),
  'awaiting-verification': buildServerErrorScene(503, 'store_unavailable', 'Paid, and waiting'),
  rejected: buildServerErrorScene(403, 'purchase_rejected', 'We could not confirm this purchase'),
  active: buildEntitlementScene(true, '2027-02-12T12:00:00.000Z'),
  expired: buildEntitlementScene(false, '2027-01-05T12:00:00.000Z'),
  'restore-not-found': { ...offer, prepare: page => clickButton(page, /^Restore purchases/) },
});
