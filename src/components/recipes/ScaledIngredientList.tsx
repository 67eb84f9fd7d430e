import type { ReactElement } from 'react';

import { scaleIngredients } from '../../domain/plan/scaledIngredients';
import type { Recipe } from '../../domain/recipes/recipe';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';

import { IngredientTable } from './IngredientTable';

interface ScaledIngredientListProps {
  recipe: Recipe;
  servingCount: number;
}

export function ScaledIngredientList({
  recipe,
  servingCount,
}: ScaledIngredientListProps): ReactElement {
  const units = useAppSelector(state => selectProfile(state).units);
  return <IngredientTable ingredients={scaleIngredients(recipe, servingCount, units)} />;
}
