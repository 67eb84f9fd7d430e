import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError, type BackupErrorReason } from '../../storage/backup/BackupError';
import { commitRestore } from '../../storage/dataReplacement';
import {
  discardStagedBackup,
  stageBackup,
  type BackupPreview,
} from '../../store/backup/restoreThunks';
import { useAppDispatch } from '../useAppStore';
import { useRestartApp } from '../useRestartApp';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

type RestoreState =
  | { status: 'idle' | 'checking' }
  | { status: 'staged'; preview: BackupPreview }
  | { status: 'failed'; reason: BackupErrorReason | 'failed' };

export interface BackupRestore {
  state: RestoreState;
  pickBackup: () => Promise<void>;
  confirmRestore: () => Promise<void>;
  cancelRestore: () => void;
}

export function useBackupRestore(): BackupRestore {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const restartApp = useRestartApp();
  const { showToast } = useToast();
  const { documentPicker, fileSystem } = useServices();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });
  return {
    state,
    async pickBackup() {
      const document = await documentPicker.pickDocument();
      if (!document) {
        return;
      }
      setState({ status: 'checking' });
      try {
        setState({ status: 'staged', preview: await dispatch(stageBackup(document)) });
      } catch (error) {
        setState({
          status: 'failed',
          reason: error instanceof BackupError ? error.reason : 'failed',
        });
      }
    },
    async confirmRestore() {
      await restartApp(() => commitRestore(fileSystem));
      showToast({ message: t('restored') });
    },
    cancelRestore() {
      setState({ status: 'idle' });
      // The next launch deletes the staged files if this fails.
      dispatch(discardStagedBackup()).catch(console.error);
    },
  };
}
