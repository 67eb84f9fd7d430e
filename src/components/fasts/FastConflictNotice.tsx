import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFastConflicts, type DatedItems } from '../../hooks/fasts/useFastConflicts';
import { useAppSelector } from '../../hooks/useAppStore';
import { useListFormatter } from '../../hooks/useListFormatter';
import { selectNowMs, selectToday } from '../../store/device/deviceSlice';
import { selectIsFastingAt } from '../../store/fasts/fastSelectors';
import { Banner } from '../common/Banner';

/** States how `items` conflict with a fast on `date`. It never blocks saving. */
export function FastConflictNotice({ items, date }: DatedItems): ReactElement | null {
  const { t } = useTranslation('fasts');
  const formatList = useListFormatter();
  const names = useFastConflicts({ items, date }).map(category => t(`categories.${category}`));
  const isFastingNow = useAppSelector(
    state => date === selectToday(state) && selectIsFastingAt(state, selectNowMs(state)),
  );

  if (names.length > 0) {
    const message = t('conflict.message', { categories: formatList(names).toLowerCase() });
    return <Banner tint="violet" icon="candle" title={t('conflict.label')} message={message} />;
  }
  return isFastingNow ? (
    <Banner
      tint="violet"
      icon="candle"
      title={t('conflict.hoursTitle')}
      message={t('conflict.hoursMessage')}
    />
  ) : null;
}
