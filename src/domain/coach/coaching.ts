import { createRandomGenerator } from '../common/random';
import { getCyclicItem, getDayIndex } from '../faith/dailyRotation';

import type { CoachingDay } from './coachingDay';
import { calculateFigures, type FigureName } from './coachingFigures';
import { assessDay } from './dayAssessment';
import { PRIORITY_SITUATIONS, ROUTINE_SITUATIONS, type SituationId } from './situations';

/** What the coach has to say, before a voice words it. */
export interface Coaching {
  situationId: SituationId;
  /** Selects the wording, which is therefore constant within a day and differs on the next. */
  dayIndex: number;
  figures: { name: FigureName; value: number }[];
}

export function deriveCoaching(day: CoachingDay): Coaching {
  const dayIndex = getDayIndex(day.date);
  const figures = calculateFigures(day);
  const assessedDay = { ...day, ...assessDay(day, figures) };
  const routineMatches = ROUTINE_SITUATIONS.filter(({ matchesDay }) => matchesDay(assessedDay));
  // Cycling both the situation and the wording by dayIndex would leave some wordings unused.
  const routineIndex = Math.floor(createRandomGenerator(dayIndex)() * routineMatches.length);
  const situation =
    PRIORITY_SITUATIONS.find(({ matchesDay }) => matchesDay(assessedDay)) ??
    getCyclicItem(routineMatches, routineIndex);
  return {
    situationId: situation.id,
    dayIndex,
    figures: situation.figureNames.map(name => ({ name, value: figures[name] })),
  };
}
