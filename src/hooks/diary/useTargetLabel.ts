import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { useDateLabel } from '../calendar/useDateLabel';

/** Returns a formatter: "Lunch · Today", or only the date for a target without a slot. */
export function useTargetLabel(): (target: LogTarget) => string {
  const { t } = useTranslation(['diary', 'common']);
  const formatDateLabel = useDateLabel();
  return ({ date, slot }) =>
    slot
      ? t('meal.location', { slot: t(`common:slots.${slot}`), date: formatDateLabel(date) })
      : formatDateLabel(date);
}
