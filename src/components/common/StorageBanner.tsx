import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { flushStateToDisk } from '../../store/persistence/persistenceThunks';
import { corruptFileAcknowledged } from '../../store/persistence/storageStatusSlice';

import { Banner } from './Banner';
import { Column } from './Layout';

export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { hasFailedWrites, hasCorruptFile } = useAppSelector(state => state.storageStatus);
  if (!isFocused || (!hasFailedWrites && !hasCorruptFile)) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.container}>
      {hasFailedWrites && (
        <Banner
          tint="danger"
          title={t('storage.writeFailedTitle')}
          message={t('storage.writeFailedMessage')}
          action={{ label: t('actions.retry'), onPress: () => dispatch(flushStateToDisk()) }}
        />
      )}
      {hasCorruptFile && (
        <Banner
          title={t('storage.corruptTitle')}
          message={t('storage.corruptMessage')}
          action={{
            label: t('storage.acknowledge'),
            onPress: () => dispatch(corruptFileAcknowledged()),
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
