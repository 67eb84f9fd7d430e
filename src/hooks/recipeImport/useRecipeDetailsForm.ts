import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  MAX_RECIPE_SERVINGS,
  MAX_RECIPE_TEXT_LENGTH,
  MAX_RECIPE_TITLE_LENGTH,
  type RecipeDetails,
} from '../../domain/recipeImport/recipeDraft';
import { useFieldSchemas } from '../useFieldSchemas';

export type RecipeDetailsForm = UseFormReturn<
  Record<keyof RecipeDetails, string>,
  unknown,
  RecipeDetails
>;

export function useRecipeDetailsForm({
  title = '',
  servings,
  instructions = '',
}: Partial<RecipeDetails>): RecipeDetailsForm {
  const { t } = useTranslation('recipeImport');
  const { buildNumberField, buildOptionalTextField, buildTextField } = useFieldSchemas();
  const schema = z.object({
    title: z
      .string()
      .trim()
      .min(1, t('details.nameRequired'))
      .pipe(buildTextField(MAX_RECIPE_TITLE_LENGTH)),
    servings: z
      .string()
      .trim()
      .min(1, t('details.servingsRequired'))
      .pipe(
        buildNumberField({
          min: 1,
          max: MAX_RECIPE_SERVINGS,
          isInteger: true,
          unit: t('details.servings'),
        }),
      ),
    instructions: buildOptionalTextField(MAX_RECIPE_TEXT_LENGTH).transform(text => text ?? ''),
  });
  return useForm({
    defaultValues: { title, servings: servings?.toString() ?? '', instructions },
    resolver: zodResolver(schema),
  });
}
