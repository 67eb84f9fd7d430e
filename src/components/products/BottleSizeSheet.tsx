import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { isLargeContainer, type Bottle } from '../../domain/products/bottle';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { BarcodeRouteParams } from '../../navigation/routes/barcodeRoutes';
import { logNewBottle } from '../../store/products/productThunks';
import { WaterAmountSheet } from '../water/WaterAmountSheet';

interface BottleSizeSheetProps {
  bottle: Bottle;
  date: LocalDate;
  onLogged: (params: BarcodeRouteParams['ScannedWater']) => void;
  /** Called for a dismissal, and before `onLogged`. */
  onClose: () => void;
}

/** Asks for the amount that each scan of `bottle` logs, and logs it once. */
export function BottleSizeSheet({
  bottle,
  date,
  onLogged,
  onClose,
}: BottleSizeSheetProps): ReactElement {
  const { t } = useTranslation('barcode');
  const dispatch = useAppDispatch();
  const wording = bottle.product && isLargeContainer(bottle.product) ? 'large' : 'size';

  async function logAmount(ml: number): Promise<void> {
    const entry = await dispatch(logNewBottle(bottle, ml, date));
    onClose();
    onLogged({ bottle, entry });
  }

  return (
    <WaterAmountSheet
      title={t(`water.${wording}Title`)}
      message={t(`water.${wording}Message`)}
      onConfirm={logAmount}
      onClose={onClose}
    />
  );
}
