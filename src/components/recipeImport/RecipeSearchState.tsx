import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeSearch } from '../../hooks/recipeImport/useRecipeSearch';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SkeletonList } from '../common/Skeleton';

interface RecipeSearchStateProps {
  search: RecipeSearch;
  onPaste: () => void;
}

/** The content of the search list while it has no recipes. */
export function RecipeSearchState({ search, onPaste }: RecipeSearchStateProps): ReactElement {
  const { t } = useTranslation(['recipeImport', 'common']);
  const pasteButton = (
    <Button variant="secondary" icon="content-paste" label={t('search.paste')} onPress={onPaste} />
  );
  switch (search.status) {
    case 'loading':
      return <SkeletonList rowCount={5} />;
    case 'idle':
      return (
        <EmptyState
          illustration="pot-of-food"
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
        >
          {pasteButton}
        </EmptyState>
      );
    case 'ready':
      return (
        <EmptyState
          illustration="magnifying-glass-tilted-left"
          title={t('search.noMatchTitle')}
          message={t('search.noMatchMessage')}
        >
          {pasteButton}
        </EmptyState>
      );
    case 'offline':
      return (
        <EmptyState
          illustration="satellite-antenna"
          tint="warning"
          title={t('common:errors.needsConnection')}
          message={t('search.offlineMessage')}
        >
          {pasteButton}
        </EmptyState>
      );
    case 'failed':
    case 'rateLimited':
      return (
        <EmptyState
          illustration="thinking-face"
          tint="warning"
          title={t('search.failedTitle')}
          message={t(`search.${search.status}Message`)}
        >
          <Button icon="refresh" label={t('common:actions.retry')} onPress={search.retrySearch} />
          {pasteButton}
        </EmptyState>
      );
  }
}
