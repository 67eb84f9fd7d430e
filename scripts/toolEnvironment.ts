/** Stops the Expo and Firebase command-line tools from contacting a host outside this machine. */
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
