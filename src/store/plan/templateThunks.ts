import { nanoid } from '@reduxjs/toolkit';

import type { LocalDate } from '../../domain/common/dates';
import { MEAL_SLOTS } from '../../domain/diary/mealSlot';
import { diffMeals } from '../../domain/plan/mealChange';
import type { PrepTemplate } from '../../domain/plan/prepTemplate';
import {
  addTemplateMeals,
  listChangedSlots,
  listOverriddenSlots,
  listUpcomingDates,
  removeTemplateMeals,
  type TemplateScope,
} from '../../domain/plan/templateSchedule';
import { selectToday } from '../device/deviceSlice';
import type { AppThunk } from '../storeTypes';

import { selectDayMeals, selectRecipe } from './mealSelectors';
import { selectPlannedMeals, selectTemplate, templateSaved } from './planSlice';
import { commitMealChange, type MealThunk } from './planThunks';

/** A meal of `template` whose recipe was deleted is not added. */
function updateTemplateMeals(
  template: PrepTemplate,
  removalScope: TemplateScope,
  additionScope: TemplateScope,
): MealThunk {
  return (dispatch, getState) => {
    const meals = selectPlannedMeals(getState());
    const availableMeals = template.meals.filter(meal => selectRecipe(getState(), meal.recipeId));
    const nextMeals = addTemplateMeals(
      { ...template, meals: availableMeals },
      additionScope,
      removeTemplateMeals(template.id, removalScope, meals),
      nanoid,
    );
    return dispatch(commitMealChange(diffMeals(meals, nextMeals)));
  };
}

export function applyTemplate(template: PrepTemplate, date: LocalDate): MealThunk {
  const scope = { dates: [date], slots: MEAL_SLOTS };
  return updateTemplateMeals(template, scope, scope);
}

/** Makes `dates` the upcoming dates of `template`. A date that it already has is not modified. */
export function scheduleTemplate(template: PrepTemplate, dates: readonly LocalDate[]): MealThunk {
  return (dispatch, getState) => {
    const upcomingDates = listUpcomingDates(template, selectToday(getState()));
    const removedDates = upcomingDates.filter(date => !dates.includes(date));
    const addedDates = dates.filter(date => !template.scheduledDates.includes(date));
    return dispatch(
      updateTemplateMeals(
        template,
        { dates: removedDates, slots: MEAL_SLOTS },
        { dates: addedDates, slots: MEAL_SLOTS },
      ),
    );
  };
}

/** Saves `template` and updates the edited slots on its upcoming dates, except overridden slots. */
export function saveTemplate(template: PrepTemplate): AppThunk {
  return (dispatch, getState) => {
    const storedTemplate = selectTemplate(getState(), template.id);
    dispatch(templateSaved(template));
    if (!storedTemplate) {
      return;
    }
    const changedSlots = listChangedSlots(storedTemplate, template);
    for (const date of listUpcomingDates(storedTemplate, selectToday(getState()))) {
      const overriddenSlots = listOverriddenSlots(template.id, selectDayMeals(getState(), date));
      const slots = changedSlots.filter(slot => !overriddenSlots.includes(slot));
      const scope = { dates: [date], slots };
      dispatch(updateTemplateMeals(template, scope, scope));
    }
  };
}
