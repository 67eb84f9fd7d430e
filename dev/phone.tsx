import 'expo';

import { connectAuthEmulator } from 'firebase/auth';

import { registerApp } from '../src/registerApp';
import { systemClock } from '../src/services/clock.service';
import { initializeNativeAuth } from '../src/services/native/firebaseAuth';
import { createNativeServices } from '../src/services/native/nativeServices';

import { AUTH_EMULATOR_URL, EMULATOR_SETTINGS } from './emulatorSettings';
import { FakeBilling } from './standIns/FakeBilling';

registerApp(
  createNativeServices({
    functionsUrl: EMULATOR_SETTINGS.functionsUrl,
    initializeAuth() {
      const auth = initializeNativeAuth(EMULATOR_SETTINGS);
      connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
      return auth;
    },
    billing: new FakeBilling(systemClock),
  }),
);
