import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { parseLocalDate } from '../../domain/common/dates';
import {
  convertFromKg,
  convertToFeetAndInches,
  MINOR_UNITS_PER_MAJOR,
} from '../../domain/common/units';
import type { Profile, ProfileAnswers } from '../../domain/profile/profile';
import { getRegionDefaults } from '../../domain/profile/regionDefaults';
import type { Formatters } from '../../i18n/formatters';
import { selectToday } from '../../store/device/deviceSlice';
import { selectOptionalProfile } from '../../store/profile/profileSlice';
import { useAppSelector } from '../useAppStore';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';

import { buildQuestionSchemas, type ProfileFormValues, type QuestionId } from './profileFormSchema';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, Partial<ProfileAnswers>>;

function buildInitialValues(locale: string): ProfileFormValues {
  return {
    ...getRegionDefaults(locale),
    nickname: '',
    weightKg: '',
    heightCm: '',
    weightLb: '',
    heightFeet: '',
    heightInches: '',
    birthYear: '',
    sex: null,
    activity: null,
    goals: [],
    allergies: [],
    preferences: [],
    householdSize: 1,
    budgetPerWeek: '100',
    coachId: 'grace',
  };
}

function buildProfileValues(
  profile: Profile,
  { formatInputNumber }: Formatters,
): ProfileFormValues {
  const { feet, inches } = convertToFeetAndInches(profile.heightCm);
  return {
    ...profile,
    nickname: profile.nickname ?? '',
    weightKg: formatInputNumber(profile.weightKg, 1),
    heightCm: formatInputNumber(profile.heightCm, 0),
    weightLb: formatInputNumber(convertFromKg(profile.weightKg, 'imperial'), 1),
    heightFeet: formatInputNumber(feet),
    heightInches: formatInputNumber(inches),
    birthYear: formatInputNumber(profile.birthYear),
    sex: profile.sex ?? null,
    budgetPerWeek: formatInputNumber(profile.budgetPerWeek / MINOR_UNITS_PER_MAJOR),
  };
}

/** Returns a form that holds every answer, and validates and submits those of `questionId`. */
export function useProfileForm(questionId: QuestionId): ProfileForm {
  const { t } = useTranslation(['onboarding', 'common']);
  const fields = useFieldSchemas();
  const formatters = useFormatters();
  const locale = useServices().deviceInfo.getLocale();
  const profile = useAppSelector(selectOptionalProfile);
  const currentYear = parseLocalDate(useAppSelector(selectToday)).getFullYear();
  return useForm<ProfileFormValues, unknown, Partial<ProfileAnswers>>({
    defaultValues: profile ? buildProfileValues(profile, formatters) : buildInitialValues(locale),
    resolver(values, context, options) {
      const schemas = buildQuestionSchemas({ t, fields, units: values.units, currentYear });
      const schema = schemas[questionId] as z.ZodType<Partial<ProfileAnswers>, ProfileFormValues>;
      return zodResolver(schema)(values, context, options);
    },
  });
}
