import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildItem,
  buildSleepEntry,
  buildWaterEntry,
  buildWeightEntry,
  buildWorkout,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../dev/sampleData/builders';
import {
  advanceTime,
  enterText,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import type { TestOptions, TestServices } from '../../../test/support/testServices';
import { navigationRef } from '../../navigation/navigationRef';
import { selectDiaryDay, selectFoodEntries } from '../../store/diary/diarySelectors';
import { selectProfile } from '../../store/profile/profileSlice';

const RICE_ROW = /^White rice/;
const YESTERDAY_BUTTON = /^Monday, January 11/;

async function openLogTab(options?: TestOptions) {
  const app = await renderApp(options);
  await pressControl('tab', 'Log');
  return app;
}

function viewDate(date: string) {
  return navigateTo('Tabs', { screen: 'Log', params: { date } });
}

async function runScreenReaderAction(rowName: RegExp, actionName: string) {
  const row = screen.getByRole('button', { name: rowName });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

async function resumeAt(services: TestServices, localTime: string) {
  services.clock.setNow(localTime);
  act(() => services.appLifecycle.enterForeground());
  await advanceTime();
}

describe('viewed date', () => {
  test('shows the new, empty day when today was reselected and midnight passes', async () => {
    const { services } = await openLogTab({ diary: { foods: [buildEntry()] } });
    await pressButton(YESTERDAY_BUTTON);
    await pressButton('Go to today');

    await resumeAt(services, `${TOMORROW}T00:01:00`);

    expect(screen.getByText('No meals logged yet')).toBeOnTheScreen();
  });

  test('opens Log food for the viewed date and the slot when Add is pressed', async () => {
    await openLogTab();
    await pressButton(YESTERDAY_BUTTON);

    await pressButton('Add to dinner');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'LogFood',
      params: { date: YESTERDAY, slot: 'dinner' },
    });
  });

  test('loads an earlier month when its date is chosen in the calendar', async () => {
    await openLogTab({ diary: { foods: [buildEntry({ date: '2026-12-09' })] } });

    await pressButton('January, choose a date');
    await pressButton('Previous month');
    await pressButton('Wednesday, December 9');

    expect(screen.getByRole('button', { name: RICE_ROW })).toBeOnTheScreen();
  });

  test('shows the day after Retry when its month could not be read', async () => {
    const { services } = await openLogTab({
      diary: { foods: [buildEntry({ date: '2026-06-10' })] },
    });
    const readText = jest
      .spyOn(services.fileSystem, 'readText')
      .mockRejectedValue(new Error('EIO'));
    await viewDate('2026-06-10');
    readText.mockRestore();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: RICE_ROW })).toBeOnTheScreen();
  });

  test('offers no logging action when the date is in the future', async () => {
    await openLogTab();

    await viewDate(TOMORROW);

    expect(screen.getByText('This day is still ahead')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Add to lunch|Add 250 ml|Log a workout/)).toBeNull();
  });
});

