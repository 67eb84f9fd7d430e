import { useEffect } from 'react';

import { toLocalDate, type LocalDate } from '../../domain/common/dates';
import {
  getDateToLog,
  getDateToPlan,
  parseReminderPayload,
  type ReminderPayload,
} from '../../domain/reminders/reminderPayload';
import { useNavigator, type Navigator } from '../useNavigator';
import { useServices } from '../useServices';

function openHome(navigator: Navigator): void {
  // Opening the app can start a celebration, which plays only once.
  const isCelebrating = navigator.getState().routes.some(route => route.name === 'Milestone');
  if (!isCelebrating) {
    navigator.popTo('Tabs', { screen: 'Home' });
  }
}

function openReminder(
  navigator: Navigator,
  { kind, date }: ReminderPayload,
  today: LocalDate,
): void {
  switch (kind) {
    case 'water':
    case 'milestone':
      return openHome(navigator);
    case 'verse':
      return navigator.navigate('DailyVerse');
    case 'plan':
      return navigator.navigate('Plan', { date: getDateToPlan(date, today) });
    default:
      return navigator.navigate('LogFood', { date: getDateToLog(date, today), slot: kind });
  }
}

/** Opens the screen of a pressed reminder, including the one that launched the app. */
export function useReminderNavigation(): void {
  const navigator = useNavigator();
  const { clock, notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToPress(rawPayload => {
        const payload = parseReminderPayload(rawPayload);
        if (payload) {
          openReminder(navigator, payload, toLocalDate(clock.getNow()));
        }
      }),
    [clock, navigator, notifications],
  );
}
