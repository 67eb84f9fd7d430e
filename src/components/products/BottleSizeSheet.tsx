import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { isLargeContainer, type Bottle } from '../../domain/products/bottle';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { BarcodeRouteParams } from '../../navigation/routes/barcodeRoutes';
import { logNewBottle } from '../../store/products/productThunks';
import { WaterAmountSheet } from '../water/WaterAmountSheet';

/** The suggested amounts: the most common bottle, and one glass from a large container. */
const SUGGESTED_ML = { bottle: 500, largeContainer: 250 };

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
  const kind = bottle.product && isLargeContainer(bottle.product) ? 'largeContainer' : 'bottle';

  async function logAmount(ml: number): Promise<void> {
    const entry = await dispatch(logNewBottle(bottle, ml, date));
    onClose();
    onLogged({ bottle, entry });
  }

  return (
    <WaterAmountSheet
      title={t(`water.${kind}Title`)}
      message={t(`water.${kind}Message`)}
      initialMl={SUGGESTED_ML[kind]}
      onConfirm={logAmount}
      onClose={onClose}
    />
  );
}
