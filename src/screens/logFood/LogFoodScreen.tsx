import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SheetHeader } from '../../components/common/SheetHeader';
import { FoodSearchField } from '../../components/food/FoodSearchField';
import { MealSlotPicker } from '../../components/food/MealSlotPicker';
import { LogFoodContent } from '../../components/logFood/LogFoodContent';
import { OtherDateBadge } from '../../components/logFood/OtherDateBadge';
import { SPACING } from '../../constants/layout';
import { useMealSlot } from '../../hooks/food/useMealSlot';
import { useMealSubmission } from '../../hooks/logFood/useMealSubmission';
import { useTypedMeal } from '../../hooks/logFood/useTypedMeal';
import { useRouteParams } from '../../hooks/useNavigator';
import { CAN_PREVENT_SHEET_DISMISSAL } from '../../navigation/routeConfig';

export function LogFoodScreen(): ReactElement {
  const { t } = useTranslation('logFood');
  const { date, slot: initialSlot } = useRouteParams<'LogFood'>();
  const [slot, setSlot] = useMealSlot(initialSlot);
  const target = { date, slot };
  const meal = useTypedMeal();
  const { allergenCheck, canSubmit, submitMeal, discardDialog } = useMealSubmission(meal, target);
  const hasMeal = meal.parts.length > 0;
  return (
    <Screen
      isSheet={CAN_PREVENT_SHEET_DISMISSAL}
      header={
        <>
          <SheetHeader
            title={t('title')}
            hasDragHandle={CAN_PREVENT_SHEET_DISMISSAL}
            trailing={<MealSlotPicker slot={slot} onChange={setSlot} />}
          />
          <OtherDateBadge date={date} style={styles.dateBadge} />
          <FoodSearchField
            label={t('query.label')}
            placeholder={t('query.placeholder')}
            enterKeyHint="done"
            value={meal.query}
            error={meal.error}
            onChangeText={meal.setQuery}
            onSubmitEditing={submitMeal}
          />
        </>
      }
      footer={
        hasMeal && (
          <Button fill label={t(`addTo.${slot}`)} disabled={!canSubmit} onPress={submitMeal} />
        )
      }
    >
      <LogFoodContent meal={meal} target={target} allergenCheck={allergenCheck} />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateBadge: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
