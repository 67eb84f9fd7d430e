import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/common/Screen';
import { DiaryHeader } from '../../components/diary/DiaryHeader';
import { FutureDay } from '../../components/diary/FutureDay';
import { LoggedDay } from '../../components/diary/LoggedDay';
import { useViewedDate } from '../../hooks/diary/useViewedDate';

export function DiaryScreen(): ReactElement {
  const { date, setDate, isFuture, loadState } = useViewedDate();
  return (
    <ScrollScreen header={<DiaryHeader date={date} onSelectDate={setDate} />}>
      {isFuture ? <FutureDay date={date} /> : <LoggedDay date={date} loadState={loadState} />}
    </ScrollScreen>
  );
}
