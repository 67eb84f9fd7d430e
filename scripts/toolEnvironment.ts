import { EMULATOR_PROJECT_ID } from '../dev/emulatorSettings';

export const EMULATOR_ARGUMENTS = `--config dev/firebase.json --project ${EMULATOR_PROJECT_ID}`;

/** These variables disable the update checks, downloads and telemetry of the two CLIs. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_PUBLIC_FOLDER: 'dev/public',
};

export const EMULATOR_ENVIRONMENT = {
  CI: 'true',
  METADATA_SERVER_DETECTION: 'none',
  npm_config_offline: 'true',
};
