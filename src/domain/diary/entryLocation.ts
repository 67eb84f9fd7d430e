import type { LocalDate } from '../common/dates';

import type { MealSlot } from './mealSlot';

/** Where a new entry is logged. Without `slot`, the time of day selects it. */
export type LogTarget = { date: LocalDate; slot?: MealSlot };

/** Identifies a food entry; `date` selects its month file. */
export type EntryReference = { date: LocalDate; entryId: string };
