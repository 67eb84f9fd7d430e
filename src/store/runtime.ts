import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import { completeDataReplacement } from '../storage/dataReplacement';
import { createJsonStorage } from '../storage/jsonStorage';
import { createWriteQueue } from '../storage/writeQueue';

import { clockTicked, networkChanged } from './device/deviceSlice';
import { loadRecentDiary } from './diary/diaryThunks';
import { addListeners } from './listeners';
import { readPersistedState, subscribeToPersistence } from './persistence/persistence';
import { stateLoaded, withLoadedState } from './persistence/stateLoading';
import { corruptFileFound, writesSettled } from './persistence/storageStatusSlice';
import { rootReducer, type RootState } from './rootReducer';
import type { AppDispatch, AppStore, StoreDependencies } from './storeTypes';

/** A store that is loaded from the files and writes its changes back to them. */
export interface AppRuntime {
  store: AppStore;
  flushWrites: () => Promise<boolean>;
  /** Completes outstanding writes and stops all listeners. The next openRuntime reloads the files. */
  close: () => Promise<void>;
}

const runtimeByServices = new WeakMap<Services, Promise<AppRuntime>>();

async function createRuntime(services: Services): Promise<AppRuntime> {
  await completeDataReplacement(services.fileSystem);
  const closeController = new AbortController();
  const storage = createJsonStorage({
    fileSystem: services.fileSystem,
    clock: services.clock,
    onCorruptFile: () => store.dispatch(corruptFileFound()),
  });
  const writeQueue = createWriteQueue(hasFailedWrites => {
    if (hasFailedWrites !== store.getState().storageStatus.hasFailedWrites) {
      store.dispatch(writesSettled({ hasFailedWrites }));
    }
  });
  const dependencies: StoreDependencies = {
    services,
    storage,
    flushWrites: writeQueue.flushWrites,
    closeSignal: closeController.signal,
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  const store: AppStore = configureStore({
    reducer: withLoadedState(rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole state on each action, which is too slow for a year of diary.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  store.dispatch(clockTicked(services.clock.getNow().getTime()));
  store.dispatch(networkChanged(await services.network.isOnline()));
  store.dispatch(stateLoaded(await readPersistedState(storage)));
  await store.dispatch(loadRecentDiary());
  subscribeToPersistence(store, storage, writeQueue);
  addListeners(listeners.startListening);

  return {
    store,
    flushWrites: writeQueue.flushWrites,
    async close() {
      closeController.abort();
      listeners.clearListeners();
      await writeQueue.close();
      runtimeByServices.delete(services);
    },
  };
}

/**
 * Returns the runtime of `services`, creating it on the first call. The UI and background
 * notification events share it, so each file has one writer.
 */
export function openRuntime(services: Services): Promise<AppRuntime> {
  let runtime = runtimeByServices.get(services);
  if (!runtime) {
    runtime = createRuntime(services);
    runtimeByServices.set(services, runtime);
    runtime.catch(() => runtimeByServices.delete(services));
  }
  return runtime;
}
