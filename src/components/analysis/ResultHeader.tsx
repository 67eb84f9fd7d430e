import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useDeleteRecord } from '../../hooks/diary/useDeleteRecord';
import { useNavigator } from '../../hooks/useNavigator';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';

interface ResultHeaderProps {
  entry?: FoodEntry;
  onBeforeDelete?: () => void;
}

/** For an unsaved entry, Close also closes the Log food sheet below, and Delete is offered. */
export function ResultHeader({ entry, onBeforeDelete }: ResultHeaderProps): ReactElement {
  const { t } = useTranslation(['analysis', 'diary']);
  const navigator = useNavigator();
  const deleteRecord = useDeleteRecord();

  async function deleteEntry(record: FoodEntry): Promise<void> {
    onBeforeDelete?.();
    await deleteRecord({ collection: 'foods', record }, t('diary:record.photo'));
    navigator.popToTop();
  }

  if (!entry || entry.status === 'saved') {
    return <ScreenHeader title={t('result.title')} dismissal="close" />;
  }
  return (
    <ScreenHeader
      title={t('result.title')}
      dismissal="close"
      onDismiss={() => navigator.popToTop()}
      trailing={
        <IconButton
          icon="trash-can-outline"
          tone="textMuted"
          label={t('actions.delete')}
          onPress={() => deleteEntry(entry)}
        />
      }
    />
  );
}
