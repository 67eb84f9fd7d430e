import { expect, test, type Page } from '@playwright/test';

import { answerOnboarding } from './support/onboarding';
import { clickButton, openPreview, reloadPreview } from './support/preview';

/** An APP1 segment whose GPS directory states latitude 51° 30′ 0″ N. */
const GEOTAG_SEGMENT = Buffer.from(
  [
    'ffe10058457869660000', // Marker, length and "Exif"
    '4d4d002a00000008', // TIFF header
    '000188250004000000010000001a00000000', // IFD0 with the GPS directory's offset
    '000200010002000000024e000000', // GPSLatitudeRef
    '00020005000000030000003800000000', // GPSLatitude
    '00000033000000010000001e000000010000000000000001',
  ].join(''),
  'hex',
);

/** Returns a geotagged 3000 × 1500 JPEG whose left half is red and whose right half is blue. */
async function generatePhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 });
    const context = canvas.getContext('2d');
    ['red', 'blue'].forEach((color, index) => {
      context.fillStyle = color;
      context.fillRect(index * 1500, 0, 1500, 1500);
    });
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), GEOTAG_SEGMENT, jpeg.subarray(2)]);
}

async function openCropStep(page: Page) {
  await openPreview(page, { data: {} });
  return choosePhoto(page);
}

async function choosePhoto(page: Page) {
  await clickButton(page, 'Log food');
  await clickButton(page, 'Photo');
  await clickButton(page, 'Agree and continue');
  const buffer = await generatePhoto(page);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose from library'),
  ]);
  await fileChooser.setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
  const { x, y, width, height } = await page.getByRole('img', { name: 'Crop area' }).boundingBox();
  return { left: x, right: x + width, centerX: x + width / 2, centerY: y + height / 2 };
}

/** Presses Analyse and returns the base64 image of the request. */
async function submitCrop(page: Page): Promise<string> {
  const [request] = await Promise.all([
    page.waitForRequest(/analyseMeal/),
    clickButton(page, 'Analyse'),
  ]);
  return request.postDataJSON().imageBase64;
}

function inspectImage(page: Page, imageBase64: string) {
  return page.evaluate(async base64 => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const [red, , blue] = context.getImageData(width - 20, height / 2, 1, 1).data;
    return { width, height, rightEdgeColor: red > blue ? 'red' : 'blue' };
  }, imageBase64);
}

test('dragging the photo to the right sends its left half at 1,024 px', async ({ page }) => {
  const { left, right, centerY } = await openCropStep(page);

  await page.mouse.move(left + 20, centerY);
  await page.mouse.down();
  await page.mouse.move(right - 20, centerY, { steps: 12 });
  await page.mouse.up();

  expect(await inspectImage(page, await submitCrop(page))).toEqual({
    width: 1024,
    height: 1024,
    rightEdgeColor: 'red',
  });
});

test('a wide pinch zooms the crop to its maximum', async ({ page }) => {
  const { centerX, centerY } = await openCropStep(page);
  const session = await page.context().newCDPSession(page);

  for (let distance = 10; distance <= 170; distance += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 10 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({
        id,
        x: centerX + offset,
        y: centerY,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByText('4×')).toBeVisible();
});

test('the request for a geotagged photo has no EXIF', async ({ page }) => {
  await openCropStep(page);

  expect(Buffer.from(await submitCrop(page), 'base64').includes('Exif')).toBe(false);
});

test('after a fresh install, an analysed and saved photo is in the Log after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await answerOnboarding(page);
  await clickButton(page, 'Start my first day');
  await choosePhoto(page);
  await submitCrop(page);
  await clickButton(page, 'I understand');
  await clickButton(page, /^Save (to|as) /);
  await page.getByText('Meal saved').waitFor();

  await reloadPreview(page);
  await page.getByRole('tab', { name: 'Log' }).click();

  const row = page.getByRole('button', { name: /Grilled chicken breast/ });
  await expect(row.getByTestId('entry-photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await expect(row).not.toContainText('Ready to review');
});
