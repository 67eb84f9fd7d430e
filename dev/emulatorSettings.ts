import type { FirebaseSettings } from '../src/config/firebaseSettings';

import firebaseConfig from './firebase.json';

const { auth, functions } = firebaseConfig.emulators;

/** The `demo-` prefix stops the Firebase tools from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-good-portion';
export const AUTH_EMULATOR_URL = `http://${auth.host}:${auth.port}`;
export const MODEL_SERVER_PORT = 8790;
export const MODEL_SERVER_URL = `http://127.0.0.1:${MODEL_SERVER_PORT}`;

export const EMULATOR_SETTINGS: FirebaseSettings = {
  apiKey: 'demo-api-key',
  projectId: EMULATOR_PROJECT_ID,
  functionsUrl: `http://${functions.host}:${functions.port}/${EMULATOR_PROJECT_ID}/us-central1`,
};
