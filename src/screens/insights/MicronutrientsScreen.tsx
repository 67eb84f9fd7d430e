import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LoadPlaceholder } from '../../components/insights/LoadPlaceholder';
import { MicronutrientDetails } from '../../components/insights/MicronutrientDetails';
import { usePeriodReport } from '../../hooks/insights/usePeriodReport';
import { useNavigator, useRouteParams } from '../../hooks/useNavigator';

export function MicronutrientsScreen(): ReactElement {
  const { t } = useTranslation('insights');
  const navigator = useNavigator();
  const period = useRouteParams<'Micronutrients'>();
  const { loadState, report } = usePeriodReport(period);
  return (
    <ScrollScreen header={<ScreenHeader title={t('nutrients.title')} />}>
      <LoadPlaceholder loadState={loadState} />
      {report && report.micronutrients.dayCount > 0 && (
        <MicronutrientDetails report={report.micronutrients} period={period} />
      )}
      {report?.micronutrients.dayCount === 0 && (
        <EmptyState
          illustration="broccoli"
          title={t('nutrients.emptyTitle')}
          message={t('nutrients.emptyMessage')}
        >
          <Button
            label={t('empty.calories.action')}
            onPress={() => navigator.navigate('LogFood', { date: period.endDate })}
          />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
