import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countServingsToCook,
  listLeftoverMeals,
  type PlannedMeal,
} from '../../domain/plan/plannedMeal';
import { MAX_RECIPE_SERVINGS } from '../../domain/recipeImport/recipeDraft';
import type { Recipe } from '../../domain/recipes/recipe';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPortionFactors } from '../../store/household/householdSelectors';
import { selectPlannedMeals } from '../../store/plan/planSlice';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ScaledIngredientList } from '../recipes/ScaledIngredientList';
import { ServingsStepper } from '../recipes/ServingsStepper';

interface MealIngredientsProps {
  meal: PlannedMeal;
  recipe: Recipe;
}

/** The quantities for the household and the planned leftovers. The stepper does not edit the plan. */
export function MealIngredients({ meal, recipe }: MealIngredientsProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatServings } = usePlanFormatters();
  const portionFactors = useAppSelector(selectPortionFactors);
  const meals = useAppSelector(selectPlannedMeals);
  const [customCount, setCustomCount] = useState<number>();
  const plannedCount = countServingsToCook(meal, meals, portionFactors);
  const hasLeftovers = listLeftoverMeals(meal, meals).length > 0;
  const servingCount = customCount ?? plannedCount;
  const plannedText = t(hasLeftovers ? 'recipe.withLeftovers' : 'recipe.forPeople', {
    people: t('budget.people', { count: portionFactors.length }),
  });
  return (
    <Section title={t('recipe.ingredients')}>
      <ListCard>
        <ListRow
          title={t('recipe.servingsToCook')}
          subtitle={
            servingCount === plannedCount
              ? plannedText
              : t('recipe.plannedAmount', { servings: formatServings(plannedCount) })
          }
          trailing={
            <ServingsStepper
              label={t('recipe.servingsLabel')}
              value={servingCount}
              max={MAX_RECIPE_SERVINGS}
              onChange={setCustomCount}
            />
          }
        />
      </ListCard>
      <ScaledIngredientList recipe={recipe} servingCount={servingCount} />
    </Section>
  );
}
