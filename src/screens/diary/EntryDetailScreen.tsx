import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { EntryEditor } from '../../components/diary/EntryEditor';
import { EntryNotFound } from '../../components/diary/EntryNotFound';
import { useViewedEntry } from '../../hooks/diary/useViewedEntry';

export function EntryDetailScreen(): ReactElement {
  const { t } = useTranslation('diary');
  const entry = useViewedEntry();
  if (entry) {
    return <EntryEditor entry={entry} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t('entry.title')} />}>
      <EntryNotFound />
    </ScrollScreen>
  );
}
