import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { WorkoutFields } from '../../components/training/WorkoutFields';
import { useWorkoutForm } from '../../hooks/training/useWorkoutForm';

export function WorkoutLogScreen(): ReactElement {
  const { t } = useTranslation('diary');
  const { control, applySuggestion, submitWorkout, deleteWorkout, discardDialog } =
    useWorkoutForm();
  const deleteButton = deleteWorkout && (
    <IconButton
      icon="trash-can-outline"
      tone="dangerText"
      label={t('workout.delete')}
      onPress={deleteWorkout}
    />
  );
  const title = t(deleteWorkout ? 'workout.edit' : 'workout.add');

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} trailing={deleteButton} />}
      footer={<Button fill label={t('workout.save')} onPress={submitWorkout} />}
    >
      <WorkoutFields control={control} onSelectSuggestion={applySuggestion} />
      {discardDialog}
    </ScrollScreen>
  );
}
