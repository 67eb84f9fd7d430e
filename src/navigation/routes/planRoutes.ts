import type { LocalDate } from '../../domain/common/dates';
import type { TemplateMeal } from '../../domain/plan/prepTemplate';
import type { PlanView } from '../../hooks/plan/usePlanSelection';
import { HouseholdScreen } from '../../screens/household/HouseholdScreen';
import { PlannedMealScreen } from '../../screens/plan/PlannedMealScreen';
import { PlanScreen } from '../../screens/plan/PlanScreen';
import { ShoppingListScreen } from '../../screens/shopping/ShoppingListScreen';
import { TemplateEditorScreen } from '../../screens/templates/TemplateEditorScreen';
import { TemplatesScreen } from '../../screens/templates/TemplatesScreen';
import { FULL_SCREEN_OPTIONS, SHEET_OPTIONS, type RouteConfig } from '../routeConfig';

export type PlanRouteParams = {
  /** The defaults are today and the week view. */
  Plan: { date?: LocalDate; view?: PlanView } | undefined;
  PlannedMeal: { mealId: string };
  ShoppingList: { weekStart: LocalDate };
  /** `date` is the day to apply a template on, or to save as one. */
  Templates: { date: LocalDate };
  /** Without `templateId`, creates a template from `initialMeals`. */
  TemplateEditor: { templateId?: string; initialMeals?: TemplateMeal[] };
  Household: undefined;
};

export const PLAN_ROUTES: RouteConfig[] = [
  { name: 'Plan', component: PlanScreen, options: SHEET_OPTIONS },
  { name: 'PlannedMeal', component: PlannedMealScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'ShoppingList', component: ShoppingListScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'Templates', component: TemplatesScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'TemplateEditor', component: TemplateEditorScreen, options: FULL_SCREEN_OPTIONS },
  { name: 'Household', component: HouseholdScreen },
];
