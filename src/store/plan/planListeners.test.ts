import { buildItem, TODAY, YESTERDAY } from '../../../dev/sampleData/builders';
import { openTestStore } from '../../../test/support/openTestStore';
import { buildPlannedMeal, PLAN_WEEK_START } from '../../../test/support/planBuilders';
import { listPortions } from '../../domain/household/portions';
import { buildEmptyItem } from '../../domain/shopping/shoppingItem';
import { appForegrounded, clockTicked } from '../device/deviceSlice';
import { logFood, saveDiaryRecord } from '../diary/diaryThunks';
import { removeFoodEntries, updateFoodEntry } from '../diary/entryThunks';
import { selectPortionFactors } from '../household/householdSelectors';
import { updateTargets } from '../profile/profileThunks';
import { selectSavedItems } from '../shopping/shoppingSlice';

import { selectPlannedMeal, selectPlannedMeals, selectTemplates } from './planSlice';

const meal = buildPlannedMeal({ date: TODAY });

describe('loggedEntryId', () => {
  async function logPlannedMeal() {
    const { store } = await openTestStore({ slices: { plan: { meals: [meal] } } });
    const draft = { date: TODAY, slot: 'dinner', source: 'recipe', items: [buildItem()] };
    return {
      dispatch: store.dispatch,
      entry: await store.dispatch(logFood({ ...draft, plannedMealId: meal.id })),
      getLoggedEntryId: () => selectPlannedMeal(store.getState(), meal.id).loggedEntryId,
    };
  }

  test('is cleared when the entry is deleted', async () => {
    const { dispatch, entry, getLoggedEntryId } = await logPlannedMeal();

    await dispatch(removeFoodEntries([entry]));

    expect(getLoggedEntryId()).toBeUndefined();
  });

  test('is set again when the deletion is undone', async () => {
    const { dispatch, entry, getLoggedEntryId } = await logPlannedMeal();
    await dispatch(removeFoodEntries([entry]));

    await dispatch(saveDiaryRecord({ collection: 'foods', record: entry }));

    expect(getLoggedEntryId()).toBe(entry.id);
  });

  test('stays set when the entry moves to another date', async () => {
    const { dispatch, entry, getLoggedEntryId } = await logPlannedMeal();

    await dispatch(updateFoodEntry(TODAY, { ...entry, date: YESTERDAY }));

    expect(getLoggedEntryId()).toBe(entry.id);
  });
});

describe('pruning', () => {
  const EXPIRED_WEEK_START = '2026-12-28';
  const expiredMeal = buildPlannedMeal({ id: 'expired', date: '2027-01-03' });
  const expiredItem = { ...buildEmptyItem('soap', EXPIRED_WEEK_START), name: 'Soap' };

  test('removes the meals before the previous week at launch', async () => {
    const previousWeekMeal = buildPlannedMeal({ date: '2027-01-04' });
    const meals = [expiredMeal, previousWeekMeal];

    const { store } = await openTestStore({ slices: { plan: { meals } } });

    expect(selectPlannedMeals(store.getState())).toEqual([previousWeekMeal]);
  });

  test('removes expired meals when the date changes', async () => {
    const { store } = await openTestStore({ slices: { plan: { meals: [meal] } } });

    store.dispatch(clockTicked(new Date('2027-01-25T00:00').getTime()));

    expect(selectPlannedMeals(store.getState())).toEqual([]);
  });

  test('keeps a template whose dates have all passed', async () => {
    const templates = [{ id: 'old', name: 'Old', meals: [], scheduledDates: [expiredMeal.date] }];

    const { store } = await openTestStore({
      slices: { plan: { meals: [expiredMeal], templates } },
    });

    expect(selectTemplates(store.getState())).toEqual(templates);
  });

  test('removes a checked item of an expired week', async () => {
    const items = [{ ...expiredItem, checked: true }];

    const { store } = await openTestStore({ slices: { shopping: { items } } });

    expect(selectSavedItems(store.getState())).toEqual([]);
  });

  test("moves the user's own unchecked item to the current week", async () => {
    const { store } = await openTestStore({ slices: { shopping: { items: [expiredItem] } } });

    expect(selectSavedItems(store.getState())).toMatchObject([{ weekStart: PLAN_WEEK_START }]);
  });

  test('keeps the identity of the slice when nothing has expired', async () => {
    const { store } = await openTestStore({ slices: { plan: { meals: [meal] } } });
    const { plan } = store.getState();

    store.dispatch(appForegrounded());

    expect(store.getState().plan).toBe(plan);
  });
});

test("a lower calorie target reduces the user's planned portion and not a member's", async () => {
  const { store } = await openTestStore({
    profile: { householdSize: 2 },
    targets: { kcal: 2000 },
    slices: { plan: { meals: [{ ...meal, servings: 1 }] } },
  });

  store.dispatch(updateTargets({ kcal: 1500 }));

  const { servings } = selectPlannedMeal(store.getState(), meal.id);
  expect(listPortions(servings, selectPortionFactors(store.getState()))).toEqual([0.75, 1]);
});

test("a lower calorie target reduces the user's portion in a template", async () => {
  const meals = [{ slot: 'dinner', recipeId: meal.recipeId, servings: 1 }];
  const { store } = await openTestStore({
    targets: { kcal: 2000 },
    slices: { plan: { templates: [{ id: 'dal', name: 'Dal', meals, scheduledDates: [] }] } },
  });

  store.dispatch(updateTargets({ kcal: 1500 }));

  expect(selectTemplates(store.getState())).toMatchObject([{ meals: [{ servings: 0.75 }] }]);
});
