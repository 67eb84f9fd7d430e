// Writes the app icons, launch images and notification icon from src/constants/brandMark.ts.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { BROWSER_OPTIONS } from '../e2e/support/browser';
import { BRAND_MARK } from '../src/constants/brandMark';
import { THEMES } from '../src/constants/themes';

const { brand, gold, onBrand } = THEMES.light.colors;
const MARK_SIZE = 100;

const ANDROID_DRAWABLES = [
  // The padding keeps the mark inside the 66 dp safe zone of a 108 dp adaptive icon.
  { name: 'ic_launcher_foreground', sizeDp: 108, padding: 30, sproutColor: gold },
  { name: 'ic_launcher_monochrome', sizeDp: 108, padding: 30, sproutColor: onBrand },
  { name: 'ic_notification', sizeDp: 24, padding: -8, sproutColor: onBrand },
];
const IOS_IMAGES = [
  { path: 'AppIcon.appiconset/icon.png', sizePx: 1024 },
  { path: 'LaunchMark.imageset/mark.png', sizePx: 480 },
];

function writeAndroidDrawables(): void {
  for (const { name, sizeDp, padding, sproutColor } of ANDROID_DRAWABLES) {
    const viewportSize = MARK_SIZE + 2 * padding;
    writeFileSync(
      `android/app/src/main/res/drawable/${name}.xml`,
      `<!-- Output of \`npm run icons\`. Do not edit. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}" android:viewportHeight="${viewportSize}">
    <group android:translateX="${padding}" android:translateY="${padding}">
        <path android:fillColor="${sproutColor}" android:pathData="${BRAND_MARK.sproutPath}" />
        <path android:fillColor="${onBrand}" android:pathData="${BRAND_MARK.bowlPath}" />
    </group>
</vector>
`,
    );
  }
}

async function writeIosImages(): Promise<void> {
  const browser = await chromium.launch(BROWSER_OPTIONS);
  for (const { path, sizePx } of IOS_IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`<body style="margin: 0; background: ${brand}">
      <svg viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}" style="display: block">
        <path fill="${gold}" d="${BRAND_MARK.sproutPath}" />
        <path fill="${onBrand}" d="${BRAND_MARK.bowlPath}" />
      </svg></body>`);
    await page.screenshot({ path: `ios/GoodPortion/Images.xcassets/${path}` });
  }
  await browser.close();
}

writeAndroidDrawables();
void writeIosImages();
