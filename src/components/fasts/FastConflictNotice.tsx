import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFastConflicts, type DatedItems } from '../../hooks/fasts/useFastConflicts';
import { useListFormatter } from '../../hooks/useListFormatter';
import { Banner } from '../common/Banner';

/** Names the categories of `items` that a fast excludes. It never blocks saving. */
export function FastConflictNotice(datedItems: DatedItems): ReactElement | null {
  const { t } = useTranslation('fasts');
  const formatList = useListFormatter();
  const names = useFastConflicts(datedItems).map(category => t(`categories.${category}`));
  return names.length === 0 ? null : (
    <Banner
      tint="violet"
      icon="candle"
      title={t('conflict.label')}
      message={t('conflict.message', { categories: formatList(names).toLowerCase() })}
    />
  );
}
