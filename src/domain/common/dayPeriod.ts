export type DayPeriod = 'morning' | 'afternoon' | 'evening';

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getDayPeriod(hour: number): DayPeriod {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return 'evening';
  }
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}
