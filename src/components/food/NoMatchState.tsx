import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';

export function NoMatchState({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('logFood');
  return (
    <EmptyState
      illustration="magnifying-glass-tilted-left"
      title={t('search.noMatchTitle')}
      message={t('search.noMatchMessage')}
    >
      {children}
    </EmptyState>
  );
}
