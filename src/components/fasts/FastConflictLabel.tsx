import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFastConflicts, type DatedItems } from '../../hooks/fasts/useFastConflicts';
import { AppText } from '../common/AppText';

/** Inline text for the end of a row's subtitle. */
export function FastConflictLabel(datedItems: DatedItems): ReactElement | null {
  const { t } = useTranslation('fasts');
  const categories = useFastConflicts(datedItems);
  return categories.length === 0 ? null : (
    <AppText variant="caption" tone="textMuted">
      {' · '}
      <AppText variant="caption" weight="semibold" tone="violetText">
        {t('conflict.label')}
      </AppText>
    </AppText>
  );
}
