import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, buildItem, TODAY, YESTERDAY } from '../../../dev/sampleData/builders';
import {
  advanceTime,
  enterText,
  getCurrentRouteName,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { buildCustomFood } from '../../domain/food/customFood';
import { addEntryUses } from '../../domain/food/recentFoods';
import { selectFoodEntries } from '../../store/diary/diarySelectors';

const QUERY_LABEL = 'Search, or type a meal or calories';
const RECENTS = {
  foods: ['Satay', 'Pilaf']
    .map(name => buildEntry({ items: [buildItem({ name })] }))
    .reduce(addEntryUses, []),
};

async function openSheet(options = {}) {
  const { store } = await renderApp({ slices: { recents: RECENTS }, ...options });
  await navigateTo('LogFood', { date: TODAY });
  return { getEntries: () => selectFoodEntries(store.getState(), TODAY) };
}

describe('one-tap logging', () => {
  test('logs a recent food to the slot of the hour and keeps the sheet open', async () => {
    const { getEntries } = await openSheet({ now: `${TODAY}T08:00:00` });

    await pressButton('Add Pilaf');

    expect(getEntries()).toMatchObject([{ slot: 'breakfast', items: [{ grams: 100 }] }]);
    expect(getCurrentRouteName()).toBe('LogFood');
  });

  test('logs to the chosen slot when the slot is changed', async () => {
    const { getEntries } = await openSheet();

    await pressButton('Meal: Lunch');
    await pressControl('radio', /Dinner/);
    await pressButton('Add Pilaf');

    expect(getEntries()).toMatchObject([{ slot: 'dinner' }]);
  });

  test('removes the entry when Undo is pressed', async () => {
    const { getEntries } = await openSheet();

    await pressButton('Add Pilaf');
    await pressButton('Undo');

    expect(getEntries()).toEqual([]);
  });

  test('keeps the order of the rows when a food is added', async () => {
    await openSheet();

    await pressButton('Add Satay');

    expect(screen.getAllByRole('button', { name: /^Add (Satay|Pilaf)$/ })[0]).toHaveAccessibleName(
      'Add Pilaf',
    );
  });

  test('keeps a search result in its section when it is added', async () => {
    const { getEntries } = await openSheet();
    await enterText(QUERY_LABEL, 'honey');

    await pressButton('Add Honey');

    expect(getEntries()).toMatchObject([{ name: 'Honey' }]);
    expect(screen.queryByRole('heading', { name: 'Your foods' })).toBeNull();
  });

  test('logs a food with an allergen only after confirmation', async () => {
    const { getEntries } = await openSheet({ profile: { allergies: ['peanut'] } });

    await pressButton('Add Satay');
    expect(getEntries()).toEqual([]);
    await pressButton('Add anyway');

    expect(getEntries()).toHaveLength(1);
  });

  test('saves on yesterday when yesterday is selected in the Log tab', async () => {
    const { store } = await renderApp({ slices: { recents: RECENTS } });
    await navigateTo('Tabs', { screen: 'Log', params: { date: YESTERDAY } });

    fireEvent.press(screen.getAllByRole('button', { name: 'Log food' }).at(-1));
    await screen.findByText('Adding to Monday, January 11');
    await pressButton('Add Pilaf');

    expect(selectFoodEntries(store.getState(), YESTERDAY)).toHaveLength(1);
  });

  test('logs one serving of a user recipe', async () => {
    const ingredients = [
      { name: 'beans', measure: '', item: buildItem({ nutrients: { kcal: 1200, micros: {} } }) },
    ];
    const recipe = { id: 'chilli', title: 'Chilli', servings: 4, ingredients, instructions: '' };
    const { getEntries } = await openSheet({ slices: { recipes: { recipes: [recipe] } } });

    await pressControl('radio', 'Recipes');
    await pressButton('Add Chilli');

    expect(getEntries()).toMatchObject([{ source: 'recipe', totals: { kcal: 300 } }]);
  });
});

describe('lists', () => {
  test('offers starter foods for the slot when there is no history', async () => {
    await openSheet({ slices: {}, now: `${TODAY}T16:00:00` });

    expect(screen.getByRole('button', { name: /^Add Almonds/ })).toBeOnTheScreen();
  });

  test('lists a food under Favourites after its star is pressed', async () => {
    await openSheet();

    await pressButton(/^Pilaf/);
    await pressButton('Add to favourites');
    await pressButton('Add to lunch');
    await pressControl('radio', 'Favourites');

    expect(screen.getByRole('button', { name: /^Add (Satay|Pilaf)$/ })).toHaveAccessibleName(
      'Add Pilaf',
    );
  });

  test('finds the first of 201 custom foods by search', async () => {
    const names = ['Harvest bake', ...Array.from({ length: 200 }, (_, index) => `Bake ${index}`)];
    const customFoods = names.map(name => buildCustomFood(name, buildItem({ name })));
    await openSheet({ slices: { foodLibrary: { customFoods } } });

    await enterText(QUERY_LABEL, 'harvest');

    expect(screen.getByRole('button', { name: 'Add Harvest bake' })).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  test('logs a calorie number with unknown macros when the return key is pressed', async () => {
    const { getEntries } = await openSheet();

    await enterText(QUERY_LABEL, '450');
    fireEvent(screen.getByLabelText(QUERY_LABEL), 'submitEditing');
    await advanceTime();

    expect(getEntries().map(entry => entry.totals)).toEqual([{ kcal: 450, micros: {} }]);
  });

  test('names the limit when the calorie number exceeds it', async () => {
    await openSheet();

    await enterText(QUERY_LABEL, '45000 kcal');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 10,000.');
  });

  test('keeps a corrected portion when another food is typed', async () => {
    const { getEntries } = await openSheet();
    await enterText(QUERY_LABEL, '100 g banana');

    await pressButton(/^Edit Banana/);
    await enterText('Amount', '150');
    await pressButton('Done');
    await enterText(QUERY_LABEL, '100 g banana and 20 g honey');
    await pressButton('Add to lunch');

    expect(getEntries()[0].items.map(item => item.grams)).toEqual([150, 20]);
  });

  test('disables saving until an unresolved part is removed', async () => {
    await openSheet();

    await enterText(QUERY_LABEL, '100 g banana and zzqqx');
    expect(screen.getByRole('button', { name: 'Add to lunch' })).toBeDisabled();
    await pressButton('Remove zzqqx');

    expect(screen.getByRole('button', { name: 'Add to lunch' })).toBeEnabled();
  });

  test('applies the typed weight to the food chosen for an unresolved part', async () => {
    const { getEntries } = await openSheet();
    await enterText(QUERY_LABEL, '200 g zzqqx');

    await pressButton(/Not found/);
    await enterText('Search foods', 'pilaf');
    await pressButton('Pilaf');
    await pressButton('Add to lunch');

    expect(getEntries()[0].items).toMatchObject([{ name: 'Pilaf', grams: 200 }]);
  });

  test('ignores the return key while an allergen warning is not acknowledged', async () => {
    const { getEntries } = await openSheet({ profile: { allergies: ['peanut'] } });

    await enterText(QUERY_LABEL, '30 g peanut butter');
    fireEvent(screen.getByLabelText(QUERY_LABEL), 'submitEditing');
    await advanceTime();

    expect(screen.getByRole('alert')).toHaveTextContent(/Contains peanut/);
    expect(getEntries()).toEqual([]);
  });
});

describe('portion editor', () => {
  test('restores the original nutrients when 100 g is edited to empty, to 0 and to 100', async () => {
    const { getEntries } = await openSheet();
    await pressButton(/^Pilaf/);

    for (const invalidText of ['', '0']) {
      await enterText('Amount', invalidText);
      expect(screen.getByRole('button', { name: 'Add to lunch' })).toBeDisabled();
    }
    await enterText('Amount', '100');
    await pressButton('Add to lunch');

    expect(getEntries()[0].totals).toEqual(buildItem().nutrients);
  });

  test('reads 1,51 as 1.51', async () => {
    const { getEntries } = await openSheet();
    await pressButton(/^Pilaf/);

    await enterText('Amount', '1,51');
    await pressButton('Add to lunch');

    expect(getEntries()[0].items[0].grams).toBe(1.51);
  });

  test('converts the amount when the unit changes to ounces', async () => {
    await openSheet();
    await pressButton(/^Pilaf/);

    await pressControl('radio', 'oz');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3.53');
  });

  test('keeps a number that was just typed when the unit changes', async () => {
    await openSheet();
    await pressButton(/^Pilaf/);

    await enterText('Amount', '6');
    await pressControl('radio', 'oz');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('6');
  });

  test("shows the day's total with the edited amount", async () => {
    await openSheet({ diary: { foods: [buildEntry({ name: 'Breakfast rice' })] } });
    await pressButton(/^Pilaf/);

    await enterText('Amount', '200');

    expect(screen.getByText('390 of 2,100 kcal')).toBeOnTheScreen();
  });
});
