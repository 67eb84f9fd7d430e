import { useTranslation } from 'react-i18next';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useDeleteRecord } from '../diary/useDeleteRecord';
import { useNavigator } from '../useNavigator';

type ReplacementRoute = 'PhotoCapture' | 'ManualEntry';

/** Returns a function that deletes `entry`, with Undo, and opens a route for the same date and slot. */
export function useReplacePhoto(entry: FoodEntry): (routeName: ReplacementRoute) => Promise<void> {
  const { t } = useTranslation('diary');
  const navigator = useNavigator();
  const deleteRecord = useDeleteRecord();

  return routeName => {
    navigator.replace(routeName, { date: entry.date, slot: entry.slot });
    return deleteRecord({ collection: 'foods', record: entry }, t('record.photo'));
  };
}
