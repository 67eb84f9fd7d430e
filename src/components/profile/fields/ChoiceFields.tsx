import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Tint } from '../../../constants/themes';
import type { IllustrationName } from '../../../data/illustrationNames';
import {
  ACTIVITY_LEVELS,
  DIET_PREFERENCES,
  GOALS,
  type ActivityLevel,
  type DietPreference,
  type Goal,
} from '../../../domain/profile/profile';
import { toggleGoal, togglePreference } from '../../../domain/profile/selections';
import { CoachOptionList } from '../../coach/CoachOptionList';
import { FieldError } from '../../common/FieldError';
import { OptionCard } from '../../common/OptionCard';
import { AllergyPicker } from '../AllergyPicker';

import type { FieldsProps } from './fieldsProps';

const OPTION_APPEARANCE: Record<
  ActivityLevel | Goal | DietPreference,
  { illustration: IllustrationName; tint: Tint }
> = {
  sedentary: { illustration: 'couch-and-lamp', tint: 'violet' },
  light: { illustration: 'person-walking', tint: 'water' },
  moderate: { illustration: 'person-running', tint: 'warning' },
  active: { illustration: 'person-lifting-weights', tint: 'violet' },
  lose_fat: { illustration: 'fire', tint: 'warning' },
  gain_muscle: { illustration: 'flexed-biceps', tint: 'violet' },
  maintain: { illustration: 'balance-scale', tint: 'water' },
  performance: { illustration: 'running-shoe', tint: 'warning' },
  vegetarian: { illustration: 'carrot', tint: 'warning' },
  vegan: { illustration: 'broccoli', tint: 'violet' },
  pescatarian: { illustration: 'fish', tint: 'water' },
  no_pork: { illustration: 'poultry-leg', tint: 'warning' },
  high_protein: { illustration: 'cooking', tint: 'violet' },
};

export function ActivityFields({ form: { control } }: FieldsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'activity' });
  return (
    <>
      <FieldError message={fieldState.error?.message} />
      {ACTIVITY_LEVELS.map(level => (
        <OptionCard
          key={level}
          {...OPTION_APPEARANCE[level]}
          title={t(`activity.${level}.title`)}
          description={t(`activity.${level}.description`)}
          isSelected={value === level}
          onPress={() => onChange(level)}
        />
      ))}
    </>
  );
}

export function GoalFields({ form: { control } }: FieldsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'goals' });
  return (
    <>
      <FieldError message={fieldState.error?.message} />
      {GOALS.map(goal => (
        <OptionCard
          key={goal}
          {...OPTION_APPEARANCE[goal]}
          role="checkbox"
          title={t(`goals.${goal}.title`)}
          description={t(`goals.${goal}.description`)}
          isSelected={value.includes(goal)}
          onPress={() => onChange(toggleGoal(value, goal))}
        />
      ))}
    </>
  );
}

export function DietFields({ form: { control } }: FieldsProps): ReactElement[] {
  const { t } = useTranslation(['onboarding', 'common']);
  const { value, onChange } = useController({ control, name: 'preferences' }).field;
  return DIET_PREFERENCES.map(preference => (
    <OptionCard
      key={preference}
      {...OPTION_APPEARANCE[preference]}
      role="checkbox"
      title={t(`common:diets.${preference}`)}
      description={t(`diet.${preference}`)}
      isSelected={value.includes(preference)}
      onPress={() => onChange(togglePreference(value, preference))}
    />
  ));
}

export function AllergyFields({ form: { control } }: FieldsProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'allergies' }).field;
  return <AllergyPicker allergies={value} onChange={onChange} />;
}

export function CoachFields({ form: { control } }: FieldsProps): ReactElement {
  const { value, onChange } = useController({ control, name: 'coachId' }).field;
  return <CoachOptionList selectedId={value} onSelect={onChange} />;
}
