import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeAnalysis } from '../../hooks/recipeImport/useRecipeAnalysis';
import { Button } from '../common/Button';

export function RecipeAnalysisButtons({ analysis }: { analysis: RecipeAnalysis }): ReactElement {
  const { t } = useTranslation(['recipeImport', 'common']);
  const { needsConnection, isAnalysing, error, consentStatus, analyseRecipe, estimateOnDevice } =
    analysis;
  if (!needsConnection && !error && consentStatus !== 'declined') {
    return (
      <Button
        fill
        isLoading={isAnalysing}
        label={t(isAnalysing ? 'review.analysing' : 'review.analyse')}
        onPress={analyseRecipe}
      />
    );
  }
  return (
    <>
      {!needsConnection && (
        <Button
          fill
          variant="secondary"
          label={t(error ? 'common:actions.retry' : 'review.analyse')}
          onPress={analyseRecipe}
        />
      )}
      <Button fill label={t('review.estimate')} onPress={estimateOnDevice} />
    </>
  );
}
