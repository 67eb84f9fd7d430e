import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodItem } from '../../domain/food/foodItem';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';

import { NutrientTable } from './NutrientTable';

interface NutrientSectionProps {
  items: readonly FoodItem[];
  /** Shown above the table. */
  note?: string;
}

export function NutrientSection({ items, note }: NutrientSectionProps): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <Section title={t('day.nutrients')} detail={t('nutrients.dailyValueShare')}>
      {note !== undefined && (
        <AppText variant="caption" tone="textMuted">
          {note}
        </AppText>
      )}
      <NutrientTable items={items} />
    </Section>
  );
}
