import { getWeekStart, type LocalDate } from '../../domain/common/dates';
import { summarizeDay, type DaySummary } from '../../domain/plan/dayTargets';
import { selectDayMeals } from '../../store/plan/mealSelectors';
import { selectPlanContext } from '../../store/plan/planContextSelectors';
import { useAppSelector } from '../useAppStore';

export function useDaySummary(date: LocalDate): DaySummary {
  const weekStart = getWeekStart(date);
  const meals = useAppSelector(state => selectDayMeals(state, date));
  const context = useAppSelector(state => selectPlanContext(state, weekStart));
  return summarizeDay(meals, context);
}
