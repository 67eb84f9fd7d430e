import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/sampleData/builders';
import { openTestStore } from '../../../test/support/openTestStore';
import { buildPlannedMeal } from '../../../test/support/planBuilders';
import { invertMealChange } from '../../domain/plan/mealChange';

import { mealsChanged, selectPlannedMeals, selectTemplate } from './planSlice';
import { saveMeals } from './planThunks';
import { applyTemplate, saveTemplate, scheduleTemplate } from './templateThunks';

const dal = { slot: 'dinner', recipeId: 'red-lentil-dal-rice', servings: 1.5 };
const template = { id: 'template', name: 'Training day', meals: [dal], scheduledDates: [] };

async function openPlan(meals = []) {
  const { store } = await openTestStore({ slices: { plan: { meals, templates: [template] } } });
  return {
    dispatch: store.dispatch,
    getMeals: () => selectPlannedMeals(store.getState()),
    getTemplate: () => selectTemplate(store.getState(), template.id),
  };
}

describe('scheduleTemplate', () => {
  test('plans the meals on each date', async () => {
    const { dispatch, getMeals } = await openPlan();

    dispatch(scheduleTemplate(template, [TODAY, '2027-02-03']));

    expect(getMeals()).toMatchObject([
      { ...dal, date: TODAY },
      { ...dal, date: '2027-02-03' },
    ]);
  });

  test('removes the meals of a date that is no longer scheduled', async () => {
    const { dispatch, getMeals, getTemplate } = await openPlan();
    dispatch(scheduleTemplate(template, [TODAY, TOMORROW]));

    dispatch(scheduleTemplate(getTemplate(), [TOMORROW]));

    expect(getMeals()).toMatchObject([{ date: TOMORROW }]);
  });

  test('refuses a past date', async () => {
    const { dispatch, getMeals } = await openPlan();

    dispatch(scheduleTemplate(template, [YESTERDAY]));

    expect(getMeals()).toEqual([]);
  });

  test('returns a change whose inverse restores scheduledDates', async () => {
    const { dispatch, getTemplate } = await openPlan();
    dispatch(scheduleTemplate(template, [TODAY]));
    const change = dispatch(scheduleTemplate(getTemplate(), [TOMORROW]));

    dispatch(mealsChanged(invertMealChange(change)));

    expect(getTemplate().scheduledDates).toEqual([TODAY]);
  });
});

describe('applyTemplate', () => {
  const otherMeal = buildPlannedMeal({ date: TODAY, recipeId: 'other' });

  test('replaces the meal in a slot of the template', async () => {
    const { dispatch, getMeals } = await openPlan([otherMeal]);

    dispatch(applyTemplate(template, TODAY));

    expect(getMeals()).toMatchObject([dal]);
  });

  test.each([
    ['in another slot', { slot: 'lunch' }],
    ['that is logged', { loggedEntryId: 'entry' }],
    ['that has a note', { note: 'Guests' }],
  ])('keeps a meal %s', async (_description, overrides) => {
    const meal = { ...otherMeal, ...overrides };
    const { dispatch, getMeals } = await openPlan([meal]);

    dispatch(applyTemplate(template, TODAY));

    expect(getMeals()).toContainEqual(meal);
  });

  test('does not add a recipe that is already logged in its slot', async () => {
    const meal = buildPlannedMeal({ ...dal, date: TODAY, loggedEntryId: 'entry' });
    const { dispatch, getMeals } = await openPlan([meal]);

    dispatch(applyTemplate(template, TODAY));

    expect(getMeals()).toEqual([meal]);
  });

  test('skips a meal whose recipe was deleted', async () => {
    const { dispatch, getMeals } = await openPlan([otherMeal]);

    dispatch(applyTemplate({ ...template, meals: [{ ...dal, recipeId: 'deleted' }] }, TODAY));

    expect(getMeals()).toEqual([otherMeal]);
  });
});

describe('saveTemplate', () => {
  test('updates an edited meal on the scheduled dates', async () => {
    const { dispatch, getMeals, getTemplate } = await openPlan();
    dispatch(applyTemplate(template, TOMORROW));

    dispatch(saveTemplate({ ...getTemplate(), meals: [{ ...dal, servings: 2 }] }));

    expect(getMeals()).toMatchObject([{ date: TOMORROW, servings: 2 }]);
  });

  test('keeps a meal that the user swapped in on a scheduled date', async () => {
    const { dispatch, getMeals, getTemplate } = await openPlan();
    const lunch = { ...dal, slot: 'lunch' };
    dispatch(saveTemplate({ ...template, meals: [lunch, dal] }));
    dispatch(applyTemplate(getTemplate(), TOMORROW));
    const swappedMeal = { ...getMeals()[1], recipeId: 'koshari', templateId: undefined };
    dispatch(saveMeals([swappedMeal]));

    dispatch(saveTemplate({ ...getTemplate(), meals: [lunch, { ...dal, servings: 2 }] }));

    expect(getMeals().filter(meal => meal.slot === 'dinner')).toEqual([swappedMeal]);
  });

  test('does not modify the plan when only the name changes', async () => {
    const { dispatch, getMeals, getTemplate } = await openPlan();
    dispatch(applyTemplate(template, TOMORROW));
    const meals = getMeals();

    dispatch(saveTemplate({ ...getTemplate(), name: 'Match day' }));

    expect(getMeals()).toEqual(meals);
  });
});
