import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { EntryEditor } from '../../components/diary/EntryEditor';
import { useViewedEntry } from '../../hooks/diary/useViewedEntry';
import { useNavigator } from '../../hooks/useNavigator';

export function EntryDetailScreen(): ReactElement {
  const { t } = useTranslation('diary');
  const navigator = useNavigator();
  const entry = useViewedEntry();
  if (entry) {
    return <EntryEditor entry={entry} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t('entry.title')} />}>
      <EmptyState
        illustration="magnifying-glass-tilted-left"
        title={t('entry.missingTitle')}
        message={t('entry.missingMessage')}
      >
        <Button label={t('entry.goBack')} onPress={() => navigator.goBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}
