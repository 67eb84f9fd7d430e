import { screen } from '@testing-library/react-native';

import { buildItem, TODAY } from '../../../dev/sampleData/builders';
import {
  enterText,
  navigateTo,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../test/support/renderApp';
import { buildCustomFood } from '../../domain/food/customFood';
import { selectFoodEntries } from '../../store/diary/diarySelectors';
import {
  selectCustomFoodByBarcode,
  selectCustomFoods,
} from '../../store/foodLibrary/foodLibrarySlice';

const BARCODE = '036000291452';
const OAT_BAR = buildCustomFood(
  'oat-bar',
  buildItem({
    name: 'Oat bar',
    grams: 90,
    portion: { quantity: 2, label: 'bar' },
    nutrientSource: 'user',
  }),
);

async function openFilledForm(options = {}, params = {}) {
  const app = await renderApp(options);
  await navigateTo('ManualEntry', { date: TODAY, ...params });
  await enterText('Name', 'Harvest soup');
  await enterText('Calories', '320');
  return app;
}

async function openCustomFood(options = {}) {
  const app = await renderApp({ slices: { foodLibrary: { customFoods: [OAT_BAR] } }, ...options });
  await navigateTo('LogFood', { date: TODAY });
  await pressControl('radio', 'My foods');
  await pressButton(/^Oat bar/);
  return app;
}

test('saves an empty macro as unknown and a typed 0 as 0', async () => {
  const { store } = await openFilledForm();

  await enterText('Fat', '0');
  await pressButton('Add to lunch');

  expect(selectFoodEntries(store.getState(), TODAY)[0].totals).toEqual({
    kcal: 320,
    fatG: 0,
    micros: {},
  });
});

test('lists the saved food under My foods after a relaunch', async () => {
  const { services } = await openFilledForm();
  await enterText('Portion', '1 bowl (350 g)');
  await pressButton('Add to lunch');

  await relaunchApp(services);
  await navigateTo('LogFood', { date: TODAY });
  await pressControl('radio', 'My foods');

  expect(screen.getByRole('button', { name: /^Harvest soup/ })).toHaveTextContent(
    /1 bowl, 350 g · 320 kcal/,
  );
});

test('shows an error and saves nothing when a macro is negative', async () => {
  const { store } = await openFilledForm();

  await enterText('Protein', '-4');
  await pressButton('Add to lunch');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 2,500.');
  expect(selectFoodEntries(store.getState(), TODAY)).toEqual([]);
});

test('offers saving only after the warning for a selected allergen is acknowledged', async () => {
  await openFilledForm({ profile: { allergies: ['sesame'] } });

  await pressControl('checkbox', 'Sesame');
  expect(screen.queryByRole('button', { name: 'Add to lunch' })).toBeNull();
  await pressButton('I understand');

  expect(screen.getByRole('button', { name: 'Add to lunch' })).toBeEnabled();
});

test('stores the food under the prefilled barcode when the product was not found', async () => {
  const { store } = await openFilledForm({}, { barcode: BARCODE, isProductUnknown: true });
  expect(screen.getByText('Product not found')).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(BARCODE);

  await pressButton('Add to lunch');

  expect(selectCustomFoodByBarcode(store.getState(), BARCODE).item.name).toBe('Harvest soup');
});

test('asks before closing when the form has typed text', async () => {
  await openFilledForm();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('changes only the edited value when a custom food is edited in imperial units', async () => {
  const { store } = await openCustomFood({ profile: { units: 'imperial' } });

  await pressButton('Edit food');
  await enterText('Calories', '210');
  await pressButton('Save');

  const expectedItem = { ...OAT_BAR.item, nutrients: { ...OAT_BAR.item.nutrients, kcal: 210 } };
  expect(selectCustomFoods(store.getState())).toMatchObject([
    { id: OAT_BAR.id, item: expectedItem },
  ]);
});

test('restores a deleted custom food when Undo is pressed', async () => {
  const { store } = await openCustomFood();

  await pressButton('Delete');
  expect(selectCustomFoods(store.getState())).toEqual([]);
  await pressButton('Undo');

  expect(selectCustomFoods(store.getState())).toEqual([OAT_BAR]);
});
