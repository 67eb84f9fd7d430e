// Usage: withServers.ts COMMAND.
// Runs COMMAND while the Auth and Functions emulators, the stand-in model and a static preview run.
import { concurrently } from 'concurrently';

import { STATIC_PREVIEW_PORT } from '../e2e/support/browser';

import { EMULATOR_ARGUMENTS, EMULATOR_ENVIRONMENT } from './emulatorCli';
import { runCommand } from './runCommand';

runCommand('npm run --silent preview:build');
runCommand('npm run --silent catalog:sample');
runCommand('npm run --silent functions:build:dev');

const { result } = concurrently(
  [
    {
      command: `firebase emulators:exec --only auth,functions ${EMULATOR_ARGUMENTS} "${process.argv[2]}"`,
      // Tests use the stand-in model even when the shell configures a real one.
      env: { ...EMULATOR_ENVIRONMENT, MODEL_BASE_URL: '' },
    },
    { command: 'tsx dev/modelServer/main.ts' },
    { command: `sirv build/preview --quiet --host 127.0.0.1 --port ${STATIC_PREVIEW_PORT}` },
  ],
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'command-0' },
);
result.catch(() => {
  process.exitCode = 1;
});
