import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { MAX_FASTING_HOURS, type FastingHours } from '../../domain/fasts/fast';
import {
  getHoursPresets,
  HOURS_PRESET_NAMES,
  START_TIME_STEP_MINUTES,
} from '../../domain/fasts/fastSettings';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectNowMs } from '../../store/device/deviceSlice';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { Stepper } from '../common/Stepper';

interface FastHoursFieldsProps {
  hours: FastingHours;
  onChange: (hours: FastingHours) => void;
}

export function FastHoursFields({ hours, onChange }: FastHoursFieldsProps): ReactElement {
  const { t } = useTranslation('fasts');
  const { formatTime } = useFormatters();
  const presets = getHoursPresets(new Date(useAppSelector(selectNowMs)));
  const endMinute = hours.startMinute + hours.durationHours * minutesInHour;
  return (
    <>
      <SegmentedControl
        label={t('editor.hoursPreset')}
        options={HOURS_PRESET_NAMES.map(name => ({
          value: name,
          label: t(`hoursPresets.${name}`),
        }))}
        value={HOURS_PRESET_NAMES.find(name => shallowEqual(presets[name], hours)) ?? 'custom'}
        onChange={name => name !== 'custom' && onChange(presets[name])}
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
