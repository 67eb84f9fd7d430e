import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { useShoppingText } from '../../hooks/shopping/useShoppingText';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../common/IconButton';

export function ShareListButton({ weekStart }: { weekStart: LocalDate }): ReactElement {
  const { t } = useTranslation('shopping');
  const { sharing } = useServices();
  const content = useShoppingText(weekStart);
  return (
    <IconButton
      icon="share-variant"
      label={t('share')}
      onPress={() => sharing.shareText(content)}
    />
  );
}
