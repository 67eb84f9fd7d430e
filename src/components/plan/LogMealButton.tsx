import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import { useMealLogging } from '../../hooks/plan/useMealLogging';
import { useMealRecipe } from '../../hooks/plan/useMealRecipe';
import { Button } from '../common/Button';

export function LogMealButton({ meal }: { meal: PlannedMeal }): ReactElement | null {
  const { t } = useTranslation('plan');
  const { title } = useMealRecipe(meal);
  const { canLog, logMeal, allergenDialog } = useMealLogging(meal);
  return canLog ? (
    <>
      <Button
        variant="secondary"
        size="small"
        label={t('meal.log')}
        aria-label={t('meal.logNamed', { name: title })}
        onPress={logMeal}
      />
      {allergenDialog}
    </>
  ) : null;
}
