import { createInstance } from 'i18next';

import {
  detectAllergens,
  detectItemAllergens,
} from '../../../src/domain/allergens/detectAllergens';
import { assessMeal } from '../../../src/domain/analysis/assessMeal';
import {
  ASSESSMENT_NAMESPACES,
  formatAssessment,
  type FindingText,
} from '../../../src/domain/analysis/assessmentText';
import type { AnalyseMealRequest, AnalyseMealResponse } from '../../../src/domain/api/analyseMeal';
import { removeDuplicates } from '../../../src/domain/common/arrays';
import { createLazyGetter } from '../../../src/domain/common/lazy';
import allergens from '../../../src/i18n/en/allergens.json';
import common from '../../../src/i18n/en/common.json';
import verdicts from '../../../src/i18n/en/verdicts.json';
import { createFormatters } from '../../../src/i18n/formatters';

interface AnalysedMeal extends Pick<AnalyseMealResponse, 'items' | 'confidence'> {
  unresolvedLines?: string[];
}

const getI18n = createLazyGetter(() => {
  const i18n = createInstance({
    lng: 'en',
    resources: { en: { allergens, common, verdicts } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return i18n;
});

/** Adds the allergens and the assessment, with the rules and the wording that the app also uses. */
export function buildMealResponse(
  { items, confidence, unresolvedLines = [] }: AnalysedMeal,
  { coachId, goals, allergies, locale }: AnalyseMealRequest,
): AnalyseMealResponse {
  const t = getI18n().getFixedT(null, ASSESSMENT_NAMESPACES);
  const formatters = createFormatters({
    t: getI18n().getFixedT(null, 'common'),
    locale,
    units: 'metric',
    currency: 'USD',
  });
  const assessment = assessMeal({ items, goals, allergies, unresolvedLines });
  const { goalFit, benefits, sideEffects } = formatAssessment(assessment, coachId, {
    t,
    formatters,
  });
  const formatFinding = ({ title, detail }: FindingText): string => t('finding', { title, detail });
  const tags = [
    ...detectItemAllergens(items),
    ...unresolvedLines.flatMap(line => detectAllergens(line)),
  ];
  return {
    items,
    confidence,
    benefits: benefits.map(formatFinding),
    sideEffects: sideEffects.map(formatFinding),
    goalFit,
    allergensDetected: removeDuplicates(tags.map(tag => tag.id)),
  };
}
