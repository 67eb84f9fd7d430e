import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IllustrationTile } from '../common/Tile';

export function BusyState(): ReactElement {
  const { t } = useTranslation('backup');
  const { colors } = useTheme();
  return (
    <ListCard>
      <ListRow
        leading={<IllustrationTile name="package" tint="warning" />}
        title={t('busyTitle')}
        subtitle={t('busyMessage')}
        trailing={<ActivityIndicator aria-hidden color={colors.action} />}
      />
    </ListCard>
  );
}
