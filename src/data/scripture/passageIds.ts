import { COACH_PASSAGE_IDS } from './coachPassages';
import { DAILY_PASSAGE_IDS } from './dailyPassages';

export const MILESTONE_PASSAGE_IDS = {
  7: 'mark_4_28',
  30: 'psalms_104_19',
  100: 'psalms_65_11',
} as const;

export const REST_DAY_PASSAGE_ID = 'mark_2_27' as const;

/** Returns every passage that `npm run generate` bundles. An id can occur more than once. */
export function listPassageIds(): string[] {
  return [
    ...Object.values(DAILY_PASSAGE_IDS).flat(),
    ...Object.values(COACH_PASSAGE_IDS).flat(),
    ...Object.values(MILESTONE_PASSAGE_IDS),
    REST_DAY_PASSAGE_ID,
  ];
}
