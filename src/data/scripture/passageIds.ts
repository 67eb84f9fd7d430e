import { COACH_PASSAGE_IDS } from './coachPassages';
import { DAILY_PASSAGE_IDS } from './dailyPassages';

export const MILESTONE_PASSAGE_IDS = {
  7: 'mark_4_28',
  30: 'psalms_104_19',
  100: 'psalms_65_11',
} as const;

export const FAST_PASSAGE_IDS = {
  intro: 'psalms_62_5',
  daniel: 'daniel_10_3',
  lent: 'joel_2_13',
  orthodox_lent: 'matthew_6_17-18',
  meatless_fridays: 'luke_9_23',
  timed: 'matthew_4_4',
  non_food: 'isaiah_58_6',
  completed: 'numbers_6_24-26',
} as const;

export const REST_DAY_PASSAGE_ID = 'mark_2_27';

/** Returns every passage that `npm run generate` bundles. An id can occur more than once. */
export function listPassageIds(): string[] {
  return [
    ...Object.values(DAILY_PASSAGE_IDS).flat(),
    ...Object.values(COACH_PASSAGE_IDS).flat(),
    ...Object.values(MILESTONE_PASSAGE_IDS),
    ...Object.values(FAST_PASSAGE_IDS),
    REST_DAY_PASSAGE_ID,
  ];
}
