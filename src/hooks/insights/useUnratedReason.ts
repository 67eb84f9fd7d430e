import { useTranslation } from 'react-i18next';

import {
  isUpperLimit,
  MIN_RATED_DAY_COUNT,
  type MicronutrientReport,
} from '../../domain/insights/micronutrients';

/** Explains why no nutrient of `report` can be rated as low; undefined when one can. */
export function useUnratedReason({ dayCount, intakes }: MicronutrientReport): string | undefined {
  const { t } = useTranslation('insights');
  if (dayCount < MIN_RATED_DAY_COUNT) {
    return t('nutrients.needsDays', { count: MIN_RATED_DAY_COUNT - dayCount });
  }
  return intakes.every(({ key, status }) => status === 'unrated' || isUpperLimit(key))
    ? t('nutrients.noneRated')
    : undefined;
}
