import { z } from 'zod';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const mealSlotSchema = z.enum(MEAL_SLOTS);
export type MealSlot = z.infer<typeof mealSlotSchema>;

/** Local hours of the main meals; `endHour` is exclusive. Any other hour is a snack. */
const MEAL_HOURS = [
  { slot: 'breakfast', startHour: 4, endHour: 11 },
  { slot: 'lunch', startHour: 11, endHour: 15 },
  { slot: 'dinner', startHour: 17, endHour: 22 },
] as const;

export function getMealSlotAtHour(hour: number): MealSlot {
  return (
    MEAL_HOURS.find(({ startHour, endHour }) => hour >= startHour && hour < endHour)?.slot ??
    'snack'
  );
}
