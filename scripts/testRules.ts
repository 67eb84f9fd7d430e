// Runs the tests of firestore.rules in the Firestore emulator.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { EMULATOR_ARGUMENTS, EMULATOR_ENVIRONMENT } from './emulatorCli';
import { runCommand } from './runCommand';

/** Prefers a global CLI, which may already have the Firestore emulator; the local one downloads it. */
function findFirebaseCli(): string {
  const globalCli = (process.env.PATH ?? '')
    .split(delimiter)
    .filter(directory => !directory.includes('node_modules'))
    .map(directory => join(directory, 'firebase'))
    .find(path => existsSync(path));
  return globalCli ?? 'firebase';
}

runCommand(
  `"${findFirebaseCli()}" emulators:exec --only firestore ${EMULATOR_ARGUMENTS} "jest test/rules"`,
  EMULATOR_ENVIRONMENT,
);
