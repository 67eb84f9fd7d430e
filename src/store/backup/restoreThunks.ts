import type { LocalDate } from '../../domain/common/dates';
import type { DiaryMonth } from '../../domain/diary/diaryDay';
import { photoPathSchema } from '../../domain/diary/foodEntry';
import type { PickedDocument } from '../../services/documentPicker.service';
import type { FileSystem } from '../../services/fileSystem.service';
import {
  assertBackupSize,
  decodeBackupFile,
  readBackupArchive,
} from '../../storage/backup/backupArchive';
import { BackupError } from '../../storage/backup/BackupError';
import { STAGED_RESTORE_DIRECTORY } from '../../storage/dataReplacement';
import { diaryMonthFormat } from '../../storage/diaryFiles';
import { encodeFile } from '../../storage/fileFormat';
import {
  getDiaryMonthPath,
  getSlicePath,
  parseDiaryMonthPath,
  TEMPORARY_DIRECTORY,
} from '../../storage/paths';
import { SLICE_FORMATS } from '../rootReducer';
import type { AppThunk } from '../storeTypes';

import { BACKUP_SLICE_NAMES } from './backupSlices';

const ARCHIVE_PATH = `${TEMPORARY_DIRECTORY}/import.tar`;

export interface BackupPreview {
  createdAt: string;
  /** The dates that have at least one record, in ascending order. */
  dates: LocalDate[];
  foodCount: number;
  photoCount: number;
}

type BackupContents = Omit<BackupPreview, 'createdAt'> & { hasProfile: boolean };

function countMonth(contents: BackupContents, month: DiaryMonth): void {
  for (const [date, day] of Object.entries(month)) {
    if (Object.values(day).some(records => records.length > 0)) {
      contents.dates.push(date);
      contents.foodCount += day.foods.length;
    }
  }
}

/** Accepts only the paths that the app itself writes, so no entry can leave its directory. */
function validateFile(contents: BackupContents, path: string, base64: string): void {
  const sliceName = BACKUP_SLICE_NAMES.find(name => getSlicePath(name) === path);
  const monthKey = parseDiaryMonthPath(path);
  if (sliceName === 'profile') {
    const { profile, targetHistory } = decodeBackupFile(SLICE_FORMATS.profile, base64);
    contents.hasProfile = profile !== null && targetHistory.length > 0;
  } else if (sliceName) {
    decodeBackupFile<unknown>(SLICE_FORMATS[sliceName], base64);
  } else if (monthKey && path === getDiaryMonthPath(monthKey)) {
    countMonth(contents, decodeBackupFile(diaryMonthFormat, base64));
  } else if (photoPathSchema.safeParse(path).success) {
    contents.photoCount += 1;
  } else {
    throw new BackupError('damaged', `Unexpected entry path "${path}"`);
  }
}

async function extractBackup(
  fileSystem: FileSystem,
  document: PickedDocument,
): Promise<BackupPreview> {
  assertBackupSize(document.sizeBytes ?? 0);
  await document.copyTo(ARCHIVE_PATH);
  const [archiveFile] = await fileSystem.listFiles(TEMPORARY_DIRECTORY);
  const archive = { path: ARCHIVE_PATH, sizeBytes: archiveFile?.sizeBytes ?? 0 };

  const contents: BackupContents = { dates: [], foodCount: 0, photoCount: 0, hasProfile: false };
  const { createdAt } = await readBackupArchive(fileSystem, archive, (path, base64) => {
    validateFile(contents, path, base64);
    return fileSystem.writeBase64(`${STAGED_RESTORE_DIRECTORY}/${path}`, base64);
  });
  await fileSystem.deletePath(ARCHIVE_PATH);

  const { hasProfile, dates, foodCount, photoCount } = contents;
  if (!hasProfile) {
    throw new BackupError('damaged', 'The backup has no profile');
  }
  return { createdAt, dates: dates.sort(), foodCount, photoCount };
}

export function discardStagedBackup(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.fileSystem.deletePath(TEMPORARY_DIRECTORY);
}

/** Validates and extracts `document` for commitRestore. The current data is not modified. */
export function stageBackup(document: PickedDocument): AppThunk<Promise<BackupPreview>> {
  return async (dispatch, getState, { services: { fileSystem } }) => {
    await dispatch(discardStagedBackup());
    try {
      const preview = await extractBackup(fileSystem, document);
      await fileSystem.writeText(
        `${STAGED_RESTORE_DIRECTORY}/${getSlicePath('entitlement')}`,
        encodeFile(SLICE_FORMATS.entitlement, getState().entitlement),
      );
      return preview;
    } catch (error) {
      await dispatch(discardStagedBackup());
      throw error;
    }
  };
}
