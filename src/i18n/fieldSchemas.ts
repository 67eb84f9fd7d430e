import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseNumberInput } from '../domain/common/numberInput';

import { getNumberFormat } from './intlFormats';

export interface NumberFieldRules {
  min: number;
  max: number;
  isInteger?: boolean;
  /** The field's own unit, which is ignored when typed with the number. */
  unit?: string;
}

/** Builders of zod schemas that parse the text of a form field, with messages for the user. */
export interface FieldSchemas {
  buildNumberField: (rules: NumberFieldRules) => z.ZodType<number, string>;
  /** Empty text parses to undefined. */
  buildOptionalNumberField: (rules: NumberFieldRules) => z.ZodType<number | undefined, string>;
  buildTextField: (maxLength: number) => z.ZodType<string, string>;
  /** Empty text parses to undefined. */
  buildOptionalTextField: (maxLength: number) => z.ZodType<string | undefined, string>;
}

/** Removes currency symbols and `unit` or its plural, as in "$150" and "154 lbs". */
function removeUnit(text: string, unit: string | undefined): string {
  const amountText = text.toLowerCase().replace(/\p{Sc}/gu, ' ');
  const unitText = unit?.toLowerCase();
  return unitText ? amountText.replace(`${unitText}s`, ' ').replace(unitText, ' ') : amountText;
}

export function createFieldSchemas(t: TFunction, locale: string): FieldSchemas {
  const boundFormat = getNumberFormat(locale, { maximumFractionDigits: 2 });

  function findRuleViolation(
    value: number,
    { min, max, isInteger }: NumberFieldRules,
  ): string | undefined {
    if (!(value >= min && value <= max)) {
      return t('validation.range', { min: boundFormat.format(min), max: boundFormat.format(max) });
    }
    return isInteger && !Number.isInteger(value) ? t('validation.integer') : undefined;
  }

  function parseNumberField(
    text: string,
    rules: NumberFieldRules,
    context: z.RefinementCtx,
  ): number {
    const result = parseNumberInput(removeUnit(text, rules.unit), locale);
    const message = result.isValid
      ? findRuleViolation(result.value, rules)
      : t(`validation.number.${result.error}`, { text: text.trim() });
    if (result.isValid && message === undefined) {
      return result.value;
    }
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  }

  function buildTrimmedText(maxLength: number): z.ZodString {
    return z.string().trim().max(maxLength, t('validation.tooLong', { maxLength }));
  }

  return {
    buildNumberField: rules =>
      z.string().transform((text, context) => parseNumberField(text, rules, context)),
    buildOptionalNumberField: rules =>
      z
        .string()
        .transform((text, context) =>
          text.trim() === '' ? undefined : parseNumberField(text, rules, context),
        ),
    buildTextField: maxLength => buildTrimmedText(maxLength).min(1, t('validation.required')),
    buildOptionalTextField: maxLength =>
      buildTrimmedText(maxLength).transform(text => text || undefined),
  };
}
