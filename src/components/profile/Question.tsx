import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionId } from '../../hooks/profile/profileFormSchema';

import { AboutFields } from './fields/AboutFields';
import { BodyFields } from './fields/BodyFields';
import {
  ActivityFields,
  AllergyFields,
  CoachFields,
  DietFields,
  GoalFields,
} from './fields/ChoiceFields';
import type { FieldsProps } from './fields/fieldsProps';
import { HouseholdFields } from './fields/HouseholdFields';
import { NameFields } from './fields/NameFields';
import { QuestionHeading } from './QuestionHeading';

const FIELD_COMPONENTS: Record<QuestionId, ComponentType<FieldsProps>> = {
  name: NameFields,
  body: BodyFields,
  about: AboutFields,
  activity: ActivityFields,
  goals: GoalFields,
  allergies: AllergyFields,
  diet: DietFields,
  household: HouseholdFields,
  coach: CoachFields,
};

/** One profile question, shared by onboarding and Profile. */
export function Question({
  questionId,
  form,
}: FieldsProps & { questionId: QuestionId }): ReactElement {
  const { t } = useTranslation('onboarding');
  const Fields = FIELD_COMPONENTS[questionId];
  return (
    <>
      <QuestionHeading title={t(`${questionId}.title`)} subtitle={t(`${questionId}.subtitle`)} />
      <Fields form={form} />
    </>
  );
}
