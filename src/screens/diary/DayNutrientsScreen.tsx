import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DayTotalCard } from '../../components/diary/DayTotalCard';
import { NutrientSection } from '../../components/nutrition/NutrientSection';
import { filterSavedEntries } from '../../domain/diary/diaryDay';
import { useDateLabel } from '../../hooks/calendar/useDateLabel';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator, useRouteParams } from '../../hooks/useNavigator';
import { selectFoodEntries } from '../../store/diary/diarySelectors';

export function DayNutrientsScreen(): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  const navigator = useNavigator();
  const formatDateLabel = useDateLabel();
  const { date } = useRouteParams<'DayNutrients'>();
  const entries = useAppSelector(state => selectFoodEntries(state, date));
  const items = filterSavedEntries(entries).flatMap(entry => entry.items);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('nutrients.title', { date: formatDateLabel(date) })} />}
    >
      {items.length > 0 ? (
        <>
          <DayTotalCard date={date} />
          <NutrientSection items={items} />
        </>
      ) : (
        <EmptyState
          illustration="broccoli"
          title={t('nutrients.emptyTitle')}
          message={t('nutrients.emptyMessage')}
        >
          <Button
            label={t('common:tabs.logFood')}
            onPress={() => navigator.navigate('LogFood', { date })}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
