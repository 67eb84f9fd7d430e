import type { TFunction } from 'i18next';

import type { Formatters } from '../../i18n/formatters';
import { isAllergenId } from '../allergens/allergen';
import type { NutrientKey } from '../nutrition/nutrients';
import type { CoachId } from '../profile/profile';

import type { Assessment } from './assessMeal';
import { FIT_LEVELS } from './verdict';

export const ASSESSMENT_NAMESPACES = ['verdicts', 'common', 'allergens'] as const;

export interface FindingText {
  title: string;
  detail: string;
}

export interface AssessmentText {
  fitLabel: string;
  goalFit: string;
  benefits: FindingText[];
  sideEffects: FindingText[];
}

interface Localization {
  t: TFunction<typeof ASSESSMENT_NAMESPACES>;
  formatters: Formatters;
}

/** "Rice, white, cooked" becomes "rice". A name with further capitals, such as a brand, keeps its case. */
function toInlineName(name: string): string {
  const shortName = name.replace(/, .*/, '');
  return /.[A-Z]/.test(shortName) ? shortName : shortName.toLowerCase();
}

/** Lowers only the first letter, so "Vitamin C" becomes "vitamin C". */
function formatInlineNutrient(key: NutrientKey, t: Localization['t']): string {
  return t(`common:nutrients.${key}`).replace(/^./, letter => letter.toLowerCase());
}

function formatGoalFit(
  { kcal, goal, verdict }: Assessment,
  coachId: CoachId,
  { t, formatters: { formatKcal, formatNutrient } }: Localization,
): string {
  const { situation, itemName = '', allergy = '', key, remainingKcal = 0 } = verdict;
  const formatFigure = (figure = 0): string =>
    key ? formatNutrient(key, figure) : formatKcal(figure);
  return t(`situations.${situation}.${coachId}`, {
    kcal: formatKcal(kcal),
    goal: t(`goals.${goal}`),
    item: toInlineName(itemName),
    allergen: isAllergenId(allergy) ? t(`allergens:names.${allergy}`) : allergy,
    nutrient: key && formatInlineNutrient(key, t),
    amount: formatFigure(verdict.amount),
    reference: formatFigure(verdict.reference),
    change: formatFigure(verdict.change),
    remaining: formatKcal(remainingKcal),
  });
}

/** `coachId` selects the wording of `goalFit` and nothing else. */
export function formatAssessment(
  assessment: Assessment,
  coachId: CoachId,
  localization: Localization,
): AssessmentText {
  const { t, formatters } = localization;
  return {
    fitLabel: t(`levels.${FIT_LEVELS[assessment.verdict.situation]}`),
    goalFit: formatGoalFit(assessment, coachId, localization),
    benefits: assessment.benefits.map(({ key, amount, dailyValueRatio }) => ({
      title: t('benefit.title', { nutrient: formatInlineNutrient(key, t) }),
      detail: t('benefit.detail', {
        amount: formatters.formatNutrient(key, amount),
        percent: formatters.formatPercent(dailyValueRatio),
      }),
    })),
    sideEffects: assessment.sideEffects.map(({ key, amount, limit }) => ({
      title: t('sideEffect.title', { nutrient: formatInlineNutrient(key, t) }),
      detail: t(key === 'sugarG' ? 'sideEffect.sugarDetail' : 'sideEffect.detail', {
        amount: formatters.formatNutrient(key, amount),
        limit: formatters.formatNutrient(key, limit),
      }),
    })),
  };
}
