import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { convertFromMl, convertToMl } from '../../domain/common/units';
import type { ProfileAnswers } from '../../domain/profile/profile';
import {
  KCAL_TARGET_RANGE,
  MACRO_TARGET_RANGE_G,
  WATER_TARGET_RANGE_ML,
  type MacroTargets,
} from '../../domain/targets/macroTargets';
import type { EnergyTargets } from '../../domain/targets/suggestedTargets';
import { calculateWaterGoalMl } from '../../domain/targets/waterGoal';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormatters } from '../useFormatters';

type TargetsFormValues = Record<keyof EnergyTargets | 'water', string> & { waterOverride: boolean };

export type TargetsForm = UseFormReturn<TargetsFormValues, unknown, MacroTargets>;

export function useEnergyFieldSchemas(): Record<keyof EnergyTargets, z.ZodType<number, string>> {
  const { t } = useTranslation();
  const { buildNumberField } = useFieldSchemas();
  const macroField = buildNumberField({
    ...MACRO_TARGET_RANGE_G,
    isInteger: true,
    unit: t('units.g'),
  });
  return {
    kcal: buildNumberField({ ...KCAL_TARGET_RANGE, isInteger: true, unit: t('units.kcal') }),
    proteinG: macroField,
    carbsG: macroField,
    fatG: macroField,
  };
}

export function useTargetsForm(
  initialTargets: MacroTargets,
  profile: ProfileAnswers,
): { form: TargetsForm; fillForm: (targets: MacroTargets) => void } {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  const { units } = profile;
  const energyFields = useEnergyFieldSchemas();
  const initialVolume = Math.round(convertFromMl(initialTargets.waterMl, units));
  const customWaterField = useFieldSchemas()
    .buildNumberField({
      min: Math.round(convertFromMl(WATER_TARGET_RANGE_ML.min, units)),
      max: Math.round(convertFromMl(WATER_TARGET_RANGE_ML.max, units)),
      unit: t(`units.volume.${units}`),
    })
    // The field shows a rounded volume, so an unedited one must not replace the stored value.
    .transform(volume =>
      volume === initialVolume ? initialTargets.waterMl : convertToMl(volume, units),
    );
  const computedWaterField = z.string().transform(() => calculateWaterGoalMl(profile));

  function buildValues(targets: MacroTargets): TargetsFormValues {
    return {
      kcal: formatInputNumber(targets.kcal),
      proteinG: formatInputNumber(targets.proteinG),
      carbsG: formatInputNumber(targets.carbsG),
      fatG: formatInputNumber(targets.fatG),
      water: formatInputNumber(convertFromMl(targets.waterMl, units), 0),
      waterOverride: targets.waterOverride,
    };
  }

  function buildSchema(hasWaterOverride: boolean): z.ZodType<MacroTargets, TargetsFormValues> {
    return z
      .object({
        ...energyFields,
        waterOverride: z.boolean(),
        water: hasWaterOverride ? customWaterField : computedWaterField,
      })
      .transform(({ water, ...targets }) => ({ ...targets, waterMl: water }));
  }

  const form = useForm<TargetsFormValues, unknown, MacroTargets>({
    defaultValues: buildValues(initialTargets),
    mode: 'onTouched',
    resolver: (values, context, options) =>
      zodResolver(buildSchema(values.waterOverride))(values, context, options),
  });
  return {
    form,
    fillForm: targets => form.reset(buildValues(targets), { keepDefaultValues: true }),
  };
}
