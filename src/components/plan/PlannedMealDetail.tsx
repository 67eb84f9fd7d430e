import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import { useDateLabel } from '../../hooks/calendar/useDateLabel';
import { useChangeToast } from '../../hooks/plan/useChangeToast';
import { useMealLogging } from '../../hooks/plan/useMealLogging';
import { useMealRecipe } from '../../hooks/plan/useMealRecipe';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { removeMeal } from '../../store/plan/planThunks';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { RecipeMethod } from '../recipeImport/RecipeMethod';
import { RecipeSummary } from '../recipes/RecipeSummary';

import { LeftoverBanners } from './LeftoverBanners';
import { MealActions } from './MealActions';
import { MealIngredients } from './MealIngredients';
import { MealPortions } from './MealPortions';

export function PlannedMealDetail({ meal }: { meal: PlannedMeal }): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const showChangeToast = useChangeToast();
  const formatDateLabel = useDateLabel();
  const { recipe, title, illustration } = useMealRecipe(meal);
  const { canLog, logMeal, allergenDialog } = useMealLogging(meal);

  function removeFromPlan(): void {
    navigator.goBack();
    showChangeToast(dispatch(removeMeal(meal)), t('meal.removed', { name: title }));
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={`${t(`common:slots.${meal.slot}`)} · ${formatDateLabel(meal.date)}`}
          trailing={
            <IconButton
              icon="trash-can-outline"
              tone="dangerText"
              label={t('meal.remove')}
              onPress={removeFromPlan}
            />
          }
        />
      }
      footer={canLog && <Button fill label={t('meal.logPortion')} onPress={logMeal} />}
    >
      {recipe ? (
        <>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {meal.loggedEntryId !== undefined && (
            <Row>
              <Badge icon="check" label={t('meal.logged')} />
            </Row>
          )}
          <RecipeSummary recipe={recipe} servings={meal.servings} date={meal.date} />
          <LeftoverBanners meal={meal} />
        </>
      ) : (
        <Card>
          <EmptyState
            isCompact
            illustration={illustration}
            title={title}
            message={t('meal.noRecipeMessage')}
          />
        </Card>
      )}
      {meal.recipeId !== undefined && meal.note !== undefined && (
        <Banner tint="neutral" icon="note-outline" title={t('note.title')} message={meal.note} />
      )}
      <MealActions meal={meal} />
      {recipe && (
        <>
          <MealPortions meal={meal} />
          <MealIngredients key={`${recipe.id}:${meal.servings}`} meal={meal} recipe={recipe} />
          <RecipeMethod instructions={recipe.instructions} />
        </>
      )}
      {allergenDialog}
    </ScrollScreen>
  );
}
