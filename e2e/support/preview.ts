import type { Page } from '@playwright/test';

import type { PreviewSetup } from '../../dev/preview/previewDriver';
import { toLocalDate } from '../../src/domain/common/dates';
import type { FunctionName } from '../../src/services/functions.service';

const START_TIMEOUT_MS = 80_000;

/**
 * Opens the app. Without `setup.data` it is a fresh install; `data: {}` is a new profile.
 * Without `setup.now` it is midday of the system date, so that no test crosses midnight.
 */
export async function openPreview(page: Page, setup: PreviewSetup = {}) {
  // Blocks Metro's hot reload, which would restart the app during a test.
  await page.routeWebSocket(/.*/, () => {});
  const now = setup.now ?? `${toLocalDate(new Date())}T12:00`;
  await page.addInitScript(`window.previewSetup = ${JSON.stringify({ ...setup, now })};`);
  const pageError = new Promise((_resolve, reject) => page.once('pageerror', reject));
  await Promise.race([pageError, page.goto('/app.html').then(() => waitUntilReady(page))]);
}

async function waitUntilReady(page: Page) {
  await page.waitForFunction(() => window.previewDriver?.isReady(), undefined, {
    timeout: START_TIMEOUT_MS,
  });
}

export async function reloadPreview(page: Page) {
  await page.evaluate(() => window.previewDriver.flushWrites());
  await page.reload();
  await waitUntilReady(page);
}

export function navigateTo(page: Page, routeName: string, params?: object) {
  return page.evaluate(route => window.previewDriver.navigate(route.routeName, route.params), {
    routeName,
    params,
  });
}

/** Selects `option` of the dev panel control `label`. */
export function selectDevOption(page: Page, label: string, option: string) {
  return page.evaluate(
    control => window.previewDriver.selectOption(control.label, control.option),
    { label, option },
  );
}

/** Clicks the match on the topmost screen or sheet. A string `name` must match exactly. */
export function clickControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function clickButton(page: Page, name: string | RegExp) {
  return clickControl(page, 'button', name);
}

/** Replaces the response of one function for this page. Without `response` it never answers. */
export function mockFunction(
  page: Page,
  name: FunctionName,
  response?: { status?: number; json: object },
) {
  return page.route(
    new RegExp(`/us-central1/${name}`),
    route =>
      response && route.fulfill({ ...response, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}
