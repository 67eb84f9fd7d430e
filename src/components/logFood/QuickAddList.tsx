import type { ReactElement } from 'react';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { getFoodKey, type LoggableFood } from '../../domain/food/loggableFood';
import { useQuickAddRows } from '../../hooks/logFood/useQuickAddRows';
import { CardSectionList, type CardSectionListProps } from '../common/CardSectionList';

interface QuickAddListProps extends Omit<
  CardSectionListProps<LoggableFood>,
  'getKey' | 'renderRow'
> {
  target: Required<LogTarget>;
}

export function QuickAddList({ target, ...listProps }: QuickAddListProps): ReactElement {
  const { renderFood, dialogs } = useQuickAddRows(target);
  return (
    <>
      <CardSectionList {...listProps} getKey={getFoodKey} renderRow={renderFood} />
      {dialogs}
    </>
  );
}
