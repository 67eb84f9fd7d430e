import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodItem } from '../../domain/food/foodItem';
import { useListFormatter } from '../../hooks/useListFormatter';
import { NutrientSection } from '../nutrition/NutrientSection';

/** The nutrient table, preceded by the names of the items that have no catalog match. */
export function EstimateNutrients({ items }: { items: FoodItem[] }): ReactElement {
  const { t } = useTranslation('analysis');
  const formatList = useListFormatter();
  const modelItemNames = items
    .filter(item => item.nutrientSource === 'model')
    .map(item => item.name);
  const note =
    modelItemNames.length > 0
      ? t('result.modelItems', { names: formatList(modelItemNames) })
      : undefined;
  return <NutrientSection items={items} note={note} />;
}
