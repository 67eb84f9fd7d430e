import { z } from 'zod';

import { allergiesSchema } from '../allergens/allergen';
import { timestampSchema } from '../common/dates';
import { unitSystemSchema } from '../common/units';

export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'active'] as const;
export const GOALS = ['lose_fat', 'gain_muscle', 'maintain', 'performance'] as const;
export const SEXES = ['female', 'male'] as const;
export const COACH_IDS = ['stay_hard', 'grace', 'bible', 'warrior', 'joyful'] as const;
export const THEME_NAMES = ['light', 'dark', 'true_black'] as const;
export const CURRENCIES = ['USD', 'CAD', 'GBP', 'EUR', 'AUD'] as const;
export const DIET_PREFERENCES = [
  'vegetarian',
  'vegan',
  'pescatarian',
  'no_pork',
  'high_protein',
] as const;

export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];
export type Goal = (typeof GOALS)[number];
export type Sex = (typeof SEXES)[number];
export type CoachId = (typeof COACH_IDS)[number];
export type ThemeName = (typeof THEME_NAMES)[number];
export type Currency = (typeof CURRENCIES)[number];
export type DietPreference = (typeof DIET_PREFERENCES)[number];

export const MAX_NICKNAME_LENGTH = 30;
export const WEIGHT_RANGE_KG = { min: 25, max: 350 };
export const HEIGHT_RANGE_CM = { min: 100, max: 250 };
export const AGE_RANGE_YEARS = { min: 13, max: 110 };
export const HOUSEHOLD_SIZE_RANGE = { min: 1, max: 12 };
/** In major currency units. */
export const WEEKLY_BUDGET_RANGE = { min: 1, max: 10_000 };

export const profileSchema = z.object({
  id: z.string(),
  nickname: z.string().optional(),
  weightKg: z.number().positive(),
  heightCm: z.number().positive(),
  birthYear: z.int().optional(),
  sex: z.enum(SEXES).optional(),
  activity: z.enum(ACTIVITY_LEVELS),
  goals: z.array(z.enum(GOALS)),
  allergies: allergiesSchema,
  /** In minor units of `currency`. */
  budgetPerWeek: z.int().nonnegative(),
  currency: z.enum(CURRENCIES),
  householdSize: z.int().positive(),
  preferences: z.array(z.enum(DIET_PREFERENCES)),
  units: unitSystemSchema,
  theme: z.enum(THEME_NAMES),
  coachId: z.enum(COACH_IDS),
  planEmail: z.string().optional(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The fields that the onboarding questions collect. */
export const profileAnswersSchema = profileSchema.omit({
  id: true,
  createdAt: true,
  theme: true,
  planEmail: true,
});
export type ProfileAnswers = z.infer<typeof profileAnswersSchema>;
