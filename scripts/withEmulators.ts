// Usage: withEmulators.ts EMULATORS COMMAND.
// Runs COMMAND while the comma-separated EMULATORS and the stand-in model server run.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { concurrently } from 'concurrently';

import { EMULATOR_PROJECT_ID } from '../dev/emulatorSettings';

import { runCommand } from './runCommand';
import { EMULATOR_ENVIRONMENT } from './toolEnvironment';

/** Prefers a global CLI, which may already have the Firestore emulator; the local one downloads it. */
function findFirebaseCli(): string {
  const globalCli = (process.env.PATH ?? '')
    .split(delimiter)
    .filter(directory => !directory.includes('node_modules'))
    .map(directory => join(directory, 'firebase'))
    .find(path => existsSync(path));
  return globalCli ?? 'firebase';
}

const [emulators, command] = process.argv.slice(2);

runCommand('npm run --silent catalog:sample');
runCommand('npm run --silent functions:build:dev');
const { result } = concurrently(
  [
    {
      command:
        `"${findFirebaseCli()}" emulators:exec --only ${emulators} --config dev/firebase.json ` +
        `--project ${EMULATOR_PROJECT_ID} "${command}"`,
      env: EMULATOR_ENVIRONMENT,
    },
    { command: 'tsx dev/modelServer/main.ts' },
  ],
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'command-0' },
);
result.catch(() => {
  process.exitCode = 1;
});
