import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BarcodeRouteParams } from '../../navigation/routes/barcodeRoutes';
import { removeDiaryRecord, saveDiaryRecord } from '../../store/diary/diaryThunks';
import { bottleSizeRemoved, bottleSizeSaved } from '../../store/products/productsSlice';
import { selectBottleMl } from '../../store/products/productThunks';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';
import { useNavigator } from '../useNavigator';
import { useToast } from '../useToast';

export interface ScannedWater {
  loggedMl: number;
  /** Whether the next scan of this bottle logs `loggedMl`. */
  isUsualAmount: boolean;
  changeAmount: (ml: number) => Promise<void>;
  saveUsualAmount: () => void;
  undoEntry: () => Promise<void>;
  /** Removes the entry and opens Manual entry, for a drink that was wrongly classified as water. */
  replaceWithFood: () => Promise<void>;
}

export function useScannedWater({
  bottle,
  entry,
}: BarcodeRouteParams['ScannedWater']): ScannedWater {
  const { t } = useTranslation('barcode');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { showToast } = useToast();
  const { formatVolume } = useFormatters();
  const [loggedMl, setLoggedMl] = useState(entry.ml);
  const usualMl = useAppSelector(state => selectBottleMl(state, bottle));
  const amount = formatVolume(loggedMl);
  const removeEntry = (): Promise<void> =>
    dispatch(removeDiaryRecord({ collection: 'water', record: entry }));

  return {
    loggedMl,
    isUsualAmount: loggedMl === usualMl,
    async changeAmount(ml) {
      await dispatch(saveDiaryRecord({ collection: 'water', record: { ...entry, ml } }));
      setLoggedMl(ml);
    },
    saveUsualAmount() {
      dispatch(bottleSizeSaved({ barcode: bottle.barcode, ml: loggedMl }));
      showToast({ message: t('water.remembered', { amount }) });
    },
    async undoEntry() {
      await removeEntry();
      showToast({ message: t('water.removed', { amount }) });
      navigator.popToTop();
    },
    async replaceWithFood() {
      await removeEntry();
      dispatch(bottleSizeRemoved(bottle.barcode));
      navigator.replace('ManualEntry', {
        date: entry.date,
        barcode: bottle.product?.sourceCode ?? bottle.barcode,
        name: bottle.product?.name,
      });
    },
  };
}
