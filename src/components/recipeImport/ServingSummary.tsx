import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RECIPE_SERVINGS, type RecipeDraft } from '../../domain/recipeImport/recipeDraft';
import { buildRecipeItem, listRecipeItems } from '../../domain/recipes/recipeItem';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfidenceBadge } from '../analysis/ConfidenceBadge';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Stepper } from '../common/Stepper';
import { FoodTile, SUMMARY_TILE_SIZE } from '../food/FoodTile';
import { MealSummaryCard } from '../nutrition/MealSummaryCard';

interface ServingSummaryProps {
  draft: RecipeDraft;
  onChangeServings: (servings: number) => void;
}

export function ServingSummary({ draft, onChangeServings }: ServingSummaryProps): ReactElement {
  const { t } = useTranslation('recipeImport');
  const { formatKcal } = useFormatters();
  const serving = buildRecipeItem(draft, 1);
  return (
    <>
      <MealSummaryCard
        nutrients={serving.nutrients}
        caption={t('result.perServing')}
        leading={<FoodTile item={serving} size={SUMMARY_TILE_SIZE} />}
      >
        {draft.confidence !== undefined && (
          <ConfidenceBadge
            confidence={draft.confidence}
            isEdited={listRecipeItems(draft).some(item => item.edited)}
          />
        )}
      </MealSummaryCard>
      <ListCard>
        <ListRow
          title={t('details.servings')}
          subtitle={t('result.totalKcal', {
            kcal: formatKcal(serving.nutrients.kcal * draft.servings),
          })}
          trailing={
            <Stepper
              label={t('result.servingsLabel')}
              value={draft.servings}
              min={1}
              max={MAX_RECIPE_SERVINGS}
              onChange={onChangeServings}
            />
          }
        />
      </ListCard>
    </>
  );
}
