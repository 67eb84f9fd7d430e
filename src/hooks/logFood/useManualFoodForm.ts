import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { buildManualItem } from '../../domain/food/customFood';
import type { FoodItem, ItemAmount } from '../../domain/food/foodItem';
import { inflectMeasureLabel } from '../../domain/portion/measureText';
import { convertToStandardUnit } from '../../domain/portion/portionAmount';
import { selectProfile } from '../../store/profile/profileSlice';
import { useAppSelector } from '../useAppStore';
import { useFormatters } from '../useFormatters';

import {
  useManualFoodSchema,
  type ManualFoodFields,
  type ManualFoodValues,
} from './useManualFoodSchema';

export type ManualFoodForm = UseFormReturn<ManualFoodFields, unknown, ManualFoodValues>;

interface ManualFoodFormOptions {
  /** The custom food or the product that supplies the initial values. */
  item: FoodItem | undefined;
  name?: string;
  barcode?: string;
}

interface ManualFoodFormState {
  form: ManualFoodForm;
  /** One item with the current name and allergens, for the allergen and fast checks. */
  previewItems: FoodItem[];
}

export function useManualFoodForm({
  item,
  name = '',
  barcode = '',
}: ManualFoodFormOptions): ManualFoodFormState {
  const { formatInputNumber } = useFormatters();
  const unitSystem = useAppSelector(state => selectProfile(state).units);

  /** The inverse of parsePortionInput, which accepts a volume only without a household measure. */
  function formatAmountInput(amount: ItemAmount): string {
    const size = amount.grams > 0 ? convertToStandardUnit(amount, unitSystem) : undefined;
    const parts = size && amount.isLiquid ? [size] : [amount.portion, size];
    return parts
      .filter(part => part !== undefined)
      .map(
        ({ quantity, label }) =>
          `${formatInputNumber(quantity)} ${inflectMeasureLabel(label, quantity)}`,
      )
      .join(', ');
  }

  const form = useForm<ManualFoodFields, unknown, ManualFoodValues>({
    resolver: zodResolver(useManualFoodSchema()),
    defaultValues: {
      name: item?.name ?? name,
      barcode,
      amount: item ? formatAmountInput(item) : '',
      kcal: formatInputNumber(item?.nutrients.kcal),
      proteinG: formatInputNumber(item?.nutrients.proteinG),
      carbsG: formatInputNumber(item?.nutrients.carbsG),
      fatG: formatInputNumber(item?.nutrients.fatG),
      allergenIds: item?.allergens?.map(tag => tag.id) ?? [],
      shouldKeep: true,
    },
  });

  const [currentName, allergenIds] = useWatch({
    control: form.control,
    name: ['name', 'allergenIds'],
  });
  const previewItems = useMemo(
    () => [
      buildManualItem({ name: currentName, allergenIds, amount: { grams: 0 }, kcal: 0 }, item),
    ],
    [currentName, allergenIds, item],
  );
  return { form, previewItems };
}
