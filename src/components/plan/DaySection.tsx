import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { roundToDecimals } from '../../domain/common/math';
import { MEAL_SLOTS, type MealSlot } from '../../domain/diary/mealSlot';
import type { PlannedMeal } from '../../domain/plan/plannedMeal';
import { useDaySummary } from '../../hooks/plan/useDaySummary';
import type { MealPicker } from '../../hooks/plan/useMealPicker';
import { useMealRecipe } from '../../hooks/plan/useMealRecipe';
import { usePlanFormatters } from '../../hooks/plan/usePlanFormatters';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDayMeals } from '../../store/plan/mealSelectors';
import { selectTemplates } from '../../store/plan/planSlice';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { IconTile } from '../common/Tile';

import { PlannedMealRow } from './PlannedMealRow';

function SwapButton({ meal, onPress }: { meal: PlannedMeal; onPress: () => void }): ReactElement {
  const { t } = useTranslation('plan');
  const label = t('meal.swapNamed', { name: useMealRecipe(meal).title });
  return <IconButton icon="swap-horizontal" tint="action" label={label} onPress={onPress} />;
}

/** Returns for example "2,060 kcal · 2% under target", and undefined for a day without recipes. */
function useEnergyText(date: LocalDate): string | undefined {
  const { t } = useTranslation('plan');
  const { formatKcal, formatPercent } = useFormatters();
  const { totals, targets } = useDaySummary(date);
  if (totals.kcal === 0) {
    return undefined;
  }
  const deviation = roundToDecimals(totals.kcal / targets.kcal - 1, 2);
  const deviationText = t(deviation > 0 ? 'day.overTarget' : 'day.underTarget', {
    percent: formatPercent(Math.abs(deviation)),
  });
  return `${formatKcal(totals.kcal)} · ${deviation === 0 ? t('day.onTarget') : deviationText}`;
}

export function DaySection({
  date,
  picker,
}: {
  date: LocalDate;
  picker: MealPicker;
}): ReactElement {
  const { t } = useTranslation('plan');
  const { formatDate } = useFormatters();
  const { formatSlotWord } = usePlanFormatters();
  const energyText = useEnergyText(date);
  const meals = useAppSelector(state => selectDayMeals(state, date));
  const templates = useAppSelector(selectTemplates).filter(({ scheduledDates }) =>
    scheduledDates.includes(date),
  );

  function renderSlot(slot: MealSlot): ReactElement | ReactElement[] {
    const slotMeals = meals.filter(meal => meal.slot === slot);
    if (slotMeals.length === 0) {
      return (
        <ListRow
          key={slot}
          title={t('meal.add', { slot: formatSlotWord(slot) })}
          titleTone="action"
          leading={<IconTile name="plus" />}
          onPress={() => picker.startAdding({ date, slot })}
        />
      );
    }
    return slotMeals.map(meal => (
      <PlannedMealRow
        key={meal.id}
        meal={meal}
        action={<SwapButton meal={meal} onPress={() => picker.startSwapping(meal)} />}
      />
    ));
  }

  return (
    <Section title={formatDate(date, 'weekday')} detail={energyText}>
      {templates.map(({ id, name }) => (
        <Row key={id}>
          <Badge tint="violet" icon="content-copy" label={name} />
        </Row>
      ))}
      <ListCard>{MEAL_SLOTS.flatMap(renderSlot)}</ListCard>
    </Section>
  );
}
