import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '../../hooks/useNavigator';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function EntryNotFound(): ReactElement {
  const { t } = useTranslation('diary');
  const navigator = useNavigator();
  return (
    <EmptyState
      illustration="magnifying-glass-tilted-left"
      title={t('entry.missingTitle')}
      message={t('entry.missingMessage')}
    >
      <Button label={t('entry.goBack')} onPress={() => navigator.goBack()} />
    </EmptyState>
  );
}
