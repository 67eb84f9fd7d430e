import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectDiaryDay } from '../../store/diary/diarySelectors';
import type { ButtonProps } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import { CardActions } from '../diary/CardActions';

import { SleepSheet } from './SleepSheet';
import { SleepRow, WeightRow, WorkoutRow } from './TrainingRows';
import { WeightSheet } from './WeightSheet';

/** An open sheet keeps its date when the viewed date changes at midnight. */
type OpenSheet = { kind: 'sleep' | 'weight'; date: LocalDate };

export function TrainingSection({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('diary');
  const navigator = useNavigator();
  const workouts = useAppSelector(state => selectDiaryDay(state, date).workouts);
  const sleep = useAppSelector(state => selectDiaryDay(state, date).sleep[0]);
  const weight = useAppSelector(state => selectDiaryDay(state, date).weights[0]);
  const [sheet, setSheet] = useState<OpenSheet>();

  const openWorkout = (workoutId?: string): void =>
    navigator.navigate('WorkoutLog', { date, workoutId });
  const openSleep = (): void => setSheet({ kind: 'sleep', date });
  const openWeight = (): void => setSheet({ kind: 'weight', date });
  const closeSheet = (): void => setSheet(undefined);

  function buildAddAction(kind: 'workout' | OpenSheet['kind'], onPress: () => void): ButtonProps {
    return { label: t(`${kind}.name`), 'aria-label': t(`${kind}.add`), onPress };
  }

  return (
    <Section title={t('training.title')}>
      <ListCard>
        {workouts.map(workout => (
          <WorkoutRow key={workout.id} record={workout} onEdit={() => openWorkout(workout.id)} />
        ))}
        {sleep && <SleepRow key={sleep.id} record={sleep} onEdit={openSleep} />}
        {weight && <WeightRow key={weight.id} record={weight} onEdit={openWeight} />}
        <CardActions
          actions={[
            buildAddAction('workout', () => openWorkout()),
            ...(sleep ? [] : [buildAddAction('sleep', openSleep)]),
            ...(weight ? [] : [buildAddAction('weight', openWeight)]),
          ]}
        />
      </ListCard>
      {sheet?.kind === 'sleep' && <SleepSheet date={sheet.date} onClose={closeSheet} />}
      {sheet?.kind === 'weight' && <WeightSheet date={sheet.date} onClose={closeSheet} />}
    </Section>
  );
}
