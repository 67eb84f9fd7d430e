import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { MAX_FASTING_HOURS, type FastingHours } from '../../domain/fasts/fast';
import { START_TIME_STEP_MINUTES } from '../../domain/fasts/fastSettings';
import { useFormatters } from '../../hooks/useFormatters';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { Stepper } from '../common/Stepper';

const PRESET_NAMES = ['morning', 'daytime', 'fullDay'] as const;
const HOURS_PRESETS: Record<(typeof PRESET_NAMES)[number], FastingHours> = {
  morning: { startMinute: 6 * minutesInHour, durationHours: 6 },
  daytime: { startMinute: 6 * minutesInHour, durationHours: 12 },
  fullDay: { startMinute: 19 * minutesInHour, durationHours: 24 },
};

interface FastHoursFieldsProps {
  hours: FastingHours;
  onChange: (hours: FastingHours) => void;
}

export function FastHoursFields({ hours, onChange }: FastHoursFieldsProps): ReactElement {
  const { t } = useTranslation('fasts');
  const { formatTime } = useFormatters();
  const endMinute = hours.startMinute + hours.durationHours * minutesInHour;
  return (
    <>
      <SegmentedControl
        label={t('editor.hoursPreset')}
        options={PRESET_NAMES.map(name => ({ value: name, label: t(`hoursPresets.${name}`) }))}
        value={PRESET_NAMES.find(name => shallowEqual(HOURS_PRESETS[name], hours)) ?? 'custom'}
        onChange={name => name !== 'custom' && onChange(HOURS_PRESETS[name])}
      />
      <ListCard>
        <ListRow
          title={t('editor.startTime')}
          trailing={
            <Stepper
              label={t('editor.startTime')}
              value={hours.startMinute}
              valueText={formatTime(0, hours.startMinute)}
              min={0}
              max={minutesInDay - START_TIME_STEP_MINUTES}
              step={START_TIME_STEP_MINUTES}
              onChange={startMinute => onChange({ ...hours, startMinute })}
            />
          }
        />
        <ListRow
          title={t('editor.hours')}
          subtitle={t(endMinute < minutesInDay ? 'editor.endsAt' : 'editor.endsNextDayAt', {
            time: formatTime(0, endMinute),
          })}
          trailing={
            <Stepper
              label={t('editor.hours')}
              value={hours.durationHours}
              min={1}
              max={MAX_FASTING_HOURS}
              onChange={durationHours => onChange({ ...hours, durationHours })}
            />
          }
        />
      </ListCard>
    </>
  );
}
