import { answerOnboarding, ONBOARDING_ANSWERS } from '../support/onboarding';
import { clickButton } from '../support/preview';
import { defineScenes } from '../support/scenes';

defineScenes('onboarding', {
  welcome: {},
  ...Object.fromEntries(
    Object.keys(ONBOARDING_ANSWERS).map(step => [
      step,
      { prepare: page => answerOnboarding(page, step) },
    ]),
  ),
  invalid: {
    async prepare(page) {
      await answerOnboarding(page, 'name');
      await clickButton(page, 'Continue');
      await page.getByLabel('Weight').fill('15');
      await clickButton(page, 'Continue');
    },
  },
});
