import type { LocalDate } from '../../domain/common/dates';
import { findLeftoverSource, type PlannedMeal } from '../../domain/plan/plannedMeal';
import { listViolatedRestrictions, type Restriction } from '../../domain/plan/restrictions';
import { selectPlanContext } from '../../store/plan/planContextSelectors';
import { selectPlannedMeals, selectTemplates } from '../../store/plan/planSlice';
import { useAppSelector } from '../useAppStore';

/** In descending order of priority. */
export const MEAL_MARKERS = ['allergen', 'restricted', 'logged', 'leftovers', 'template'] as const;
export type MealMarker = (typeof MEAL_MARKERS)[number];

/** Returns a function that finds the most important marker of the meals in one grid cell. */
export function useMealMarkers(
  weekStart: LocalDate,
): (cellMeals: readonly PlannedMeal[]) => MealMarker | undefined {
  const context = useAppSelector(state => selectPlanContext(state, weekStart));
  const meals = useAppSelector(selectPlannedMeals);
  const templates = useAppSelector(selectTemplates);

  function listViolations({ recipeId = '', date }: PlannedMeal): Restriction[] {
    const planRecipe = context.recipes.get(recipeId);
    return planRecipe ? listViolatedRestrictions(planRecipe, date, context) : [];
  }

  const predicates: Record<MealMarker, (meal: PlannedMeal) => boolean> = {
    allergen: meal => listViolations(meal).some(({ kind }) => kind === 'allergy'),
    restricted: meal => listViolations(meal).length > 0,
    logged: meal => meal.loggedEntryId !== undefined,
    leftovers: meal => findLeftoverSource(meal, meals) !== undefined,
    template: meal => templates.some(({ id }) => id === meal.templateId),
  };
  return cellMeals => MEAL_MARKERS.find(marker => cellMeals.some(predicates[marker]));
}
