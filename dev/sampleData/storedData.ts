import { getMonthKey, type LocalDate, type MonthKey } from '../../src/domain/common/dates';
import {
  EMPTY_DIARY_DAY,
  type DiaryCollection,
  type DiaryDay,
  type DiaryMonth,
} from '../../src/domain/diary/diaryDay';
import type { Profile } from '../../src/domain/profile/profile';
import type { MacroTargets } from '../../src/domain/targets/macroTargets';
import type { FileSystem } from '../../src/services/fileSystem.service';
import { diaryMonthFormat } from '../../src/storage/diaryFiles';
import { encodeFile } from '../../src/storage/fileFormat';
import { getDiaryMonthPath, getSlicePath } from '../../src/storage/paths';
import {
  PERSISTED_SLICE_NAMES,
  rootReducer,
  SLICE_FORMATS,
  type PersistedSliceName,
  type PersistedState,
} from '../../src/store/rootReducer';

import { buildProfile, buildTargets } from './builders';

type SliceOverrides = { [Name in PersistedSliceName]?: Partial<PersistedState[Name]> };

/** Describes the files of a phone on which onboarding is complete. Each part has a default. */
export interface StoredData {
  profile?: Partial<Profile>;
  targets?: Partial<MacroTargets>;
  /** Diary records of any dates, by collection. */
  diary?: Partial<DiaryDay>;
  /** Merged into the initial state of each slice. */
  slices?: SliceOverrides;
  /** Base64 content by path, for example of photos. */
  files?: Record<string, string>;
}

const FIRST_TARGET_DATE: LocalDate = '2017-01-01';

function groupDiaryByMonth(diary: Partial<DiaryDay>): Record<MonthKey, DiaryMonth> {
  const months: Record<MonthKey, DiaryMonth> = {};
  for (const collection of Object.keys(diary) as DiaryCollection[]) {
    for (const record of diary[collection] ?? []) {
      const month = (months[getMonthKey(record.date)] ??= {});
      const day = month[record.date] ?? EMPTY_DIARY_DAY;
      month[record.date] = { ...day, [collection]: [...day[collection], record] };
    }
  }
  return months;
}

export async function writeStoredData(fileSystem: FileSystem, data: StoredData): Promise<void> {
  const initialState = rootReducer(undefined, { type: 'init' });
  const slices: SliceOverrides = {
    ...data.slices,
    profile: {
      profile: buildProfile(data.profile),
      targetHistory: [{ startDate: FIRST_TARGET_DATE, targets: buildTargets(data.targets) }],
      ...data.slices?.profile,
    },
  };
  for (const name of PERSISTED_SLICE_NAMES.filter(sliceName => sliceName in slices)) {
    const state = SLICE_FORMATS[name].schema.parse({ ...initialState[name], ...slices[name] });
    await fileSystem.writeText(getSlicePath(name), encodeFile<unknown>(SLICE_FORMATS[name], state));
  }
  for (const [monthKey, month] of Object.entries(groupDiaryByMonth(data.diary ?? {}))) {
    await fileSystem.writeText(getDiaryMonthPath(monthKey), encodeFile(diaryMonthFormat, month));
  }
  for (const [path, base64] of Object.entries(data.files ?? {})) {
    await fileSystem.writeBase64(path, base64);
  }
}
