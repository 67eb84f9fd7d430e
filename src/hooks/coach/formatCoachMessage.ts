import { minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { COACH_PASSAGE_IDS } from '../../data/scripture/coachPassages';
import type { Coaching } from '../../domain/coach/coaching';
import { FIGURE_UNITS, type FigureName } from '../../domain/coach/coachingFigures';
import { getCyclicItem } from '../../domain/faith/dailyRotation';
import { getPassage, type Passage } from '../../domain/faith/passage';
import type { CoachId } from '../../domain/profile/profile';
import type { Formatters } from '../../i18n/formatters';

type Translate = TFunction<['coachMessages', 'coaches']>;

const NO_BREAK_SPACE = '\u00a0';

export interface CoachMessage {
  coachId: CoachId;
  text: string;
  /** Present for the scripture coach only. */
  passage?: Passage;
}

/** Durations are spelled out, because abbreviations such as "1 h" read badly in a sentence. */
function formatHoursAndMinutes(totalMinutes: number, t: Translate): string {
  const hourCount = Math.floor(totalMinutes / minutesInHour);
  const minuteCount = totalMinutes % minutesInHour;
  const hours = hourCount > 0 ? t('coaches:durations.hours', { count: hourCount }) : '';
  const minutes = minuteCount > 0 ? t('coaches:durations.minutes', { count: minuteCount }) : '';
  return `${hours} ${minutes}`.trim();
}

function formatFigure(
  name: FigureName,
  value: number,
  t: Translate,
  formatters: Formatters,
): string {
  const formatValue = {
    kcal: formatters.formatKcal,
    grams: formatters.formatGrams,
    ml: formatters.formatVolume,
    count: formatters.formatNumber,
    minutes: (count: number) => t('coaches:durations.minutes', { count }),
    hoursAndMinutes: (totalMinutes: number) => formatHoursAndMinutes(totalMinutes, t),
  }[FIGURE_UNITS[name]];
  // Keeps each number on the same line as its unit.
  return formatValue(value).replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}

export function formatCoachMessage(
  { situationId, dayIndex, figures }: Coaching,
  coachId: CoachId,
  t: Translate,
  formatters: Formatters,
): CoachMessage {
  const replace = Object.fromEntries(
    figures.map(({ name, value }) => [name, formatFigure(name, value, t, formatters)]),
  );
  const wordings = t(`${situationId}.${coachId}`, { returnObjects: true, replace });
  const passageId = getCyclicItem(COACH_PASSAGE_IDS[situationId], dayIndex);
  return {
    coachId,
    text: getCyclicItem(wordings, dayIndex),
    passage: coachId === 'bible' ? getPassage(passageId) : undefined,
  };
}
