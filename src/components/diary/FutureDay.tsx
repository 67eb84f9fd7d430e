import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { Banner } from '../common/Banner';
import { PlannedMealList } from '../plan/PlannedMealList';

export function FutureDay({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('diary');
  return (
    <>
      <Banner
        tint="action"
        icon="calendar-clock"
        title={t('day.futureTitle')}
        message={t('day.futureMessage')}
      />
      <PlannedMealList date={date} />
    </>
  );
}
