import { diaryMonthFormat } from '../../storage/diaryFiles';
import type { JsonStorage } from '../../storage/jsonStorage';
import { getDiaryMonthPath, getSlicePath } from '../../storage/paths';
import type { WriteQueue } from '../../storage/writeQueue';
import {
  PERSISTED_SLICE_NAMES,
  SLICE_FORMATS,
  type PersistedSliceName,
  type PersistedState,
} from '../rootReducer';
import type { AppStore } from '../storeTypes';

/** Reads every slice that has a file. */
export async function readPersistedState(storage: JsonStorage): Promise<Partial<PersistedState>> {
  const entries = await Promise.all(
    PERSISTED_SLICE_NAMES.map(async name => {
      const data = await storage.readFile<unknown>(getSlicePath(name), SLICE_FORMATS[name]);
      return [name, data] as const;
    }),
  );
  return Object.fromEntries(entries.filter(([, data]) => data !== undefined));
}

/** Schedules a write for each slice and each diary month that an action changes. */
export function subscribeToPersistence(
  store: AppStore,
  storage: JsonStorage,
  writeQueue: WriteQueue,
): void {
  function scheduleSliceWrite(name: PersistedSliceName, data: unknown): void {
    const path = getSlicePath(name);
    writeQueue.scheduleWrite(path, async () => {
      // Invalid data must not replace a readable file. `recents` is exempt for speed: it is
      // rewritten with each entry, and holds only copies of validated diary records.
      if (name !== 'recents') {
        SLICE_FORMATS[name].schema.parse(data);
      }
      await storage.writeFile<unknown>(path, SLICE_FORMATS[name], data);
    });
  }

  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const name of PERSISTED_SLICE_NAMES) {
      if (state[name] !== previousState[name]) {
        scheduleSliceWrite(name, state[name]);
      }
    }
    for (const [monthKey, month] of Object.entries(state.diary.months)) {
      // A month without a previous value has just been read from its file.
      const previousMonth = previousState.diary.months[monthKey];
      if (previousMonth && month !== previousMonth) {
        const path = getDiaryMonthPath(monthKey);
        writeQueue.scheduleWrite(path, () => storage.writeFile(path, diaryMonthFormat, month));
      }
    }
    previousState = state;
  });
}
