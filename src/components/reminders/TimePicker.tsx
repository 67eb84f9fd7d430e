import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { splitMinuteOfDay, toMinuteOfDay } from '../../domain/reminders/reminderSettings';
import { useReminderTimeFormat } from '../../hooks/reminders/useReminderTimeFormat';
import { Column, Row } from '../common/Layout';
import { LiveText } from '../common/LiveText';
import { SegmentedControl } from '../common/SegmentedControl';

import { OptionGrid } from './OptionGrid';

const HOURS_PER_PERIOD = 12;
const MINUTE_STEP = 5;
const COLUMN_COUNT = 6;
const HOURS = Array.from({ length: 2 * HOURS_PER_PERIOD }, (_, index) => index);
const MINUTES = Array.from(
  { length: minutesInHour / MINUTE_STEP },
  (_, index) => index * MINUTE_STEP,
);

interface TimePickerProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatPeriodHour(hour: number): string {
  return String(hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD);
}

/** Selects a time in steps of MINUTE_STEP, on the locale's 12- or 24-hour clock. */
export function TimePicker({ minuteOfDay, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { is24HourClock, formatReminderTime } = useReminderTimeFormat();
  const [hour, minute] = splitMinuteOfDay(minuteOfDay);
  const hourInPeriod = hour % HOURS_PER_PERIOD;
  const periodStartHour = hour - hourInPeriod;
  return (
    <>
      <Row gap="sm" justify={is24HourClock ? 'center' : 'space-between'} wrap>
        <LiveText variant="title" tone="action">
          {formatReminderTime({ minuteOfDay })}
        </LiveText>
        {!is24HourClock && (
          <Column style={styles.period}>
            <SegmentedControl
              label={t('time.period')}
              options={[
                { value: 0, label: t('time.am') },
                { value: HOURS_PER_PERIOD, label: t('time.pm') },
              ]}
              value={periodStartHour}
              onChange={startHour => onChange(toMinuteOfDay(startHour + hourInPeriod, minute))}
            />
          </Column>
        )}
      </Row>
      <OptionGrid
        label={t('time.hour')}
        options={
          is24HourClock ? HOURS : HOURS.slice(periodStartHour, periodStartHour + HOURS_PER_PERIOD)
        }
        value={hour}
        columnCount={COLUMN_COUNT}
        formatOption={is24HourClock ? formatTwoDigits : formatPeriodHour}
        onChange={newHour => onChange(toMinuteOfDay(newHour, minute))}
      />
      <OptionGrid
        label={t('time.minute')}
        options={MINUTES}
        value={minute}
        columnCount={COLUMN_COUNT}
        formatOption={option => t('time.minuteOption', { minute: formatTwoDigits(option) })}
        onChange={newMinute => onChange(toMinuteOfDay(hour, newMinute))}
      />
    </>
  );
}

const styles = StyleSheet.create({ period: { minWidth: 136 } });
