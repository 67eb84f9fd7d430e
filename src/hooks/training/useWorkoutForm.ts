import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { WORKOUT_INTENSITIES, type Workout } from '../../domain/diary/records';
import {
  MAX_WORKOUT_NOTES_LENGTH,
  MAX_WORKOUT_TYPE_LENGTH,
  WORKOUT_RANGE_MINUTES,
  type WorkoutSuggestion,
} from '../../domain/training/workoutTypes';
import { selectDiaryDay } from '../../store/diary/diarySelectors';
import { saveWorkout } from '../../store/training/trainingThunks';
import { useDeleteRecord } from '../diary/useDeleteRecord';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormatters } from '../useFormatters';
import { useNavigator, useRouteParams } from '../useNavigator';
import { useToast } from '../useToast';

type WorkoutFields = Pick<Workout, 'type' | 'intensity'> & { minutes: string; notes: string };
type WorkoutValues = Omit<Workout, 'id' | 'date'>;
export type WorkoutControl = Control<WorkoutFields, unknown, WorkoutValues>;

interface WorkoutForm {
  control: WorkoutControl;
  /** Sets the type. A recent workout also fills an empty duration, together with the intensity. */
  applySuggestion: (suggestion: WorkoutSuggestion) => void;
  submitWorkout: () => Promise<void>;
  /** Undefined for a new workout. */
  deleteWorkout: (() => Promise<void>) | undefined;
  discardDialog: ReactNode;
}

export function useWorkoutForm(): WorkoutForm {
  const { t } = useTranslation(['diary', 'common']);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { showToast } = useToast();
  const { formatInputNumber } = useFormatters();
  const { buildNumberField, buildOptionalTextField, buildTextField } = useFieldSchemas();
  const deleteRecord = useDeleteRecord();
  const { date, workoutId } = useRouteParams<'WorkoutLog'>();
  const workout = useAppSelector(state =>
    selectDiaryDay(state, date).workouts.find(({ id }) => id === workoutId),
  );

  const unit = t('common:units.min');
  const schema = z.object({
    type: buildTextField(MAX_WORKOUT_TYPE_LENGTH),
    minutes: buildNumberField({ ...WORKOUT_RANGE_MINUTES, isInteger: true, unit }),
    intensity: z.enum(WORKOUT_INTENSITIES),
    notes: buildOptionalTextField(MAX_WORKOUT_NOTES_LENGTH),
  });
  const form = useForm<WorkoutFields, unknown, WorkoutValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      type: workout?.type ?? '',
      minutes: formatInputNumber(workout?.minutes),
      intensity: workout?.intensity ?? 'medium',
      notes: workout?.notes ?? '',
    },
  });
  const { isDirty, isSubmitted } = form.formState;
  const { discardDialog, disableGuard } = useDiscardGuard(isDirty);

  function closeScreen(): void {
    disableGuard();
    navigator.goBack();
  }

  async function deleteAndClose(record: Workout): Promise<void> {
    await deleteRecord({ collection: 'workouts', record }, record.type);
    closeScreen();
  }

  return {
    control: form.control,
    applySuggestion(suggestion) {
      const options = { shouldDirty: true, shouldValidate: isSubmitted };
      form.setValue('type', suggestion.type, options);
      if ('minutes' in suggestion && form.getValues('minutes') === '') {
        form.setValue('minutes', formatInputNumber(suggestion.minutes), options);
        form.setValue('intensity', suggestion.intensity, options);
      }
    },
    submitWorkout: form.handleSubmit(async values => {
      await dispatch(saveWorkout({ ...values, date }, workoutId));
      showToast({ message: t('workout.saved') });
      closeScreen();
    }),
    deleteWorkout: workout && (() => deleteAndClose(workout)),
    discardDialog,
  };
}
