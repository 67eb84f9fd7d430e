import type { TFunction } from 'i18next';
import { z } from 'zod';

import { allergiesSchema } from '../../domain/allergens/allergen';
import {
  convertFromKg,
  convertToCm,
  convertToKg,
  MINOR_UNITS_PER_MAJOR,
  type UnitSystem,
} from '../../domain/common/units';
import {
  ACTIVITY_LEVELS,
  AGE_RANGE_YEARS,
  GOALS,
  HEIGHT_RANGE_CM,
  MAX_NICKNAME_LENGTH,
  profileSchema,
  SEXES,
  WEEKLY_BUDGET_RANGE,
  WEIGHT_RANGE_KG,
  type ActivityLevel,
  type Profile,
  type ProfileAnswers,
  type Sex,
} from '../../domain/profile/profile';
import type { FieldSchemas } from '../../i18n/fieldSchemas';

/** Each unit system has its own text fields, so switching units never rounds what was typed. */
export interface ProfileFormValues extends Pick<
  Profile,
  'units' | 'goals' | 'allergies' | 'preferences' | 'householdSize' | 'currency' | 'coachId'
> {
  nickname: string;
  weightKg: string;
  heightCm: string;
  weightLb: string;
  heightFeet: string;
  heightInches: string;
  birthYear: string;
  sex: Sex | null;
  activity: ActivityLevel | null;
  budgetPerWeek: string;
}

interface SchemaOptions {
  t: TFunction<['onboarding', 'common']>;
  fields: FieldSchemas;
  units: UnitSystem;
  currentYear: number;
}

const WEIGHT_RANGE_LB = {
  min: Math.floor(convertFromKg(WEIGHT_RANGE_KG.min, 'imperial')),
  max: Math.ceil(convertFromKg(WEIGHT_RANGE_KG.max, 'imperial')),
};

function buildBodySchema({
  t,
  fields,
  units,
}: SchemaOptions): z.ZodType<Pick<Profile, 'weightKg' | 'heightCm'>> {
  if (units === 'metric') {
    return z.object({
      weightKg: fields.buildNumberField({
        ...WEIGHT_RANGE_KG,
        unit: t('common:units.bodyWeight.metric'),
      }),
      heightCm: fields.buildNumberField({ ...HEIGHT_RANGE_CM, unit: t('common:units.cm') }),
    });
  }
  return z
    .object({
      weightLb: fields.buildNumberField({
        ...WEIGHT_RANGE_LB,
        unit: t('common:units.bodyWeight.imperial'),
      }),
      heightFeet: fields.buildNumberField({
        min: 3,
        max: 8,
        isInteger: true,
        unit: t('common:units.ft'),
      }),
      heightInches: fields.buildOptionalNumberField({
        min: 0,
        max: 11.9,
        unit: t('common:units.in'),
      }),
    })
    .transform(({ weightLb, heightFeet, heightInches = 0 }) => ({
      weightKg: convertToKg(weightLb, 'imperial'),
      heightCm: convertToCm({ feet: heightFeet, inches: heightInches }),
    }));
}

function buildBirthYearSchema({
  t,
  fields,
  currentYear,
}: SchemaOptions): z.ZodType<number | undefined, string> {
  const range = { min: currentYear - AGE_RANGE_YEARS.max, max: currentYear - AGE_RANGE_YEARS.min };
  const yearField = fields.buildOptionalNumberField({ ...range, isInteger: true });
  // The field's default range message would format the years with digit groups.
  return z
    .string()
    .refine(text => yearField.safeParse(text).success, t('about.birthYearInvalid', range))
    .pipe(yearField);
}

export const QUESTION_IDS = [
  'name',
  'body',
  'about',
  'activity',
  'goals',
  'allergies',
  'diet',
  'household',
  'coach',
] as const;
export type QuestionId = (typeof QUESTION_IDS)[number];

/** Returns, for each question, the schema that parses its form fields into profile fields. */
export function buildQuestionSchemas(
  options: SchemaOptions,
): Record<QuestionId, z.ZodType<Partial<ProfileAnswers>>> {
  const { t, fields } = options;
  return {
    name: z.object({ nickname: fields.buildOptionalTextField(MAX_NICKNAME_LENGTH) }),
    body: buildBodySchema(options).and(profileSchema.pick({ units: true })),
    about: z.object({
      birthYear: buildBirthYearSchema(options),
      sex: z
        .enum(SEXES)
        .nullable()
        .transform(sex => sex ?? undefined),
    }),
    activity: z.object({ activity: z.enum(ACTIVITY_LEVELS, t('activity.required')) }),
    goals: z.object({ goals: z.array(z.enum(GOALS)).min(1, t('goals.required')) }),
    allergies: z.object({ allergies: allergiesSchema }),
    diet: profileSchema.pick({ preferences: true }),
    household: profileSchema.pick({ householdSize: true, currency: true }).extend({
      budgetPerWeek: fields
        .buildNumberField(WEEKLY_BUDGET_RANGE)
        .transform(amount => Math.round(amount * MINOR_UNITS_PER_MAJOR)),
    }),
    coach: profileSchema.pick({ coachId: true }),
  };
}
