import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { allergenIdSchema, type AllergenId } from '../../domain/allergens/allergen';
import type { ManualFoodInput } from '../../domain/food/customFood';
import { MAX_PORTION_KCAL } from '../../domain/logFood/quickCalories';
import type { MacroKey } from '../../domain/nutrition/nutrients';
import { parsePortionInput } from '../../domain/portion/portionInput';
import { useBarcodeField } from '../barcode/useBarcodeField';
import { useFieldSchemas } from '../useFieldSchemas';
import { useServices } from '../useServices';

const MAX_NAME_LENGTH = 100;
const MAX_PORTION_LENGTH = 40;

export const KCAL_RULES = { min: 0, max: MAX_PORTION_KCAL, unit: 'kcal' };
export const MACRO_RULES = { min: 0, max: 2500, unit: 'g' };

export interface ManualFoodFields extends Record<
  'name' | 'barcode' | 'amount' | 'kcal' | MacroKey,
  string
> {
  allergenIds: AllergenId[];
  shouldKeep: boolean;
}

export interface ManualFoodValues extends ManualFoodInput {
  barcode: string | undefined;
  shouldKeep: boolean;
}

export function useManualFoodSchema(): z.ZodType<ManualFoodValues, ManualFoodFields> {
  const { t } = useTranslation('logFood');
  const fields = useFieldSchemas();
  const barcodeField = useBarcodeField();
  const locale = useServices().deviceInfo.getLocale();

  return useMemo(
    () =>
      z.object({
        name: fields.buildTextField(MAX_NAME_LENGTH),
        barcode: z
          .string()
          .transform(text => text.trim() || undefined)
          .pipe(barcodeField.optional())
          .transform(barcode => barcode?.key),
        amount: fields.buildOptionalTextField(MAX_PORTION_LENGTH).transform((text, context) => {
          const result = parsePortionInput(text ?? '', locale);
          if (result.isValid) {
            return result.amount;
          }
          context.addIssue({ code: 'custom', message: t(`manual.portionError.${result.error}`) });
          return z.NEVER;
        }),
        kcal: fields.buildNumberField(KCAL_RULES),
        proteinG: fields.buildOptionalNumberField(MACRO_RULES),
        carbsG: fields.buildOptionalNumberField(MACRO_RULES),
        fatG: fields.buildOptionalNumberField(MACRO_RULES),
        allergenIds: z.array(allergenIdSchema),
        shouldKeep: z.boolean(),
      }),
    [barcodeField, fields, locale, t],
  );
}
