import { act, fireEvent, screen } from '@testing-library/react-native';

import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/sampleData/builders';
import { buildSampleFast } from '../../../dev/sampleData/fasts';
import { buildPlannedMeal, buildUserRecipe } from '../../../test/support/planBuilders';
import {
  advanceTime,
  enterText,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { ALLERGEN_IDS } from '../../domain/allergens/allergen';
import { selectFoodEntries } from '../../store/diary/diarySelectors';
import { selectPlannedMeals, selectTemplates } from '../../store/plan/planSlice';
import { recipeRemoved } from '../../store/recipes/recipesSlice';

const skewers = { ...buildUserRecipe('own', ['200 g chicken', '30 g peanuts']), title: 'Skewers' };
const dinner = buildPlannedMeal({ date: TODAY, recipeId: skewers.id, servings: 1.5 });

async function renderWithMeals(meals, { profile, slices } = {}) {
  const { store } = await renderApp({
    profile,
    slices: { recipes: { recipes: [skewers] }, plan: { meals }, ...slices },
  });
  return {
    store,
    getMeals: () => selectPlannedMeals(store.getState()),
    getEntries: () => selectFoodEntries(store.getState(), TODAY),
  };
}

function openDay(date = TODAY) {
  return navigateTo('Plan', { date, view: 'day' });
}

describe('a planned meal on Home', () => {
  test("logs the user's own portion once after a double tap", async () => {
    const { getEntries } = await renderWithMeals([dinner], { profile: { householdSize: 5 } });
    const button = screen.getByRole('button', { name: 'Log Skewers' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(getEntries()).toMatchObject([
      { slot: 'dinner', plannedMealId: dinner.id, items: [{ portion: { quantity: 1.5 } }] },
    ]);
    expect(screen.queryByRole('button', { name: 'Log Skewers' })).toBeNull();
  });

  test('can be logged again after Undo', async () => {
    await renderWithMeals([dinner]);
    await pressButton('Log Skewers');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Log Skewers' })).toBeOnTheScreen();
  });

  test('is not logged while its allergen warning is unconfirmed', async () => {
    const { getEntries } = await renderWithMeals([dinner], { profile: { allergies: ['peanut'] } });

    await pressButton('Log Skewers');

    expect(screen.getByRole('alert', { name: /Contains peanut/ })).toBeOnTheScreen();
    expect(getEntries()).toEqual([]);
  });

  test('is labelled when a member with its allergen is added', async () => {
    await renderWithMeals([dinner]);
    await navigateTo('Household');

    await pressButton('Add a person');
    await enterText('Name', 'Naomi');
    await pressControl('checkbox', 'Peanut');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Skewers' })).toHaveTextContent(/Peanut/);
  });

  test('is labelled when a fast excludes it', async () => {
    await renderWithMeals([dinner], { slices: { fasts: { fasts: [buildSampleFast('daniel')] } } });

    expect(screen.getByRole('button', { name: 'Skewers' })).toHaveTextContent(/Outside your fast/);
  });

  test('can still be opened after its recipe is deleted', async () => {
    const { store } = await renderWithMeals([dinner]);
    act(() => store.dispatch(recipeRemoved(skewers.id)));

    await pressButton(/^Deleted recipe/);

    expect(screen.getByRole('button', { name: 'Swap' })).toBeOnTheScreen();
  });
});

test('the Log tab shows a future meal without a log button', async () => {
  await renderWithMeals([{ ...dinner, date: TOMORROW }]);

  await navigateTo('Tabs', { screen: 'Log', params: { date: TOMORROW } });

  expect(screen.getAllByRole('button', { name: /Skewers/ })).toHaveLength(1);
});

describe('the Plan sheet', () => {
  test('opens on the week of the date parameter', async () => {
    await renderWithMeals([]);

    await navigateTo('Plan', { date: '2027-01-20' });

    expect(screen.getByText('Jan 18 – Jan 24')).toBeOnTheScreen();
  });

  test('shows today when the date parameter is in the past', async () => {
    await renderWithMeals([]);

    await openDay(YESTERDAY);

    expect(screen.getByRole('heading', { name: 'Tuesday' })).toBeOnTheScreen();
  });

  test('disables the grid cells of a past date', async () => {
    await renderWithMeals([]);

    await pressControl('tab', 'Plan');

    expect(screen.getByRole('button', { name: 'Add dinner on Monday' })).toBeDisabled();
  });

  test('shows the shortfall when a generated week exceeds the budget', async () => {
    await renderWithMeals([], { profile: { budgetPerWeek: 500 } });
    await openDay();

    await pressButton('Generate week');

    expect(
      screen.getByRole('alert', { name: /This week needs \$\d+\.\d\d more/ }),
    ).toBeOnTheScreen();
  });

  test('Undo restores the previous week after a double tap on Generate week', async () => {
    const meals = [buildPlannedMeal({ date: TODAY, source: 'generated' })];
    const { getMeals } = await renderWithMeals(meals);
    await openDay();
    const button = screen.getByRole('button', { name: 'Generate week' });
    fireEvent.press(button);
    await advanceTime(150);
    fireEvent.press(button);

    await pressButton('Undo');

    expect(getMeals()).toEqual(meals);
  });

  test('names the restrictions that leave too few recipes', async () => {
    const profile = { allergies: [...ALLERGEN_IDS, 'onion', 'banana'], preferences: ['vegan'] };
    await renderWithMeals([], { profile });

    await openDay();

    expect(screen.getByRole('alert', { name: /Too few recipes/ })).toHaveTextContent(
      /vegan \(diet\)/,
    );
  });

  test('adds a searched recipe to the slot of a grid cell', async () => {
    const { getMeals } = await renderWithMeals([]);
    await navigateTo('Plan');

    await pressButton('Add lunch on Wednesday');
    await enterText('Search recipes or ingredients', 'skewer');
    await pressButton('Choose Skewers');

    expect(getMeals()).toMatchObject([{ date: TOMORROW, slot: 'lunch', recipeId: skewers.id }]);
  });

  test('does not add a recipe while its allergen warning is unconfirmed', async () => {
    const { getMeals } = await renderWithMeals([], { profile: { allergies: ['peanut'] } });
    await openDay();

    await pressButton('Add dinner');
    await pressButton('Choose Skewers');

    expect(screen.getByRole('alert', { name: /Contains peanut/ })).toBeOnTheScreen();
    expect(getMeals()).toEqual([]);
  });

  test('replaces the recipe of a swapped meal', async () => {
    const { getMeals } = await renderWithMeals([buildPlannedMeal({ date: TODAY })]);
    await openDay();

    await pressButton(/^Swap /);
    await pressButton('Choose Skewers');

    expect(getMeals()).toMatchObject([{ recipeId: skewers.id }]);
  });

  test('adds a note as a meal without a recipe', async () => {
    await renderWithMeals([]);
    await openDay();

    await pressButton('Add dinner');
    await pressButton(/Write a note/);
    await enterText('Note for this meal', 'Supper at church');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Supper at church/ })).toBeOnTheScreen();
  });
});

