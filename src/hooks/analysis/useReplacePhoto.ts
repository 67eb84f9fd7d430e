import { useTranslation } from 'react-i18next';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useDeleteRecord } from '../diary/useDeleteRecord';
import { useNavigator } from '../useNavigator';

/** Returns a function that deletes `entry`, with Undo, and opens PhotoCapture for its date and slot. */
export function useReplacePhoto(entry: FoodEntry): () => Promise<void> {
  const { t } = useTranslation('diary');
  const navigator = useNavigator();
  const deleteRecord = useDeleteRecord();

  return () => {
    navigator.replace('PhotoCapture', { date: entry.date, slot: entry.slot });
    return deleteRecord({ collection: 'foods', record: entry }, t('record.photo'));
  };
}
