import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import type { SwapSuggestion } from '../../domain/plan/swapSuggestions';
import { useFormatters } from '../../hooks/useFormatters';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { FoodTile } from '../food/FoodTile';

import { RestrictionLabels } from './RestrictionLabels';

interface RecipeChoiceRowProps {
  choice: SwapSuggestion;
  date?: LocalDate;
  onPreview: () => void;
  onSelect: () => unknown;
}

export function RecipeChoiceRow({
  choice: { planRecipe, servings, costChange = 0 },
  date,
  onPreview,
  onSelect,
}: RecipeChoiceRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatDuration, formatKcal, formatMoney } = useFormatters();
  const { recipe, item, kcal } = planRecipe;
  const items = useMemo(() => [item], [item]);
  const amount = formatMoney(Math.abs(costChange));
  const details = [
    formatKcal(kcal * servings),
    recipe.totalMinutes && formatDuration(recipe.totalMinutes),
    costChange !== 0 && t(costChange > 0 ? 'picker.costsMore' : 'picker.costsLess', { amount }),
  ];
  return (
    <ListRow
      title={recipe.title}
      leading={<FoodTile item={item} />}
      subtitle={
        <>
          {details.filter(Boolean).join(' · ')}
          <RestrictionLabels items={items} date={date} />
        </>
      }
      onPress={onPreview}
      trailing={
        <IconButton
          icon="plus"
          tint="action"
          label={t('picker.chooseNamed', { name: recipe.title })}
          onPress={onSelect}
        />
      }
    />
  );
}
