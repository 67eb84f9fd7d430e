import { expect, test, type Page } from '@playwright/test';

import { buildEntry, buildItem, buildWeightEntry, NOW } from '../dev/sampleData/builders';

import { clickButton, openPreview } from './support/preview';

/** The middle one of the seven days that end on the date of NOW. */
const DATE = '2027-01-09';
/** The centre of the plot as a share of the chart's width; the y-axis labels shift it right. */
const PLOT_CENTRE_RATIO = 0.55;

async function openChart(page: Page, name: RegExp) {
  const foods = [
    buildEntry({ date: DATE, items: [buildItem({ name: 'Saturday stew' })] }),
    // Without an entry, the next day would offer to copy the stew.
    buildEntry({ date: '2027-01-10' }),
  ];
  await openPreview(page, {
    now: NOW,
    data: { diary: { foods, weights: [buildWeightEntry({ date: DATE })] } },
  });
  await clickButton(page, 'Insights');
  const chart = page.getByRole('img', { name });
  await chart.scrollIntoViewIfNeeded();
  return chart.boundingBox();
}

for (const [chartName, name] of Object.entries({
  calorie: /Chart. Calories/,
  weight: /weigh-in/,
})) {
  test(`opens the Log on the day that is tapped in the ${chartName} chart`, async ({ page }) => {
    const { x, y, width, height } = await openChart(page, name);

    await page.mouse.click(x + width * PLOT_CENTRE_RATIO, y + height / 2);

    await expect(page.getByText('Saturday stew')).toBeVisible();
  });
}
