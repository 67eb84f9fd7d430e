import { useTranslation } from 'react-i18next';

import { roundToDecimals } from '../../domain/common/math';
import type { ItemAmount, Portion } from '../../domain/food/foodItem';
import { formatKitchenFraction, inflectMeasureLabel } from '../../domain/portion/measureText';
import { convertToStandardUnit, getItemPortion } from '../../domain/portion/portionAmount';
import { selectProfile } from '../../store/profile/profileSlice';
import { useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';

const QUANTITY_DECIMAL_COUNT = 2;

/** Returns a formatter of an item's amount: "1 medium, 118 g", "6 oz", "330 ml" or "1½ bowls". */
export function usePortionText(): (item: ItemAmount) => string {
  const { t } = useTranslation('logFood');
  const { formatGrams, formatNumber } = useFormatters();
  const unitSystem = useAppSelector(state => selectProfile(state).units);

  function formatSize(item: ItemAmount): string {
    const { quantity, label } = convertToStandardUnit(item, unitSystem);
    if (label === 'g') {
      return formatGrams(quantity);
    }
    return t('portion.measure', {
      quantity: formatNumber(quantity, label === 'ml' ? 0 : 1),
      label: t(`portion.units.${label}`),
    });
  }

  function formatMeasure({ quantity, label }: Portion): string {
    return t('portion.measure', {
      quantity: formatKitchenFraction(quantity) ?? formatNumber(quantity, QUANTITY_DECIMAL_COUNT),
      label: inflectMeasureLabel(label, roundToDecimals(quantity, QUANTITY_DECIMAL_COUNT)),
    });
  }

  return item => {
    const portion = getItemPortion(item);
    if (!portion) {
      return formatSize(item);
    }
    const measure = formatMeasure(portion);
    return item.grams > 0
      ? t('portion.measureWithSize', { measure, size: formatSize(item) })
      : measure;
  };
}
