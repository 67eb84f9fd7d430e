import { useMemo, useState } from 'react';

import type { LocalDate } from '../../domain/common/dates';
import { buildPeriod, type Period, type PeriodKind } from '../../domain/insights/period';

/** Starts at the week that ends on `maxDate`. The latest period follows `maxDate` across midnight. */
export function usePeriod(maxDate: LocalDate): [Period, (period: Period) => void] {
  const [selection, setSelection] = useState<Period | PeriodKind>('week');
  const period = useMemo(
    () => (typeof selection === 'string' ? buildPeriod(selection, maxDate) : selection),
    [selection, maxDate],
  );

  function setPeriod(newPeriod: Period): void {
    setSelection(newPeriod.endDate >= maxDate ? newPeriod.kind : newPeriod);
  }

  return [period, setPeriod];
}
