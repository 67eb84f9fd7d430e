import type { Page } from '@playwright/test';

/** Waits until the camera runs, then shows it one frame with `code`. */
export async function scanCode(page: Page, code: string) {
  await page.getByRole('button', { name: 'Turn the torch on' }).waitFor();
  await page.evaluate(text => window.previewDriver.services.barcodeScanner.scanCode(text), code);
}
