import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  getCurrentRouteName,
  navigateTo,
  pressButton,
  renderApp,
} from '../../test/support/renderApp';
import { selectToday } from '../store/device/deviceSlice';

import { navigationRef } from './navigationRef';

async function popToTop() {
  act(() => navigationRef.dispatch(StackActions.popToTop()));
  await advanceTime();
}

async function openManualEntryAboveEditedWorkout() {
  const { store } = await renderApp();
  const date = selectToday(store.getState());
  await navigateTo('WorkoutLog', { date });
  await enterText('Duration', '47');
  await navigateTo('ManualEntry', { date });
}

async function openSettingsAboveSheet() {
  await renderApp();
  await pressButton(/custom/i);
  await screen.findByRole('button', { name: 'Close' });
  await navigateTo('Settings');
}

describe('a sheet', () => {
  test('is unmounted while another screen has the focus', async () => {
    await openSettingsAboveSheet();

    expect(screen.queryByRole('button', { name: 'Close', includeHiddenElements: true })).toBeNull();
  });

  test('is presented again when its screen regains the focus', async () => {
    await openSettingsAboveSheet();

    await popToTop();

    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });
});

describe('popToTop above a screen with unsaved changes', () => {
  test('returns to that screen with its input after Keep editing', async () => {
    await openManualEntryAboveEditedWorkout();

    await popToTop();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('47');
  });

  test('completes after Discard', async () => {
    await openManualEntryAboveEditedWorkout();

    await popToTop();
    await pressButton('Discard');

    expect(getCurrentRouteName()).toBe('Home');
  });

  test('asks once for each screen when the focused one also has changes', async () => {
    await openManualEntryAboveEditedWorkout();
    await enterText(/^(food )?name$/i, 'Soup');

    await popToTop();
    await pressButton('Discard');
    await pressButton('Discard');

    expect(getCurrentRouteName()).toBe('Home');
  });
});
