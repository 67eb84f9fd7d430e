import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LoadPlaceholder } from '../../components/insights/LoadPlaceholder';
import { PeriodPager } from '../../components/insights/PeriodPager';
import { ReviewContent } from '../../components/insights/ReviewContent';
import { useOpenDay } from '../../hooks/insights/useOpenDay';
import { useWeeklyReview } from '../../hooks/insights/useWeeklyReview';

export function WeeklyReviewScreen(): ReactElement {
  const { t } = useTranslation('weeklyReview');
  const openDay = useOpenDay();
  const { week, setWeek, maxDate, loadState, review } = useWeeklyReview();
  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <PeriodPager period={week} maxDate={maxDate} onChange={setWeek} />
      <LoadPlaceholder loadState={loadState} />
      {review && <ReviewContent review={review} />}
      {loadState.status === 'ready' && !review && (
        <EmptyState
          illustration="spiral-calendar"
          title={t('empty.title')}
          message={t('empty.message')}
        >
          <Button label={t('empty.action')} onPress={() => openDay(week.endDate)} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
