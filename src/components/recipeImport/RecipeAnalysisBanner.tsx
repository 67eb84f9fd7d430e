import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeAnalysis } from '../../hooks/recipeImport/useRecipeAnalysis';
import { Banner } from '../common/Banner';

export function RecipeAnalysisBanner({
  analysis: { needsConnection, error },
}: {
  analysis: RecipeAnalysis;
}): ReactElement | null {
  const { t } = useTranslation(['recipeImport', 'common']);
  if (needsConnection) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={t('common:errors.needsConnection')}
        message={t('review.offlineMessage')}
      />
    );
  }
  if (error?.retryAfterSeconds !== undefined) {
    const seconds = Math.ceil(error.retryAfterSeconds);
    return (
      <Banner
        icon="timer-sand"
        title={t('review.rateLimitedTitle')}
        message={t('review.rateLimitedMessage', { seconds })}
      />
    );
  }
  return error ? (
    <Banner title={t('review.failedTitle')} message={t('review.failedMessage')} />
  ) : null;
}
