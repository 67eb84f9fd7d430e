import type { COACH_PASSAGE_IDS } from '../../data/scripture/coachPassages';
import { isMilestone } from '../streak/streak';

import type { CoachingDay } from './coachingDay';
import type { FigureName } from './coachingFigures';
import type { DayAssessment } from './dayAssessment';

export type SituationId = keyof typeof COACH_PASSAGE_IDS;

type AssessedDay = CoachingDay & DayAssessment;

export interface Situation {
  id: SituationId;
  /** The numbers that every wording of this situation states, in every voice. */
  figureNames: readonly FigureName[];
  matchesDay: (day: AssessedDay) => boolean;
}

function isBeforeBreakfast(day: AssessedDay): boolean {
  return day.period === 'morning' && day.energy === 'unlogged';
}

/**
 * The first match is selected. Fasting precedes every situation that mentions food still to be
 * eaten, and the rest day precedes `wellRested`, the only situation that suggests training.
 */
export const PRIORITY_SITUATIONS: readonly Situation[] = [
  {
    id: 'fastingAfterTraining',
    figureNames: ['trainingMinutes'],
    matchesDay: day => day.isFasting && day.hasTrained,
  },
  { id: 'lateNight', figureNames: [], matchesDay: day => day.period === 'night' },
  { id: 'fastingHours', figureNames: [], matchesDay: day => day.isFasting },
  { id: 'lowIntake', figureNames: ['eatenKcal'], matchesDay: day => day.energy === 'low' },
  {
    id: 'overTargetAfterTraining',
    figureNames: ['excessKcal'],
    matchesDay: day => day.energy === 'over' && day.hasTrained,
  },
  { id: 'overTarget', figureNames: ['excessKcal'], matchesDay: day => day.energy === 'over' },
  {
    id: 'hardTrainingLowProtein',
    figureNames: ['trainingMinutes', 'remainingProteinG'],
    matchesDay: day => day.hasTrainedHard && day.isProteinBehindClock,
  },
  {
    id: 'trainingAfterShortSleep',
    figureNames: ['trainingMinutes', 'sleepMinutes'],
    matchesDay: day => day.hasTrained && day.hasShortSleep,
  },
  {
    id: 'restDayAfterHardDay',
    figureNames: ['yesterdayTrainingMinutes'],
    matchesDay: day => day.isRestDay && day.wasHardDayYesterday,
  },
  { id: 'restDay', figureNames: [], matchesDay: day => day.isRestDay },
  {
    id: 'firstDay',
    figureNames: ['targetKcal'],
    matchesDay: day => day.isFirstDay && day.energy === 'unlogged',
  },
  {
    id: 'shortSleepAfterHardDay',
    figureNames: ['sleepMinutes'],
    matchesDay: day => day.hasShortSleep && day.wasHardDayYesterday && day.period !== 'evening',
  },
  {
    id: 'shortSleep',
    figureNames: ['sleepMinutes'],
    matchesDay: day => day.hasShortSleep && day.period === 'morning',
  },
  {
    id: 'streakRestart',
    figureNames: ['targetKcal'],
    matchesDay: day => day.streak.current === 1 && day.streak.best > 1 && day.energy === 'unlogged',
  },
  {
    id: 'milestoneDay',
    figureNames: ['streakDayCount'],
    matchesDay: day => isMilestone(day.streak.current) && day.period !== 'evening',
  },
  {
    id: 'morningAfterOverTarget',
    figureNames: ['targetKcal'],
    matchesDay: day => isBeforeBreakfast(day) && day.wasOverTargetYesterday,
  },
  {
    id: 'nothingLogged',
    figureNames: ['targetKcal'],
    matchesDay: day => day.energy === 'unlogged' && day.period !== 'morning',
  },
];

/**
 * Used when no priority situation matches. The date selects one of the matches, so a user with a
 * fixed routine does not read the same advice every day. One of the first six always matches.
 */
export const ROUTINE_SITUATIONS: readonly Situation[] = [
  { id: 'morningStart', figureNames: ['targetKcal'], matchesDay: isBeforeBreakfast },
  {
    id: 'morningProgress',
    figureNames: ['eatenKcal'],
    matchesDay: day => day.energy === 'under' && day.period === 'morning',
  },
  {
    id: 'afternoonProgress',
    figureNames: ['remainingKcal'],
    matchesDay: day => day.energy === 'under' && day.period === 'afternoon',
  },
  {
    id: 'eveningProgress',
    figureNames: ['remainingKcal'],
    matchesDay: day => day.energy === 'under' && day.period === 'evening',
  },
  {
    id: 'targetMetEarly',
    figureNames: ['eatenKcal'],
    matchesDay: day => day.energy === 'met' && !day.isAfterDinner,
  },
  {
    id: 'onTarget',
    figureNames: ['eatenKcal', 'targetKcal'],
    matchesDay: day => day.energy === 'met' && day.isAfterDinner,
  },
  {
    id: 'lowProtein',
    figureNames: ['remainingProteinG', 'remainingKcal'],
    matchesDay: day => day.isProteinBehindEnergy && day.energy === 'under' && !day.isAfterDinner,
  },
  {
    id: 'proteinTargetMet',
    figureNames: ['proteinG'],
    matchesDay: day => day.isProteinMet && (day.energy === 'met' || !day.isAfterDinner),
  },
  {
    id: 'lowWater',
    figureNames: ['remainingWaterMl'],
    matchesDay: day => day.isWaterLow && !day.hasTrained && day.period !== 'morning',
  },
  {
    id: 'trainingLowWater',
    figureNames: ['trainingMinutes', 'remainingWaterMl'],
    matchesDay: day => day.isWaterLow && day.hasTrained,
  },
  { id: 'waterGoalMet', figureNames: ['waterMl'], matchesDay: day => day.isWaterMet },
  { id: 'trainingLogged', figureNames: ['trainingMinutes'], matchesDay: day => day.hasTrained },
  {
    id: 'recoveryMorning',
    figureNames: ['yesterdayTrainingMinutes', 'targetProteinG'],
    matchesDay: day =>
      day.wasHardDayYesterday && day.period === 'morning' && day.targets.proteinG > 0,
  },
  {
    id: 'wellRested',
    figureNames: ['sleepMinutes'],
    matchesDay: day =>
      day.hasSleptWell && day.period === 'morning' && !day.hasTrained && !day.wasHardDayYesterday,
  },
  {
    id: 'fastDay',
    figureNames: ['targetProteinG'],
    matchesDay: day =>
      day.hasFastExclusions && day.period === 'morning' && day.targets.proteinG > 0,
  },
  {
    id: 'milestoneEve',
    figureNames: ['streakDayCount'],
    matchesDay: day => isMilestone(day.streak.current + 1),
  },
];
