import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { listServingItems, type RecipeDraft } from '../../domain/recipeImport/recipeDraft';
import { buildRecipeItem } from '../../domain/recipes/recipeItem';
import { useMealSlot } from '../../hooks/food/useMealSlot';
import { MealAssessment } from '../analysis/MealAssessment';
import { Section } from '../common/Section';
import { NutrientTable } from '../nutrition/NutrientTable';

interface ServingAssessmentProps {
  draft: RecipeDraft;
  target: LogTarget;
}

export const ServingAssessment = memo(function ServingAssessment({
  draft,
  target,
}: ServingAssessmentProps): ReactElement {
  const { t } = useTranslation('recipeImport');
  const [slot] = useMealSlot(target.slot);
  return (
    <>
      <MealAssessment items={[buildRecipeItem(draft, 1)]} date={target.date} slot={slot} />
      <Section title={t('result.nutrients')}>
        <NutrientTable items={listServingItems(draft)} />
      </Section>
    </>
  );
});
