import { expect, type Page } from '@playwright/test';

import { clickButton, clickControl } from './preview';

/** The actions that answer each onboarding step, in order. */
export const ONBOARDING_ANSWERS: Record<string, (page: Page) => Promise<unknown>> = {
  name: page => page.getByLabel('Name or nickname').fill('Ruth'),
  async body(page) {
    await clickControl(page, 'radio', 'kg and cm');
    await page.getByLabel('Weight').fill('70');
    await page.getByLabel('Height').fill('170');
  },
  about: page => clickControl(page, 'radio', 'Female'),
  activity: page => clickControl(page, 'radio', /^Moderately active/),
  goals: page => clickControl(page, 'checkbox', /^Maintain/),
  allergies: page => clickControl(page, 'checkbox', 'Peanut'),
  diet: page => clickControl(page, 'checkbox', /^No pork/),
  household: page => clickButton(page, 'Increase household size'),
  coach: page => clickControl(page, 'radio', /^Scripture/),
  targets: page => expect(page.getByText('2,800 ml')).toBeVisible(),
};

/** Goes from Welcome to `lastStep` and answers it. */
export async function answerOnboarding(page: Page, lastStep = 'targets') {
  await clickButton(page, 'Get started');
  for (const [step, answerStep] of Object.entries(ONBOARDING_ANSWERS)) {
    await answerStep(page);
    if (step === lastStep) {
      return;
    }
    await clickButton(page, 'Continue');
  }
}
