import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useRestorePurchases } from '../../hooks/premium/useRestorePurchases';
import { useStoreName } from '../../hooks/premium/useStoreName';
import { useTheme } from '../../hooks/useTheme';
import { LinkRow } from '../common/LinkRow';

export function RestorePurchasesRow(): ReactElement {
  const { t } = useTranslation('premium');
  const { colors } = useTheme();
  const store = useStoreName();
  const { isRestoring, startRestore } = useRestorePurchases();
  return (
    <LinkRow
      icon="restore"
      title={t('restore.title')}
      subtitle={isRestoring ? t('restore.running', { store }) : t('restore.summary')}
      aria-busy={isRestoring}
      hasChevron={!isRestoring}
      trailing={isRestoring && <ActivityIndicator color={colors.action} />}
      onPress={startRestore}
    />
  );
}
