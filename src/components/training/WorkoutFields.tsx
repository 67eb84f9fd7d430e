import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WORKOUT_INTENSITIES } from '../../domain/diary/records';
import {
  COMMON_WORKOUT_TYPES,
  getWorkoutIllustration,
  isSameWorkoutType,
  listWorkoutSuggestions,
  type WorkoutSuggestion,
} from '../../domain/training/workoutTypes';
import type { WorkoutControl } from '../../hooks/training/useWorkoutForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRecentWorkouts } from '../../store/training/trainingSlice';
import { Chip } from '../common/Chip';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Layout';

import { ChoiceField } from './ChoiceField';

interface WorkoutFieldsProps {
  control: WorkoutControl;
  onSelectSuggestion: (suggestion: WorkoutSuggestion) => void;
}

export function WorkoutFields({ control, onSelectSuggestion }: WorkoutFieldsProps): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const recentWorkouts = useAppSelector(selectRecentWorkouts);
  const type = useWatch({ control, name: 'type' });
  const { field: intensity } = useController({ control, name: 'intensity' });
  const commonTypes = COMMON_WORKOUT_TYPES.map(key => t(`workout.types.${key}`));

  return (
    <>
      <FormTextField
        control={control}
        name="type"
        label={t('workout.type')}
        placeholder={t('workout.typePlaceholder')}
        returnKeyType="done"
      />
      <Row role="radiogroup" aria-label={t('workout.suggestions')} gap="sm" wrap>
        {listWorkoutSuggestions(recentWorkouts, commonTypes).map(suggestion => (
          <Chip
            key={suggestion.type}
            role="radio"
            label={suggestion.type}
            illustration={getWorkoutIllustration(suggestion.type)}
            isSelected={isSameWorkoutType(suggestion.type, type)}
            onPress={() => onSelectSuggestion(suggestion)}
          />
        ))}
      </Row>
      <FormTextField
        control={control}
        name="minutes"
        label={t('workout.duration')}
        suffix={t('common:units.min')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChoiceField
        label={t('workout.intensity')}
        hint={t(`workout.intensityHints.${intensity.value}`)}
        options={WORKOUT_INTENSITIES.map(value => ({
          value,
          label: t(`workout.intensities.${value}`),
        }))}
        value={intensity.value}
        onChange={intensity.onChange}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('workout.notes')}
        placeholder={t('common:optional')}
        multiline
      />
    </>
  );
}
