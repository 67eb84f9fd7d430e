import { screen, userEvent } from '@testing-library/react-native';

import { selectProfile } from '../../src/store/profile/profileSlice';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

async function pressContinue(pressCount = 1) {
  for (let index = 0; index < pressCount; index += 1) {
    await pressButton('Continue');
  }
}

async function openBodyQuestion(locale = 'en-GB') {
  const app = await renderApp({ isFreshInstall: true, locale });
  await pressButton('Get started');
  await pressContinue();
  return app;
}

async function answerActivityAndGoal() {
  await pressControl('radio', /^Moderately active/);
  await pressContinue();
  await pressControl('checkbox', /^Maintain/);
  await pressContinue();
}

async function answerBodyAndSkipAbout() {
  await enterText('Weight', '70');
  await enterText('Height', '170');
  await pressContinue(2);
}

async function openTargetsStep() {
  const app = await openBodyQuestion();
  await answerBodyAndSkipAbout();
  await answerActivityAndGoal();
  await pressContinue(4);
  return app;
}

test('check 1: onboarding with 70 kg, moderate and maintain shows a water goal of 2,800 ml', async () => {
  await openTargetsStep();

  expect(screen.getByText('2,800 ml')).toBeOnTheScreen();
});

test('opens on Home with the edited calorie target after a relaunch', async () => {
  const { services } = await openTargetsStep();
  await enterText('Calories', '2,000');
  await pressButton('Start my first day');

  await relaunchApp(services);

  expect(screen.getByRole('progressbar', { name: 'Calories' })).toHaveAccessibilityValue({
    text: '0 of 2,000 kcal',
  });
});

test('stores every answer, converted from imperial units', async () => {
  const { store } = await openBodyQuestion('en-US');
  await enterText('Weight', '154 lbs');
  await enterText('Height, feet', '5');
  await enterText('Inches', '7');
  await pressContinue();
  await enterText('Birth year', '1990');
  await pressControl('radio', 'Female');
  await pressContinue();
  await answerActivityAndGoal();
  await pressControl('checkbox', 'Peanut');
  await enterText('Anything else', 'Dairy, kiwi');
  await pressContinue();
  await pressControl('checkbox', /^No pork/);
  await pressContinue();
  await pressButton('Increase household size');
  await enterText('Grocery budget per week', '$135.50');
  await pressContinue();
  await pressControl('radio', /^Warrior/);
  await pressContinue();

  await pressButton('Start my first day');

  expect(selectProfile(store.getState())).toMatchObject({
    units: 'imperial',
    weightKg: expect.closeTo(69.85),
    heightCm: expect.closeTo(170.18),
    birthYear: 1990,
    sex: 'female',
    activity: 'moderate',
    goals: ['maintain'],
    allergies: ['peanut', 'milk', 'kiwi'],
    preferences: ['no_pork'],
    householdSize: 2,
    budgetPerWeek: 13_550,
    coachId: 'warrior',
  });
});

test('shows the allowed range for a weight of 7 kg', async () => {
  await openBodyQuestion();
  await enterText('Weight', '7');

  await pressContinue();

  expect(screen.getByText('Enter a number from 25 to 350.')).toBeOnTheScreen();
});

test('keeps 154 lb after the units are switched to metric and back', async () => {
  await openBodyQuestion('en-US');
  await enterText('Weight', '154');

  await pressControl('radio', 'kg and cm');
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('69.9');
  await pressControl('radio', 'lb and ft');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('154');
});

test('keeps typed text after a step back and forward', async () => {
  await openBodyQuestion();
  await enterText('Weight', '70');

  await pressButton('Back');
  await pressContinue();

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('70');
});

describe('the second tap of a double tap on Continue', () => {
  test('does not skip the allergies', async () => {
    await openBodyQuestion();
    await answerBodyAndSkipAbout();
    await answerActivityAndGoal();

    await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Any food allergies?' })).toBeOnTheScreen();
  });

  test('does not skip the targets', async () => {
    await openTargetsStep();

    await userEvent.press(screen.getByRole('button', { name: 'Start my first day' }));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Your daily portion' })).toBeOnTheScreen();
  });
});
