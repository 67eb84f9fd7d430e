import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestFoods } from '../../domain/insights/foodSuggestions';
import type { NutrientIntake } from '../../domain/insights/micronutrients';
import { FULL_COVERAGE_RATIO } from '../../domain/insights/nutrientTotal';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectAllowedFoods } from '../../store/insights/insightsSelectors';

import { IntakeMeter } from './IntakeMeter';
import { Note } from './Note';

export function LowNutrientList({ intakes }: { intakes: readonly NutrientIntake[] }): ReactElement {
  const { t } = useTranslation('insights');
  const { formatPercent } = useFormatters();
  const allowedFoods = useAppSelector(selectAllowedFoods);
  const minCoverageRatio = Math.min(...intakes.map(intake => intake.coverageRatio));

  function formatHint(intake: NutrientIntake): string | undefined {
    const [first, second] = suggestFoods(allowedFoods, intake).map(({ nameKey }) =>
      t(`foods.${nameKey}`),
    );
    if (first === undefined) {
      return undefined;
    }
    return second ? t('nutrients.tryTwo', { first, second }) : t('nutrients.tryOne', { first });
  }

  return (
    <>
      {intakes.map(intake => (
        <IntakeMeter key={intake.key} intake={intake} hint={formatHint(intake)} />
      ))}
      <Note>
        {minCoverageRatio < FULL_COVERAGE_RATIO
          ? t('nutrients.lowCoverage', { coverage: formatPercent(minCoverageRatio) })
          : t('nutrients.fullCoverage')}
      </Note>
    </>
  );
}
