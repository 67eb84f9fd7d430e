import 'expo';

import { readFirebaseSettings } from './src/config/firebaseSettings';
import { registerApp } from './src/registerApp';
import { createNativeBilling } from './src/services/native/billing';
import { initializeNativeAuth } from './src/services/native/firebaseAuth';
import { createNativeServices } from './src/services/native/nativeServices';

const settings = readFirebaseSettings();

registerApp(
  createNativeServices({
    functionsUrl: settings.functionsUrl,
    initializeAuth: () => initializeNativeAuth(settings),
    billing: createNativeBilling(),
  }),
);
