import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SleepEntry, WeightEntry, Workout } from '../../domain/diary/records';
import { getWorkoutIllustration } from '../../domain/training/workoutTypes';
import { useDeleteRecord } from '../../hooks/diary/useDeleteRecord';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../common/ListRow';
import { IllustrationTile } from '../common/Tile';
import { SwipeableRow } from '../diary/SwipeableRow';

interface RecordRowProps<Entry> {
  record: Entry;
  onEdit: () => void;
}

export function WorkoutRow({ record, onEdit }: RecordRowProps<Workout>): ReactElement {
  const { t } = useTranslation('diary');
  const { formatDuration } = useFormatters();
  const deleteRecord = useDeleteRecord();
  const summary = t('workout.summary', {
    duration: formatDuration(record.minutes),
    intensity: t(`workout.intensities.${record.intensity}`),
  });
  return (
    <SwipeableRow
      onEdit={onEdit}
      onDelete={() => deleteRecord({ collection: 'workouts', record }, record.type)}
    >
      {rowProps => (
        <ListRow
          {...rowProps}
          leading={<IllustrationTile name={getWorkoutIllustration(record.type)} tint="action" />}
          title={record.type}
          subtitle={record.notes ? `${summary}\n${record.notes}` : summary}
        />
      )}
    </SwipeableRow>
  );
}

export function SleepRow({ record, onEdit }: RecordRowProps<SleepEntry>): ReactElement {
  const { t } = useTranslation('diary');
  const { formatDuration } = useFormatters();
  const deleteRecord = useDeleteRecord();
  return (
    <SwipeableRow
      onEdit={onEdit}
      onDelete={() => deleteRecord({ collection: 'sleep', record }, t('record.sleep'))}
    >
      {rowProps => (
        <ListRow
          {...rowProps}
          leading={<IllustrationTile name="crescent-moon" tint="violet" />}
          title={t('sleep.name')}
          subtitle={t('sleep.summary', {
            duration: formatDuration(record.minutes),
            quality: t(`sleep.qualities.${record.quality}`),
          })}
        />
      )}
    </SwipeableRow>
  );
}

export function WeightRow({ record, onEdit }: RecordRowProps<WeightEntry>): ReactElement {
  const { t } = useTranslation('diary');
  const { formatBodyWeight } = useFormatters();
  const deleteRecord = useDeleteRecord();
  return (
    <SwipeableRow
      onEdit={onEdit}
      onDelete={() => deleteRecord({ collection: 'weights', record }, t('record.weight'))}
    >
      {rowProps => (
        <ListRow
          {...rowProps}
          leading={<IllustrationTile name="balance-scale" tint="water" />}
          title={t('weight.name')}
          subtitle={formatBodyWeight(record.weightKg)}
        />
      )}
    </SwipeableRow>
  );
}
