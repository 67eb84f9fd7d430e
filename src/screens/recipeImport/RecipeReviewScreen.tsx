import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentSheet } from '../../components/analysis/ConsentSheet';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { SkeletonList } from '../../components/common/Skeleton';
import { RecipeAnalysisBanner } from '../../components/recipeImport/RecipeAnalysisBanner';
import { RecipeAnalysisButtons } from '../../components/recipeImport/RecipeAnalysisButtons';
import { RecipeDetailsFields } from '../../components/recipeImport/RecipeDetailsFields';
import { RecipeMethod } from '../../components/recipeImport/RecipeMethod';
import { IngredientTable } from '../../components/recipes/IngredientTable';
import { parseIngredientLine } from '../../domain/ingredients/parseLine';
import { useRecipeAnalysis } from '../../hooks/recipeImport/useRecipeAnalysis';
import { useRouteParams } from '../../hooks/useNavigator';

export function RecipeReviewScreen(): ReactElement {
  const { t } = useTranslation('recipeImport');
  const { ingredientLines, instructions } = useRouteParams<'RecipeReview'>().source;
  const ingredients = useMemo(() => ingredientLines.map(parseIngredientLine), [ingredientLines]);
  const analysis = useRecipeAnalysis();
  return (
    <ScrollScreen
      // A failure scrolls to its banner.
      contentKey={analysis.error?.code}
      header={<ScreenHeader title={t('review.title')} />}
      footer={<RecipeAnalysisButtons analysis={analysis} />}
    >
      <RecipeAnalysisBanner analysis={analysis} />
      <RecipeDetailsFields control={analysis.control} />
      <Section
        title={t('ingredients')}
        detail={t('review.lineCount', { count: ingredientLines.length })}
      >
        {analysis.isAnalysing ? (
          <SkeletonList rowCount={5} />
        ) : (
          <IngredientTable ingredients={ingredients} />
        )}
      </Section>
      <RecipeMethod instructions={instructions} />
      {analysis.consentStatus === 'asking' && (
        <ConsentSheet onAccept={analysis.acceptConsent} onDecline={analysis.declineConsent} />
      )}
    </ScrollScreen>
  );
}
