import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRestore } from '../../hooks/backup/useBackupRestore';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectOptionalProfile } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

import { BackupPreviewList } from './BackupPreviewList';
import { BusyState } from './BusyState';

export function RestoreSheet({ restore }: { restore: BackupRestore }): ReactElement | null {
  const { t } = useTranslation(['backup', 'common']);
  const { state, pickBackup, confirmRestore, cancelRestore } = restore;
  const hasProfile = useAppSelector(selectOptionalProfile) !== null;
  switch (state.status) {
    case 'idle':
      return null;
    case 'checking':
      return (
        <BottomSheet title={t('checking')}>
          <BusyState />
        </BottomSheet>
      );
    case 'staged':
      return (
        <BottomSheet
          title={t('preview.title')}
          onClose={cancelRestore}
          footer={
            <>
              <Button
                fill
                variant="outline"
                label={t('common:actions.cancel')}
                onPress={cancelRestore}
              />
              <Button
                fill
                variant={hasProfile ? 'danger' : 'primary'}
                label={t('preview.confirm')}
                onPress={confirmRestore}
              />
            </>
          }
        >
          {hasProfile && (
            <Banner title={t('preview.replaceTitle')} message={t('preview.replaceMessage')} />
          )}
          <BackupPreviewList preview={state.preview} />
          <AppText variant="caption" tone="textMuted">
            {t('preview.note')}
          </AppText>
        </BottomSheet>
      );
    case 'failed':
      return (
        <BottomSheet
          title={t('restoreFailedTitle')}
          onClose={cancelRestore}
          footer={<Button fill label={t('chooseAnother')} onPress={pickBackup} />}
        >
          <EmptyState
            illustration="package"
            tint="warning"
            title={t(`restoreErrors.${state.reason}.title`)}
            message={t(`restoreErrors.${state.reason}.message`)}
          />
        </BottomSheet>
      );
  }
}
