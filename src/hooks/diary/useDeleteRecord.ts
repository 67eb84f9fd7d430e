import { useTranslation } from 'react-i18next';

import type { DiaryRecord } from '../../domain/diary/diaryDay';
import { selectRecordIndex } from '../../store/diary/diarySelectors';
import { removeDiaryRecord, saveDiaryRecord } from '../../store/diary/diaryThunks';
import { logWeight, removeWeight } from '../../store/training/trainingThunks';
import { useAppDispatch } from '../useAppStore';
import { useToast } from '../useToast';

/** Returns a function that deletes a record and shows a toast with `name` and Undo. */
export function useDeleteRecord(): (diaryRecord: DiaryRecord, name: string) => Promise<void> {
  const { t } = useTranslation('diary');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  return async (diaryRecord, name) => {
    const index = dispatch((_dispatch, getState) => selectRecordIndex(getState(), diaryRecord));
    const isWeight = diaryRecord.collection === 'weights';
    await dispatch(isWeight ? removeWeight(diaryRecord.record) : removeDiaryRecord(diaryRecord));
    const restoreRecord = isWeight
      ? logWeight(diaryRecord.record)
      : saveDiaryRecord({ ...diaryRecord, index });
    showToast({ message: t('record.deleted', { name }), onUndo: () => dispatch(restoreRecord) });
  };
}