describe('meals', () => {
  const diary = { foods: [buildEntry()] };

  test('excludes an unreviewed photo from the subtotal of its slot', async () => {
    const photoEntry = buildEntry({ source: 'photo', status: 'analysed' });

    await openLogTab({ diary: { foods: [buildEntry(), buildEntry(), photoEntry] } });

    expect(screen.getByText('260 kcal')).toBeOnTheScreen();
  });

  test('removes an entry when the screen reader runs Delete', async () => {
    await openLogTab({ diary });

    await runScreenReaderAction(RICE_ROW, 'delete');

    expect(screen.queryByRole('button', { name: RICE_ROW })).toBeNull();
  });

  test('restores an entry deleted from its detail when Undo is pressed', async () => {
    const { store } = await openLogTab({ diary });
    await runScreenReaderAction(RICE_ROW, 'edit');
    await pressButton('Delete entry');

    await pressButton('Undo');

    expect(selectFoodEntries(store.getState(), TODAY)).toEqual(diary.foods);
  });

  test('restores a deleted entry at its previous index when Undo is pressed', async () => {
    const foods = [buildEntry({ name: 'Soup' }), buildEntry(), buildEntry({ name: 'Apple' })];
    const { store } = await openLogTab({ diary: { foods } });
    await runScreenReaderAction(RICE_ROW, 'delete');

    await pressButton('Undo');

    expect(selectFoodEntries(store.getState(), TODAY)).toEqual(foods);
  });

  test('saves a typed name together with an edited portion', async () => {
    const { store } = await openLogTab({ diary });
    await pressButton(RICE_ROW);

    await enterText('Name', ' Rice bowl ');
    await pressButton('Edit White rice, 100 g');
    await enterText('Amount', '200');
    await pressButton('Done');
    await pressButton('Save changes');

    expect(selectFoodEntries(store.getState(), TODAY)).toMatchObject([
      { name: 'Rice bowl', totals: { kcal: 260 } },
    ]);
  });

  test('asks before leaving when the name has unsaved changes', async () => {
    await openLogTab({ diary });
    await pressButton(RICE_ROW);
    await enterText('Name', 'Rice bowl');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('moves an entry when another slot and date are saved', async () => {
    const { store } = await openLogTab({ diary: { foods: [buildEntry({ id: 'entry-1' })] } });
    await pressButton(RICE_ROW);

    await pressControl('radio', 'Dinner');
    await pressButton(/Move to another day/);
    await pressButton(YESTERDAY_BUTTON);
    await pressButton('Save changes');

    expect(selectFoodEntries(store.getState(), YESTERDAY)).toMatchObject([
      { id: 'entry-1', slot: 'dinner' },
    ]);
  });

  test('logs the meal of the previous day when Repeat is pressed', async () => {
    await openLogTab({ diary: { foods: [buildEntry({ date: YESTERDAY })] } });

    await pressButton('Repeat lunch from the day before');

    expect(screen.getByRole('button', { name: RICE_ROW })).toBeOnTheScreen();
  });

  test('removes every copy when Undo follows the copy of a day', async () => {
    const foods = [buildEntry({ date: YESTERDAY }), buildEntry({ date: YESTERDAY, slot: 'snack' })];
    const { store } = await openLogTab({ diary: { foods } });
    await viewDate(YESTERDAY);
    await pressButton('Copy this day’s meals');
    await pressButton('Copy to Today');
    expect(selectFoodEntries(store.getState(), TODAY)).toHaveLength(2);

    await pressButton('Undo');

    expect(selectFoodEntries(store.getState(), TODAY)).toEqual([]);
  });

  test('sums a micronutrient over the entries of the day in the nutrient table', async () => {
    const items = [buildItem({ nutrients: { kcal: 100, micros: { ironMg: 4.5 } } })];
    await openLogTab({ diary: { foods: [buildEntry({ items }), buildEntry({ items })] } });

    await pressButton('Nutrients');

    expect(screen.getByText('9 mg')).toBeOnTheScreen();
  });
});

describe('a meal with "may contain peanuts" copied to another day', () => {
  async function copyMealToToday() {
    const item = buildItem({ name: 'Fruit bar', ingredientsText: 'Dates. May contain peanuts.' });
    const app = await openLogTab({
      profile: { allergies: ['peanut'] },
      diary: { foods: [buildEntry({ date: YESTERDAY, items: [item] })] },
    });
    await viewDate(YESTERDAY);
    await pressButton('Copy lunch');
    await pressButton('Copy to Lunch · Today');
    return app;
  }

  test('is not logged before the warning is confirmed', async () => {
    const { store } = await copyMealToToday();

    expect(selectFoodEntries(store.getState(), TODAY)).toEqual([]);
  });

  test('keeps its warning on the new day', async () => {
    await copyMealToToday();

    await pressButton('Add anyway');
    await pressButton('Go to today');

    expect(screen.getByRole('button', { name: /^Fruit bar/ })).toHaveTextContent(
      /May contain peanut/i,
    );
  });
});

describe('water, training and rest', () => {
  test('replaces the amount when a water entry is edited', async () => {
    const { store } = await openLogTab({ diary: { water: [buildWaterEntry()] } });

    await pressButton(/^250 ml/);
    await pressControl('radio', '330 ml');
    await pressButton('Save');

    expect(selectDiaryDay(store.getState(), TODAY).water).toMatchObject([{ ml: 330 }]);
  });

  async function logRowingWorkout() {
    await pressButton('Log a workout');
    await enterText('Type', 'Rowing');
    await enterText('Duration', '75 min');
    await pressControl('radio', 'High');
    await enterText('Notes', 'Intervals');
    await pressButton('Save workout');
  }

  test('lists a saved workout with its duration, intensity and notes', async () => {
    await openLogTab();

    await logRowingWorkout();

    expect(screen.getByText('1 h 15 min · High intensity Intervals')).toBeOnTheScreen();
  });

  test('fills the last duration when a recent workout type is chosen', async () => {
    await openLogTab();
    await logRowingWorkout();

    await pressButton('Log a workout');
    await pressControl('radio', 'Rowing');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('75');
  });

  test('replaces a workout when it is edited', async () => {
    const { store } = await openLogTab({ diary: { workouts: [buildWorkout()] } });

    await pressButton(/^Running/);
    await enterText('Duration', '50');
    await pressButton('Save workout');

    expect(selectDiaryDay(store.getState(), TODAY).workouts).toMatchObject([{ minutes: 50 }]);
  });

  test('logs 7 h 30 min when the sleep hours are typed as "7,5"', async () => {
    await openLogTab();

    await pressButton('Log sleep');
    await enterText('Hours', '7,5');
    await pressControl('radio', 'Rested');
    await pressButton('Save');

    expect(screen.getByText('7 h 30 min · Rested')).toBeOnTheScreen();
  });

  test('names the valid range when sleep is saved without a duration', async () => {
    await openLogTab();

    await pressButton('Log sleep');
    await pressButton('Save');

    expect(screen.getByText('Enter a time from 1 minute to 24 hours.')).toBeOnTheScreen();
  });

  test('asks for whole hours when 7.5 hours are typed beside 30 minutes', async () => {
    await openLogTab({ diary: { sleep: [buildSleepEntry({ minutes: 390 })] } });

    await pressButton(/^Sleep/);
    await enterText('Hours', '7.5');
    await pressButton('Save');

    expect(screen.getByText('Use whole hours, or clear the minutes.')).toBeOnTheScreen();
  });

  test('stores kilograms in the profile when a weight is typed in pounds', async () => {
    const { store } = await openLogTab({ profile: { units: 'imperial' } });

    await pressButton('Log weight');
    await enterText(/^Weight on/, '165 lb');
    await pressButton('Save');

    expect(selectProfile(store.getState()).weightKg).toBeCloseTo(74.84);
  });

  test('restores the profile weight when the deletion of the latest entry is undone', async () => {
    const weights = [buildWeightEntry({ date: YESTERDAY, weightKg: 72 }), buildWeightEntry()];
    const { store } = await openLogTab({ diary: { weights } });
    await runScreenReaderAction(/^Weight/, 'delete');
    expect(selectProfile(store.getState()).weightKg).toBe(72);

    await pressButton('Undo');

    expect(selectProfile(store.getState()).weightKg).toBe(70);
  });
});
