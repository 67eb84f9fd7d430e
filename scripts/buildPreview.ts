import { cpSync, rmSync } from 'node:fs';

import { EXPO_ENVIRONMENT } from './expoCli';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = 'build/preview';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
runCommand(
  'expo export:embed --platform web --dev false --minify false --entry-file dev/browser.tsx ' +
    `--bundle-output ${OUTPUT_DIRECTORY}/dev/browser.bundle --assets-dest ${OUTPUT_DIRECTORY}`,
  EXPO_ENVIRONMENT,
);
cpSync(EXPO_ENVIRONMENT.EXPO_PUBLIC_FOLDER, OUTPUT_DIRECTORY, { recursive: true });
