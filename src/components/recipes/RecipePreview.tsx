import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { LocalDate } from '../../domain/common/dates';
import type { SwapSuggestion } from '../../domain/plan/swapSuggestions';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { Column } from '../common/Layout';
import { SCREEN_SCROLL_PROPS } from '../common/Screen';
import { Section } from '../common/Section';
import { RecipeMethod } from '../recipeImport/RecipeMethod';

import { RecipeSummary } from './RecipeSummary';
import { ScaledIngredientList } from './ScaledIngredientList';

interface RecipePreviewProps {
  choice: SwapSuggestion;
  date?: LocalDate;
}

export function RecipePreview({ choice, date }: RecipePreviewProps): ReactElement {
  const { t } = useTranslation('plan');
  const { formatServings } = usePlanFormatters();
  const { recipe } = choice.planRecipe;
  return (
    <ScrollView {...SCREEN_SCROLL_PROPS}>
      <Column gap="md">
        <RecipeSummary recipe={recipe} servings={choice.servings} date={date} />
        <Section title={t('recipe.ingredients')} detail={formatServings(recipe.servings)}>
          <ScaledIngredientList recipe={recipe} servingCount={recipe.servings} />
        </Section>
        <RecipeMethod instructions={recipe.instructions} />
      </Column>
    </ScrollView>
  );
}
