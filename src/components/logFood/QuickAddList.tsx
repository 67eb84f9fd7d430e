import type { ReactElement } from 'react';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { useQuickAddRows } from '../../hooks/logFood/useQuickAddRows';
import { FoodSectionList, type FoodSectionListProps } from '../food/FoodSectionList';

interface QuickAddListProps extends Omit<FoodSectionListProps, 'renderFood'> {
  target: Required<LogTarget>;
}

export function QuickAddList({ target, ...listProps }: QuickAddListProps): ReactElement {
  const { renderFood, dialogs } = useQuickAddRows(target);
  return (
    <>
      <FoodSectionList {...listProps} renderFood={renderFood} />
      {dialogs}
    </>
  );
}
