import { useTranslation } from 'react-i18next';

import { roundToDecimals } from '../../domain/common/math';
import type { FoodItem, Portion } from '../../domain/food/foodItem';
import { formatKitchenFraction, inflectMeasureLabel } from '../../domain/portion/measureText';
import { convertFromGrams, getItemPortion } from '../../domain/portion/portionAmount';
import { selectProfile } from '../../store/profile/profileSlice';
import { useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';

const QUANTITY_DECIMAL_COUNT = 2;

/** Returns a formatter of an item's amount: "1 medium, 118 g", "6 oz" or "1½ bowls". */
export function usePortionText(): (item: Pick<FoodItem, 'grams' | 'portion'>) => string {
  const { t } = useTranslation('logFood');
  const { formatGrams, formatNumber } = useFormatters();
  const unitSystem = useAppSelector(state => selectProfile(state).units);

  function formatWeight(grams: number): string {
    const { quantity, label } = convertFromGrams(grams, unitSystem);
    return label === 'oz'
      ? t('portion.ounces', { amount: formatNumber(quantity, 1) })
      : formatGrams(grams);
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
      return formatWeight(item.grams);
    }
    const measure = formatMeasure(portion);
    return item.grams > 0
      ? t('portion.measureWithWeight', { measure, weight: formatWeight(item.grams) })
      : measure;
  };
}
