import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  initializeAuth,
  type Auth as FirebaseAuth,
} from 'firebase/auth';

import packageInfo from '../../package.json';
import { createLazyGetter } from '../../src/domain/common/lazy';
import { createAnonymousAuth } from '../../src/services/firebaseAuth.service';
import { createFunctionsClient } from '../../src/services/functions.service';
import type { Services } from '../../src/services/services';
import { AUTH_EMULATOR_URL, EMULATOR_SETTINGS } from '../emulatorSettings';
import { createStandIns, type StandIns } from '../standIns/standIns';

import { createBrowserDocumentPicker, createBrowserFileSystem } from './browserFiles';
import { createBrowserImageEditor } from './browserImageEditor';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { BrowserSharing } from './BrowserSharing';

export type BrowserServices = Services & StandIns & { sharing: BrowserSharing };

function initializeBrowserAuth(): FirebaseAuth {
  const auth = initializeAuth(initializeApp(EMULATOR_SETTINGS), {
    persistence: browserLocalPersistence,
  });
  connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  return auth;
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const standIns = createStandIns();
  const fileSystem = await createBrowserFileSystem();
  const auth = createAnonymousAuth(createLazyGetter(initializeBrowserAuth));
  return {
    ...standIns,
    auth,
    deviceInfo: { getLocale: () => navigator.language, getAppVersion: () => packageInfo.version },
    documentPicker: createBrowserDocumentPicker(fileSystem),
    fileSystem,
    functions: createFunctionsClient({
      baseUrl: EMULATOR_SETTINGS.functionsUrl,
      auth,
      network: standIns.network,
      fetch,
    }),
    imageEditor: createBrowserImageEditor(),
    photoPicker: createBrowserPhotoPicker(),
    sharing: new BrowserSharing(fileSystem),
    systemUi: { setColorScheme: scheme => document.body.style.setProperty('color-scheme', scheme) },
  };
}
