import { initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth as FirebaseAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import type { FirebaseSettings } from '../../config/firebaseSettings';
import { AUTH_DIRECTORY } from '../../storage/paths';

import { nativeFileSystem } from './fileSystem';

// The package exports this function under the `react-native` condition but omits it from its types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keys contain ":" and "[". Percent-encoding is unsuitable: Android decodes it when writing. */
function getKeyPath(key: string): string {
  return `${AUTH_DIRECTORY}/${key.replace(/[^\w-]/g, '_')}`;
}

const authStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const path = getKeyPath(key);
    return (await nativeFileSystem.hasPath(path)) ? nativeFileSystem.readText(path) : null;
  },
  setItem: (key, value) => nativeFileSystem.writeText(getKeyPath(key), value),
  removeItem: key => nativeFileSystem.deletePath(getKeyPath(key)),
};

export function initializeNativeAuth({ apiKey, projectId }: FirebaseSettings): FirebaseAuth {
  return initializeAuth(initializeApp({ apiKey, projectId }), {
    persistence: getReactNativePersistence(authStorage),
  });
}
