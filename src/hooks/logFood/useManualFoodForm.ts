import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { buildManualItem, type CustomFood } from '../../domain/food/customFood';
import type { FoodItem } from '../../domain/food/foodItem';
import { inflectMeasureLabel } from '../../domain/portion/measureText';
import { convertFromGrams } from '../../domain/portion/portionAmount';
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
  editedFood: CustomFood | undefined;
  name?: string;
  barcode?: string;
}

interface ManualFoodFormState {
  form: ManualFoodForm;
  /** One item with the current name and allergens, for the allergen and fast checks. */
  previewItems: FoodItem[];
}

export function useManualFoodForm({
  editedFood,
  name = '',
  barcode = '',
}: ManualFoodFormOptions): ManualFoodFormState {
  const { formatInputNumber } = useFormatters();
  const unitSystem = useAppSelector(state => selectProfile(state).units);
  const item = editedFood?.item;

  /** The inverse of parsePortionInput. */
  function formatAmountInput({ grams, portion }: FoodItem): string {
    const weight = convertFromGrams(grams, unitSystem);
    return [portion, grams > 0 ? weight : undefined]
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
      barcode: editedFood?.barcode ?? barcode,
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
    () => [buildManualItem({ name: currentName, allergenIds, amount: { grams: 0 }, kcal: 0 })],
    [currentName, allergenIds],
  );
  return { form, previewItems };
}