describe('a swipe on the grid header', () => {
  const PAGE_SIZE = { width: 350, height: 60 };
  /** WeekCalendar starts in the middle of its 101 pages. */
  const INITIAL_PAGE_INDEX = 50;

  async function swipeHeader(weekOffset) {
    await renderWithMeals([]);
    await navigateTo('Plan');
    const header = screen.getByTestId('week-grid-header');
    fireEvent(header, 'layout', { nativeEvent: { layout: PAGE_SIZE } });
    const pager = header.findByType('RCTScrollView');
    const scrollToPage = pageIndex =>
      fireEvent.scroll(pager, {
        nativeEvent: { contentOffset: { x: pageIndex * PAGE_SIZE.width, y: 0 } },
      });
    fireEvent(pager, 'layout', { nativeEvent: { layout: PAGE_SIZE } });
    scrollToPage(INITIAL_PAGE_INDEX);
    fireEvent(pager, 'scrollBeginDrag');
    scrollToPage(INITIAL_PAGE_INDEX + weekOffset);
    await advanceTime();
  }

  test('selects the next week', async () => {
    await swipeHeader(1);

    expect(screen.getByText('Jan 18 – Jan 24')).toBeOnTheScreen();
  });

  test('does not select a past week', async () => {
    await swipeHeader(-1);

    expect(screen.getByText(/^This week/)).toBeOnTheScreen();
  });
});

