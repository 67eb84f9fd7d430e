import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupRestore } from '../../hooks/backup/useBackupRestore';
import { useAppDispatch } from '../../hooks/useAppStore';
import { BackupError } from '../../storage/backup/BackupError';
import { exportBackup, exportDiaryCsv } from '../../store/backup/exportThunks';
import type { AppThunk } from '../../store/storeTypes';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { LinkRow } from '../common/LinkRow';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

import { BusyState } from './BusyState';
import { RestoreSheet } from './RestoreSheet';

export function BackupSection(): ReactElement {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const restore = useBackupRestore();
  const [exportStatus, setExportStatus] = useState<'idle' | 'running' | 'oversized' | 'failed'>(
    'idle',
  );

  async function runExport(exportThunk: AppThunk<Promise<void>>): Promise<void> {
    setExportStatus('running');
    try {
      await dispatch(exportThunk);
      setExportStatus('idle');
    } catch (error) {
      setExportStatus(error instanceof BackupError ? 'oversized' : 'failed');
    }
  }

  return (
    <Section title={t('section')}>
      {(exportStatus === 'oversized' || exportStatus === 'failed') && (
        <Banner
          tint="danger"
          title={t('exportFailedTitle')}
          message={t(`exportErrors.${exportStatus}`)}
        />
      )}
      <ListCard>
        <LinkRow
          icon="tray-arrow-up"
          tint="water"
          title={t('export')}
          subtitle={t('exportSummary')}
          onPress={() => runExport(exportBackup())}
        />
        <LinkRow
          icon="backup-restore"
          tint="water"
          title={t('restore')}
          subtitle={t('restoreSummary')}
          onPress={restore.pickBackup}
        />
        <LinkRow
          icon="table"
          tint="water"
          title={t('csv')}
          subtitle={t('csvSummary')}
          onPress={() => runExport(exportDiaryCsv())}
        />
      </ListCard>
      <AppText variant="caption" tone="textMuted">
        {t('note')}
      </AppText>
      {exportStatus === 'running' && (
        <BottomSheet title={t('exporting')}>
          <BusyState />
        </BottomSheet>
      )}
      <RestoreSheet restore={restore} />
    </Section>
  );
}
