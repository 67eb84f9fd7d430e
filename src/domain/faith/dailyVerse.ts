import {
  DAILY_PASSAGE_IDS,
  type DailyPassageId,
  type PassageTheme,
} from '../../data/scripture/dailyPassages';
import type { LocalDate } from '../common/dates';

import { getCyclicItem, getDayIndex } from './dailyRotation';
import { getPassage, type Passage } from './passage';

const THEME_ORDER: readonly PassageTheme[] = ['rest', 'food', 'body', 'work', 'gratitude'];

export interface DailyPassage extends Passage {
  id: DailyPassageId;
  theme: PassageTheme;
}

function listThemePassages(theme: PassageTheme): DailyPassage[] {
  return DAILY_PASSAGE_IDS[theme].map(id => ({ id, theme, ...getPassage(id) }));
}

/** Cycles through the themes day by day. No passage repeats before all have been shown. */
export function getDailyPassage(date: LocalDate): DailyPassage {
  const dayIndex = getDayIndex(date);
  const theme = getCyclicItem(THEME_ORDER, dayIndex);
  return getCyclicItem(listThemePassages(theme), Math.floor(dayIndex / THEME_ORDER.length));
}

/** Returns the passages in the order of `ids`, omitting any id that is not bundled. */
export function findDailyPassages(ids: readonly string[]): DailyPassage[] {
  const passages = THEME_ORDER.flatMap(listThemePassages);
  return ids.flatMap(id => passages.find(passage => passage.id === id) ?? []);
}
