import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import type { WaterEntry } from '../../domain/diary/records';
import { selectDayWaterMl } from '../../store/diary/diarySelectors';
import { logWater, removeDiaryRecord } from '../../store/diary/diaryThunks';
import { selectTargetsOnDate } from '../../store/profile/profileSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';
import { useToast } from '../useToast';

interface WaterProgress {
  totalMl: number;
  goalMl: number;
  /** Logs `ml` and shows a toast with Undo. */
  addWater: (ml: number, source: WaterEntry['source']) => Promise<void>;
}

export function useWaterProgress(date: LocalDate): WaterProgress {
  const { t } = useTranslation('water');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { formatVolume } = useFormatters();
  const totalMl = useAppSelector(state => selectDayWaterMl(state, date));
  const goalMl = useAppSelector(state => selectTargetsOnDate(state, date).waterMl);

  async function addWater(ml: number, source: WaterEntry['source']): Promise<void> {
    const record = await dispatch(logWater({ date, ml, source }));
    const reachesGoal = totalMl < goalMl && totalMl + ml >= goalMl;
    showToast({
      message: t(reachesGoal ? 'goalReached' : 'added', { amount: formatVolume(ml) }),
      onUndo: () => dispatch(removeDiaryRecord({ collection: 'water', record })),
    });
  }

  return { totalMl, goalMl, addWater };
}
