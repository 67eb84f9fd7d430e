import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodItem } from '../../domain/food/foodItem';
import { useListFormatter } from '../../hooks/useListFormatter';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { NutrientTable } from '../nutrition/NutrientTable';

/** The nutrient table, preceded by the names of the items that have no catalog match. */
export function EstimateNutrients({ items }: { items: FoodItem[] }): ReactElement {
  const { t } = useTranslation('analysis');
  const formatList = useListFormatter();
  const modelItemNames = items
    .filter(item => item.nutrientSource === 'model')
    .map(item => item.name);
  return (
    <Section title={t('result.nutrients')}>
      {modelItemNames.length > 0 && (
        <AppText variant="caption" tone="textMuted">
          {t('result.modelItems', { names: formatList(modelItemNames) })}
        </AppText>
      )}
      <NutrientTable items={items} />
    </Section>
  );
}