describe('the meal screen', () => {
  test('scales the ingredients to the edited portion', async () => {
    await renderWithMeals([dinner]);
    await pressButton(/^Skewers/);

    await pressButton('Increase portion');

    expect(screen.getByText('350 g')).toBeOnTheScreen();
  });

  test('exchanges a moved meal with the meal at its destination', async () => {
    const otherDinner = buildPlannedMeal({ id: 'other', date: TOMORROW });
    const { getMeals } = await renderWithMeals([dinner, otherDinner]);
    await pressButton(/^Skewers/);

    await pressButton('Move');
    await pressButton('Wednesday, January 13');
    await pressButton('Move here');

    expect(getMeals()).toMatchObject([
      { id: dinner.id, date: TOMORROW },
      { id: otherDinner.id, date: TODAY },
    ]);
  });

  test('restores a removed meal with Undo', async () => {
    const { getMeals } = await renderWithMeals([dinner]);
    await pressButton(/^Skewers/);
    await pressButton('Remove from plan');
    expect(getMeals()).toEqual([]);

    await pressButton('Undo');

    expect(getMeals()).toEqual([dinner]);
  });
});

describe('prep templates', () => {
  async function saveTodayAsTemplate() {
    await navigateTo('Templates', { date: TODAY });
    await pressButton('Save Tuesday as a template');
    await enterText('Template name', 'Match day');
    await pressButton('Save template');
  }

  test('a template saved from a day plans its meals on each scheduled date', async () => {
    const { getMeals } = await renderWithMeals([dinner]);
    await saveTodayAsTemplate();

    await pressButton('Schedule');
    await pressButton('Saturday, January 16');
    await pressButton('Saturday, January 23');
    await pressButton('Schedule on 2 days');

    expect(getMeals().map(meal => meal.date)).toEqual([TODAY, '2027-01-16', '2027-01-23']);
  });

  function renderWithTemplate(meals, profile) {
    const template = {
      id: 'template',
      name: 'Match day',
      meals: [{ slot: 'dinner', recipeId: skewers.id, servings: 1 }],
      scheduledDates: meals.filter(meal => meal.templateId).map(meal => meal.date),
    };
    return renderWithMeals(meals, { profile, slices: { plan: { meals, templates: [template] } } });
  }

  test('Undo restores the replaced meal after a double tap on Use', async () => {
    const meals = [buildPlannedMeal({ date: TODAY })];
    const { getMeals } = await renderWithTemplate(meals);
    await navigateTo('Templates', { date: TODAY });
    await pressButton(/Tue, Jan 12$/);
    await pressButton(/Tue, Jan 12$/);

    await pressButton('Undo');

    expect(getMeals()).toEqual(meals);
  });

  test.each([
    ['applying', [/^Use on/]],
    ['scheduling', ['Schedule', 'Saturday, January 16', 'Schedule on 2 days']],
    ['editing', ['Edit Match day', 'Increase portion of Skewers', 'Save template']],
  ])('%s plans nothing while an allergen warning is unconfirmed', async (_, buttonNames) => {
    const meals = [{ ...dinner, date: TOMORROW, templateId: 'template' }];
    const { getMeals } = await renderWithTemplate(meals, { allergies: ['peanut'] });
    await navigateTo('Templates', { date: TODAY });

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(screen.getByRole('alert', { name: /Contains peanut/ })).toBeOnTheScreen();
    expect(getMeals()).toEqual(meals);
  });

  test('a template is created from a picked recipe', async () => {
    const { store } = await renderWithMeals([]);
    await navigateTo('TemplateEditor', {});

    await enterText('Template name', 'Match day');
    await pressButton('Add meal');
    await pressButton('Choose Skewers');
    await pressButton('Save template');

    expect(selectTemplates(store.getState())).toMatchObject([
      { name: 'Match day', meals: [{ slot: 'breakfast', recipeId: skewers.id }] },
    ]);
  });

  test('a deleted template is restored with Undo', async () => {
    await renderWithMeals([dinner]);
    await saveTodayAsTemplate();
    await pressButton('Edit Match day');
    await pressButton('Delete template');
    expect(screen.queryByRole('heading', { name: 'Match day' })).toBeNull();

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: 'Match day' })).toBeOnTheScreen();
  });
});
