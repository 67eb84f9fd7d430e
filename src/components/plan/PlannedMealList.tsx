import type { ReactElement } from 'react';

import type { LocalDate } from '../../domain/common/dates';

export function PlannedMealList({ date }: { date: LocalDate }): ReactElement | null {
  void date;
  return null;
}
