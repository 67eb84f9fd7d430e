import { act, screen } from '@testing-library/react-native';

import { TODAY } from '../../../dev/sampleData/builders';
import { buildSampleFast } from '../../../dev/sampleData/fasts';
import { enterText, navigateTo, pressButton, renderApp } from '../../../test/support/renderApp';
import type { TestOptions } from '../../../test/support/testServices';
import { selectFoodEntries } from '../../store/diary/diarySelectors';
import { updateProfile } from '../../store/profile/profileThunks';

const profile = { allergies: ['peanut', 'milk'] };

async function enterManualFood(name: string, options: TestOptions = { profile }) {
  const app = await renderApp(options);
  await navigateTo('ManualEntry', { date: TODAY, slot: 'lunch' });
  await enterText('Name', name);
  return app;
}

async function quickLogPeanutButter() {
  const app = await renderApp({ profile });
  await navigateTo('LogFood', { date: TODAY });
  await enterText(/^Search/, 'peanut butter');
  await pressButton(/^Add Peanut butter$/);
  return app;
}

function isSaveEnabled() {
  return screen.queryByRole('button', { name: 'Add to lunch', disabled: false }) !== null;
}

test('enables Save only after the warning is acknowledged', async () => {
  await enterManualFood('Chicken satay');
  expect(isSaveEnabled()).toBe(false);

  await pressButton('I understand');

  expect(isSaveEnabled()).toBe(true);
});

test('disables Save again when an edit adds another allergen', async () => {
  await enterManualFood('Chicken satay');
  await pressButton('I understand');

  await enterText('Name', 'Chicken satay with yogurt');

  expect(isSaveEnabled()).toBe(false);
});

test('names the household member whose allergy is affected', async () => {
  const members = [{ id: 'member-1', name: 'Noah', portionFactor: 1, allergies: ['sesame'] }];

  await enterManualFood('Hummus', { slices: { household: { members } } });

  expect(screen.getByRole('alert')).toHaveTextContent(/Contains sesame.*Affects Noah/);
});

test('checks the food again when the allergy list changes', async () => {
  const { store } = await enterManualFood('Kiwi');

  act(() => store.dispatch(updateProfile({ allergies: ['kiwis'] })));

  expect(screen.getByRole('alert')).toHaveTextContent(/Contains kiwis/);
});

test('one-tap logging saves nothing when the warning is cancelled', async () => {
  const { store } = await quickLogPeanutButter();

  await pressButton('Cancel');

  expect(selectFoodEntries(store.getState(), TODAY)).toEqual([]);
});

test('one-tap logging saves the food after the warning is confirmed', async () => {
  const { store } = await quickLogPeanutButter();

  await pressButton('Add anyway');

  expect(selectFoodEntries(store.getState(), TODAY)).toMatchObject([
    { allergensDetected: ['peanut'] },
  ]);
});

test('marks a food that a fast excludes without disabling Save', async () => {
  await enterManualFood('Roast chicken', {
    slices: { fasts: { fasts: [buildSampleFast('daniel')] } },
  });

  expect(screen.getByText(/You set aside meat/)).toBeOnTheScreen();
  expect(isSaveEnabled()).toBe(true);
});
