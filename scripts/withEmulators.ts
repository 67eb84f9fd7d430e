// Usage: withEmulators.ts COMMAND.
// Runs COMMAND while the Auth and Functions emulators and the stand-in model server run.
import { concurrently } from 'concurrently';

import { runCommand } from './runCommand';
import { EMULATOR_ARGUMENTS, EMULATOR_ENVIRONMENT } from './toolEnvironment';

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
  ],
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'command-0' },
);
result.catch(() => {
  process.exitCode = 1;
});
