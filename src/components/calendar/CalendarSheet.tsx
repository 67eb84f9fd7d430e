import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/common/dates';
import { BottomSheet } from '../common/BottomSheet';

import { ThemedCalendar } from './ThemedCalendar';

/** A constant sheet height keeps the month buttons at one position while the user pages. */
const SIX_WEEK_CALENDAR_HEIGHT = 342;

interface CalendarSheetProps {
  title: string;
  selectedDate: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => unknown;
  /** Called for a dismissal, and before `onSelect`. */
  onClose: () => void;
}

export function CalendarSheet({
  title,
  selectedDate,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.calendar}>
        <ThemedCalendar
          selectedDates={[selectedDate]}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={date => {
            onClose();
            return onSelect(date);
          }}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { minHeight: SIX_WEEK_CALENDAR_HEIGHT },
});
