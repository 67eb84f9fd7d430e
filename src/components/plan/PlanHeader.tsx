import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PLAN_VIEWS, usePlanSelection } from '../../hooks/plan/usePlanSelection';
import { SegmentedControl } from '../common/SegmentedControl';
import { SheetHeader } from '../common/SheetHeader';

import { WeekPager } from './WeekPager';

export function PlanHeader(): ReactElement {
  const { t } = useTranslation('plan');
  const { weekStart, view, selectDate, selectView } = usePlanSelection();
  return (
    <>
      <SheetHeader
        title={t('title')}
        trailing={
          <SegmentedControl
            label={t('views.label')}
            options={PLAN_VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={selectView}
          />
        }
      />
      <WeekPager weekStart={weekStart} onChange={selectDate} />
    </>
  );
}
