import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import { selectIsAnalysing } from '../../store/analysis/analysisRequestsSlice';
import { reanalysePhoto } from '../../store/analysis/photoQueueThunks';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useToast } from '../useToast';

type ReviewSheet = 'comparison' | 'blocker';

interface Reanalysis {
  isAnalysing: boolean;
  openSheet: ReviewSheet | undefined;
  openComparison: () => void;
  closeSheet: () => void;
  /** Opens the comparison after a success, and otherwise states why there is no new estimate. */
  requestEstimate: () => Promise<void>;
}

export function useReanalysis(entry: FoodEntry): Reanalysis {
  const { t } = useTranslation(['analysis', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [openSheet, setOpenSheet] = useState<ReviewSheet>();

  function reportFailure(reason: string): void {
    showToast({ message: t('result.reanalysisFailed', { reason }) });
  }

  return {
    isAnalysing: useAppSelector(state => selectIsAnalysing(state, entry.id)),
    openSheet,
    openComparison: () => setOpenSheet('comparison'),
    closeSheet: () => setOpenSheet(undefined),
    async requestEstimate() {
      setOpenSheet(undefined);
      const outcome = await dispatch(reanalysePhoto(entry));
      if (outcome.status === 'analysed') {
        setOpenSheet('comparison');
      } else if (outcome.status === 'failed') {
        reportFailure(t(`status.${outcome.cause}.title`));
      } else if (outcome.cause === 'offline') {
        reportFailure(t('common:errors.needsConnection'));
      } else {
        setOpenSheet('blocker');
      }
    },
  };
}
