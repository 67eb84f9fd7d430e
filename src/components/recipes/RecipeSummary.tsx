import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import type { Recipe } from '../../domain/recipes/recipe';
import { buildRecipeItem } from '../../domain/recipes/recipeItem';
import { useAllergenCheck } from '../../hooks/allergens/useAllergenCheck';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { AllergenBanner } from '../allergens/AllergenBanner';
import { Badge } from '../common/Badge';
import { FastConflictNotice } from '../fasts/FastConflictNotice';
import { FoodTile, SUMMARY_TILE_SIZE } from '../food/FoodTile';
import { MealSummaryCard } from '../nutrition/MealSummaryCard';

interface RecipeSummaryProps {
  recipe: Recipe;
  /** The user's portion. */
  servings: number;
  /** Without it, fasts are not checked. */
  date?: LocalDate;
}

export function RecipeSummary({ recipe, servings, date }: RecipeSummaryProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatDuration } = useFormatters();
  const { formatServings } = usePlanFormatters();
  const items = useMemo(() => [buildRecipeItem(recipe, servings)] as const, [recipe, servings]);
  const allergenCheck = useAllergenCheck(items);
  const [item] = items;
  return (
    <>
      <MealSummaryCard
        nutrients={item.nutrients}
        caption={`${t('recipe.yourPortion')} · ${formatServings(servings)}`}
        leading={<FoodTile item={item} size={SUMMARY_TILE_SIZE} />}
      >
        {recipe.totalMinutes !== undefined && (
          <Badge icon="clock-outline" label={formatDuration(recipe.totalMinutes)} />
        )}
      </MealSummaryCard>
      <AllergenBanner isReadOnly check={allergenCheck} />
      {date !== undefined && <FastConflictNotice items={items} date={date} />}
    </>
  );
}
