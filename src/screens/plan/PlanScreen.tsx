import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/common/Screen';
import { DayView } from '../../components/plan/DayView';
import { PlanFooter } from '../../components/plan/PlanFooter';
import { PlanHeader } from '../../components/plan/PlanHeader';
import { WeekSummary } from '../../components/plan/WeekSummary';
import { WeekView } from '../../components/plan/WeekView';
import { useMealPicker } from '../../hooks/plan/useMealPicker';
import { usePlanSelection } from '../../hooks/plan/usePlanSelection';

export function PlanScreen(): ReactElement {
  const { weekStart, view } = usePlanSelection();
  const picker = useMealPicker();
  return (
    <ScrollScreen
      isSheet
      contentKey={view}
      header={<PlanHeader />}
      footer={<PlanFooter weekStart={weekStart} />}
    >
      <WeekSummary weekStart={weekStart} />
      {view === 'day' ? <DayView picker={picker} /> : <WeekView picker={picker} />}
      {picker.sheet}
    </ScrollScreen>
  );
}
