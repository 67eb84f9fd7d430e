import { PHOTO_DIRECTORY } from '../../src/domain/diary/foodEntry';
import { listDiaryMonths } from '../../src/storage/diaryFiles';
import { loadDiaryDates } from '../../src/store/diary/diaryThunks';
import { PERSISTED_SLICE_NAMES } from '../../src/store/rootReducer';
import { openRuntime } from '../../src/store/runtime';

import type { TestServices } from './testServices';

/** Loads the files as the next launch would, and returns every slice, diary day and photo. */
export async function readUserData(services: TestServices) {
  const { fileSystem } = services;
  await (await openRuntime(services)).close();
  const { store, close } = await openRuntime(services);
  await store.dispatch(
    loadDiaryDates((await listDiaryMonths(fileSystem)).map(month => `${month}-01`)),
  );
  await close();

  const state = store.getState();
  const days = Object.assign({}, ...Object.values(state.diary.months));
  const photos = {};
  for (const { name } of await fileSystem.listFiles(PHOTO_DIRECTORY)) {
    photos[name] = await fileSystem.readBase64(`${PHOTO_DIRECTORY}/${name}`);
  }
  return {
    slices: Object.fromEntries(PERSISTED_SLICE_NAMES.map(name => [name, state[name]])),
    days,
    photos,
  };
}
