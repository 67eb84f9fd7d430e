import { expect, test, type Page } from '@playwright/test';

import type { PreviewSetup } from '../../dev/preview/previewDriver';
import { NOW } from '../../dev/sampleData/builders';
import type { StoredData } from '../../dev/sampleData/storedData';
import { MAX_FONT_SCALE } from '../../src/constants/typography';
import { THEME_NAMES, type ThemeName } from '../../src/domain/profile/profile';

import { applyFontScale, findControlViolations } from './accessibility';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './browser';
import { navigateTo, openPreview } from './preview';

const OUTPUT_DIRECTORY = 'build/screenshots';
const RENDER_DELAY_MS = 300;
const MAX_FULL_HEIGHT = 2600;

/** One state of one screen. */
export interface Scene extends PreviewSetup {
  /** Replaces `data` at the small viewport, with long names and large numbers. */
  stressData?: StoredData;
  route?: [routeName: string, params?: object];
  /** Enables animations, which are otherwise skipped through the reduce-motion setting. */
  isAnimated?: boolean;
  /** Performs the actions that lead to the state, and waits for it. */
  prepare?: (page: Page) => Promise<unknown>;
}

async function openScene(
  page: Page,
  { now = NOW, data, options, route, isAnimated, prepare }: Scene,
) {
  await page.emulateMedia({ reducedMotion: isAnimated ? 'no-preference' : 'reduce' });
  await openPreview(page, { now, data, options });
  if (route) {
    await navigateTo(page, ...route);
  }
  await prepare?.(page);
}

async function applyTheme(page: Page, theme: ThemeName) {
  await page.emulateMedia({ colorScheme: theme === 'light' ? 'light' : 'dark' });
  await page.evaluate(name => window.previewDriver.setTheme(name), theme);
}

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

/** Returns the height that the scroll view at the centre of the viewport hides. */
function measureHiddenHeight(page: Page) {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

async function saveFullHeightScreenshot(page: Page, name: string) {
  const hiddenHeight = await measureHiddenHeight(page);
  if (hiddenHeight > 0) {
    const height = Math.min(PHONE_VIEWPORT.height + hiddenHeight, MAX_FULL_HEIGHT);
    await page.setViewportSize({ width: PHONE_VIEWPORT.width, height });
    await saveScreenshot(page, name);
  }
}

/** Writes AREA/SCENE.VARIANT.png for each theme, the full height, the small phone and 200% text. */
export function defineScenes(area: string, scenes: Record<string, Scene>) {
  for (const [sceneName, scene] of Object.entries(scenes)) {
    const name = `${area}/${sceneName}`;
    test(name, async ({ page }) => {
      await openScene(page, scene);
      for (const theme of THEME_NAMES) {
        await applyTheme(page, theme);
        await saveScreenshot(page, `${name}.${theme}`);
      }
      expect.soft(await findControlViolations(page)).toEqual([]);
      await applyTheme(page, 'light');
      await saveFullHeightScreenshot(page, `${name}.full`);
      if (!scene.stressData) {
        await page.setViewportSize(SMALL_PHONE_VIEWPORT);
        await saveScreenshot(page, `${name}.small`);
      }
      await page.setViewportSize(PHONE_VIEWPORT);
      await applyFontScale(page, MAX_FONT_SCALE);
      await saveScreenshot(page, `${name}.large_text`);
    });
    if (scene.stressData) {
      test(`${name} with stressData`, async ({ page }) => {
        await page.setViewportSize(SMALL_PHONE_VIEWPORT);
        await openScene(page, { ...scene, data: scene.stressData });
        await saveScreenshot(page, `${name}.small`);
      });
    }
  }
}
