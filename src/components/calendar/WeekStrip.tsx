import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  addLocalDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
  type LocalDate,
} from '../../domain/common/dates';

import { DayButton } from './DayButton';

const ACTIVATION_DISTANCE = 16;
const WEEK_CHANGE_DISTANCE = 48;

interface WeekStripProps {
  selectedDate: LocalDate;
  minDate?: LocalDate;
  datesWithEntries?: readonly LocalDate[];
  onSelect: (date: LocalDate) => unknown;
}

/** The week of `selectedDate`. A horizontal swipe selects the same weekday of the adjacent week. */
export function WeekStrip({
  selectedDate,
  minDate,
  datesWithEntries,
  onSelect,
}: WeekStripProps): ReactElement {
  function selectAdjacentWeek(weekOffset: number): void {
    const date = addLocalDays(selectedDate, weekOffset * DAYS_PER_WEEK);
    onSelect(minDate !== undefined && date < minDate ? minDate : date);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= WEEK_CHANGE_DISTANCE) {
        selectAdjacentWeek(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.week}>
        {listDates(getWeekStart(selectedDate), DAYS_PER_WEEK).map(date => (
          <DayButton
            key={date}
            date={date}
            showsWeekday
            isSelected={date === selectedDate}
            hasEntries={datesWithEntries?.includes(date)}
            minDate={minDate}
            onSelect={onSelect}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'center' },
});
