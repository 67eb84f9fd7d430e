import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { upsertById } from '../../domain/common/arrays';
import type { LocalDate } from '../../domain/common/dates';
import { applyMealChange, type MealChange } from '../../domain/plan/mealChange';
import { getFirstRetainedDate } from '../../domain/plan/planDates';
import {
  isMealEditable,
  plannedMealSchema,
  scaleMealServings,
} from '../../domain/plan/plannedMeal';
import { prepTemplateSchema, type PrepTemplate } from '../../domain/plan/prepTemplate';
import { listScheduledDates } from '../../domain/plan/templateSchedule';
import type { FileFormat } from '../../storage/fileFormat';

const planStateSchema = z.object({
  meals: z.array(plannedMealSchema),
  templates: z.array(prepTemplateSchema),
  /** Seeds each generated week differently. */
  generationCount: z.int().nonnegative(),
});
type PlanState = z.infer<typeof planStateSchema>;

export const planFormat: FileFormat<PlanState> = { schema: planStateSchema };

const initialState: PlanState = { meals: [], templates: [], generationCount: 0 };

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    mealsChanged(state, action: PayloadAction<MealChange>) {
      state.meals = applyMealChange(state.meals, action.payload);
      for (const template of state.templates) {
        template.scheduledDates = listScheduledDates(template.id, state.meals);
      }
    },
    loggedEntryChanged(state, action: PayloadAction<{ mealId: string; entryId?: string }>) {
      const meal = state.meals.find(({ id }) => id === action.payload.mealId);
      if (meal) {
        meal.loggedEntryId = action.payload.entryId;
      }
    },
    servingsScaled(state, action: PayloadAction<{ today: LocalDate; factor: number }>) {
      const { today, factor } = action.payload;
      state.meals = state.meals.map(meal =>
        isMealEditable(meal, today) ? scaleMealServings(meal, factor) : meal,
      );
      for (const template of state.templates) {
        template.meals = template.meals.map(meal => scaleMealServings(meal, factor));
      }
    },
    weekGenerated(state) {
      state.generationCount += 1;
    },
    templateSaved(state, action: PayloadAction<PrepTemplate>) {
      state.templates = upsertById(state.templates, action.payload);
    },
    templateRemoved(state, action: PayloadAction<string>) {
      state.templates = state.templates.filter(template => template.id !== action.payload);
    },
    pastWeeksPruned(state, action: PayloadAction<{ today: LocalDate }>) {
      const firstDate = getFirstRetainedDate(action.payload.today);
      // An unconditional assignment would rewrite the file at each return to the foreground.
      if (state.meals.some(meal => meal.date < firstDate)) {
        state.meals = state.meals.filter(meal => meal.date >= firstDate);
      }
    },
  },
  selectors: {
    selectPlannedMeals: state => state.meals,
    selectPlannedMeal: (state, mealId: string | undefined) =>
      state.meals.find(meal => meal.id === mealId),
    selectTemplates: state => state.templates,
    selectTemplate: (state, templateId: string | undefined) =>
      state.templates.find(template => template.id === templateId),
    selectGenerationCount: state => state.generationCount,
  },
});

export const {
  mealsChanged,
  loggedEntryChanged,
  servingsScaled,
  weekGenerated,
  templateSaved,
  templateRemoved,
  pastWeeksPruned,
} = planSlice.actions;
export const {
  selectPlannedMeals,
  selectPlannedMeal,
  selectTemplates,
  selectTemplate,
  selectGenerationCount,
} = planSlice.selectors;
