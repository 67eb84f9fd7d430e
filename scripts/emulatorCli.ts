import { EMULATOR_PROJECT_ID } from '../dev/emulatorSettings';

export const EMULATOR_ARGUMENTS = `--config dev/firebase.json --project ${EMULATOR_PROJECT_ID}`;

/** Disables the Firebase CLI's prompts, update checks and metadata server detection. */
export const EMULATOR_ENVIRONMENT = {
  CI: 'true',
  METADATA_SERVER_DETECTION: 'none',
  npm_config_offline: 'true',
};
