import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  MAX_INGREDIENT_LINE_COUNT,
  MAX_INGREDIENT_LINE_LENGTH,
} from '../../domain/api/analyseMeal';
import { MAX_RECIPE_TEXT_LENGTH } from '../../domain/recipeImport/recipeDraft';
import { parseRecipeText, type RecipeText } from '../../domain/recipeImport/recipeText';
import { useDiscardGuard } from '../useDiscardGuard';

const LINK_PATTERN = /^\s*(?:https?:\/\/|www\.)\S+\s*$/i;
const QUOTED_LENGTH = 30;

export interface PasteForm {
  control: Control<{ recipe: string }, unknown, { recipe: RecipeText }>;
  submitForm: () => Promise<void>;
  discardDialog: ReactElement | undefined;
}

function findLineError(lines: string[], t: TFunction<'recipeImport'>): string | undefined {
  if (lines.length === 0) {
    return t('paste.noIngredients');
  }
  if (lines.length > MAX_INGREDIENT_LINE_COUNT) {
    return t('paste.tooManyLines', { count: lines.length, max: MAX_INGREDIENT_LINE_COUNT });
  }
  const longLine = lines.find(line => line.length > MAX_INGREDIENT_LINE_LENGTH);
  return longLine && t('paste.lineTooLong', { text: longLine.slice(0, QUOTED_LENGTH) });
}

function buildRecipeField(t: TFunction<'recipeImport'>): z.ZodType<RecipeText, string> {
  return z
    .string()
    .max(MAX_RECIPE_TEXT_LENGTH, t('paste.tooLong'))
    .refine(text => !LINK_PATTERN.test(text), t('paste.link'))
    .transform((text, context) => {
      const recipe = parseRecipeText(text);
      const message = findLineError(recipe.ingredientLines, t);
      if (message !== undefined) {
        context.addIssue({ code: 'custom', message });
      }
      return recipe;
    });
}

export function usePasteForm(onSubmit: (recipe: RecipeText) => void): PasteForm {
  const { t } = useTranslation('recipeImport');
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { recipe: '' },
    resolver: zodResolver(z.object({ recipe: buildRecipeField(t) })),
  });
  // A later screen of the import closes this one too, after it has saved the text.
  const isFocused = useIsFocused();
  const { discardDialog } = useDiscardGuard(formState.isDirty && isFocused);
  return { control, discardDialog, submitForm: handleSubmit(({ recipe }) => onSubmit(recipe)) };
}
