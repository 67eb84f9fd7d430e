import { Buffer } from 'buffer';

import { removeDuplicates } from '../../domain/common/arrays';
import type { MonthKey } from '../../domain/common/dates';
import { buildDiaryCsvHeader, buildDiaryCsvRows } from '../../domain/diary/diaryCsv';
import type { DiaryMonth } from '../../domain/diary/diaryDay';
import type { FileSystem } from '../../services/fileSystem.service';
import {
  encodeBackupFile,
  writeBackupArchive,
  type FileCallback,
} from '../../storage/backup/backupArchive';
import { diaryMonthFormat, listDiaryMonths } from '../../storage/diaryFiles';
import { getDiaryMonthPath, getSlicePath, TEMPORARY_DIRECTORY } from '../../storage/paths';
import { selectToday } from '../device/deviceSlice';
import { SLICE_FORMATS } from '../rootReducer';
import type { AppThunk } from '../storeTypes';

import { BACKUP_SLICE_NAMES } from './backupSlices';

/** Visits each month in order, without loading it into the store. Unwritten changes are included. */
function visitDiaryMonths(
  visitMonth: (month: DiaryMonth, monthKey: MonthKey) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, storage }) => {
    const loadedMonths = getState().diary.months;
    const storedMonthKeys = await listDiaryMonths(services.fileSystem);
    for (const monthKey of removeDuplicates([
      ...storedMonthKeys,
      ...Object.keys(loadedMonths),
    ]).sort()) {
      const month =
        loadedMonths[monthKey] ??
        (await storage.readFile(getDiaryMonthPath(monthKey), diaryMonthFormat));
      if (month && Object.keys(month).length > 0) {
        await visitMonth(month, monthKey);
      }
    }
  };
}

/** Creates `fileName` through `writeFile` and opens the share sheet. A partial file is deleted. */
function shareNewFile(
  fileName: string,
  mimeType: string,
  writeFile: (path: string) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { fileSystem, sharing } }) => {
    const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
    try {
      // `writeFile` appends, so it must not find the file of an earlier export.
      await fileSystem.deletePath(path);
      await writeFile(path);
      await sharing.shareFile({ path, mimeType });
    } finally {
      await fileSystem.deletePath(path);
    }
  };
}

function listPhotoPaths(month: DiaryMonth): string[] {
  return Object.values(month).flatMap(day => day.foods.flatMap(entry => entry.photoUri ?? []));
}

/** Skips a missing photo, and an empty one, whose entry would make the archive unreadable. */
async function addPhotos(
  fileSystem: FileSystem,
  photoPaths: string[],
  addFile: FileCallback,
): Promise<void> {
  for (const path of photoPaths) {
    const base64 = (await fileSystem.hasPath(path)) ? await fileSystem.readBase64(path) : '';
    if (base64 !== '') {
      await addFile(path, base64);
    }
  }
}

export function exportBackup(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { clock, fileSystem } }) => {
    const state = getState();

    async function addFiles(addFile: FileCallback): Promise<void> {
      for (const name of BACKUP_SLICE_NAMES) {
        // One invalid slice would make a restore reject the whole backup.
        SLICE_FORMATS[name].schema.parse(state[name]);
        await addFile(
          getSlicePath(name),
          encodeBackupFile<unknown>(SLICE_FORMATS[name], state[name]),
        );
      }
      const photoPaths: string[] = [];
      await dispatch(
        visitDiaryMonths((month, monthKey) => {
          photoPaths.push(...listPhotoPaths(month));
          return addFile(getDiaryMonthPath(monthKey), encodeBackupFile(diaryMonthFormat, month));
        }),
      );
      await addPhotos(fileSystem, removeDuplicates(photoPaths), addFile);
    }

    const manifest = { createdAt: clock.getNow().toISOString() };
    return dispatch(
      shareNewFile(`good-portion-backup-${selectToday(state)}.tar`, 'application/x-tar', path =>
        writeBackupArchive(fileSystem, path, manifest, addFiles),
      ),
    );
  };
}

export function exportDiaryCsv(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { fileSystem } }) =>
    dispatch(
      shareNewFile(`good-portion-diary-${selectToday(getState())}.csv`, 'text/csv', async path => {
        await fileSystem.writeText(path, buildDiaryCsvHeader());
        await dispatch(
          visitDiaryMonths(month =>
            fileSystem.appendBase64(path, Buffer.from(buildDiaryCsvRows(month)).toString('base64')),
          ),
        );
      }),
    );
}
