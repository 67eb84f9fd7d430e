import { removeDuplicates } from '../domain/common/arrays';
import type { MonthKey } from '../domain/common/dates';
import { diaryMonthSchema, type DiaryMonth } from '../domain/diary/diaryDay';
import type { FileSystem } from '../services/fileSystem.service';

import type { FileFormat } from './fileFormat';
import { DATA_DIRECTORY, parseDiaryMonthPath } from './paths';

export const diaryMonthFormat: FileFormat<DiaryMonth> = { schema: diaryMonthSchema };

/** Lists the months that have a diary file, in ascending order. */
export async function listDiaryMonths(fileSystem: FileSystem): Promise<MonthKey[]> {
  const files = await fileSystem.listFiles(DATA_DIRECTORY);
  return removeDuplicates(files.flatMap(file => parseDiaryMonthPath(file.name) ?? [])).sort();
}
