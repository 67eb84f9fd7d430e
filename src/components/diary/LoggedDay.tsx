import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { MEAL_SLOTS } from '../../domain/diary/mealSlot';
import { useAppSelector } from '../../hooks/useAppStore';
import type { DiaryLoadState } from '../../hooks/useDiaryDates';
import { useNavigator } from '../../hooks/useNavigator';
import { selectFoodEntries } from '../../store/diary/diarySelectors';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SkeletonList } from '../common/Skeleton';
import { IllustrationTile } from '../common/Tile';
import { TrainingSection } from '../training/TrainingSection';
import { WaterSection } from '../water/WaterSection';

import { CopyDayButton } from './CopyDayButton';
import { DayTotalCard } from './DayTotalCard';
import { DiaryLoadError } from './DiaryLoadError';
import { MealSection } from './MealSection';
import { SwipeableGroup } from './SwipeableGroup';

interface LoggedDayProps {
  date: LocalDate;
  loadState: DiaryLoadState;
}

/** The records of today or of a past date. */
export function LoggedDay({ date, loadState }: LoggedDayProps): ReactElement {
  const { t } = useTranslation('diary');
  const navigator = useNavigator();
  const hasFood = useAppSelector(state => selectFoodEntries(state, date).length > 0);

  if (loadState.status === 'loading') {
    return <SkeletonList rowCount={5} />;
  }
  if (loadState.status === 'failed') {
    return <DiaryLoadError onRetry={loadState.retry} />;
  }
  return (
    <SwipeableGroup>
      <DayTotalCard
        date={date}
        action={{
          label: t('day.nutrients'),
          onPress: () => navigator.navigate('DayNutrients', { date }),
        }}
      />
      {!hasFood && (
        <ListCard>
          <ListRow
            leading={<IllustrationTile name="fork-and-knife-with-plate" tint="action" />}
            title={t('day.emptyTitle')}
            subtitle={t('day.emptyMessage')}
          />
        </ListCard>
      )}
      {MEAL_SLOTS.map(slot => (
        <MealSection key={slot} date={date} slot={slot} />
      ))}
      <CopyDayButton key={date} date={date} />
      <WaterSection date={date} />
      <TrainingSection date={date} />
    </SwipeableGroup>
  );
}
