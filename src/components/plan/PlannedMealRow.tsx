import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findLeftoverSource, type PlannedMeal } from '../../domain/plan/plannedMeal';
import { useMealRecipe } from '../../hooks/plan/useMealRecipe';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { selectPlannedMeals } from '../../store/plan/planSlice';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { IllustrationTile } from '../common/Tile';
import { RestrictionLabels } from '../recipes/RestrictionLabels';

interface PlannedMealRowProps {
  meal: PlannedMeal;
  /** A control at the end of the row, shown until the meal is logged. */
  action?: ReactNode;
}

export function PlannedMealRow({ meal, action }: PlannedMealRowProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const navigator = useNavigator();
  const { formatDuration, formatKcal } = useFormatters();
  const { recipe, items, title, illustration } = useMealRecipe(meal);
  const leftoverSource = useAppSelector(state =>
    findLeftoverSource(meal, selectPlannedMeals(state)),
  );
  const cookingTime = recipe?.totalMinutes && formatDuration(recipe.totalMinutes);
  const details = [
    t(`common:slots.${meal.slot}`),
    ...items.map(item => formatKcal(item.nutrients.kcal)),
    leftoverSource ? t('meal.leftovers') : cookingTime,
  ];
  return (
    <ListRow
      title={title}
      leading={<IllustrationTile name={illustration} />}
      subtitle={
        <>
          {details.filter(Boolean).join(' · ')}
          <RestrictionLabels items={items} date={meal.date} />
          {meal.recipeId !== undefined && meal.note !== undefined && (
            <AppText variant="caption" weight="italic">{`\n${meal.note}`}</AppText>
          )}
        </>
      }
      onPress={() => navigator.navigate('PlannedMeal', { mealId: meal.id })}
      trailing={
        meal.loggedEntryId === undefined ? (
          action
        ) : (
          <Badge tint="neutral" icon="check" label={t('meal.logged')} />
        )
      }
    />
  );
}
