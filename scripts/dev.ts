import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently } from 'concurrently';

import { EMULATOR_ARGUMENTS, EMULATOR_ENVIRONMENT } from './emulatorCli';
import { EXPO_ENVIRONMENT } from './expoCli';
import { runCommand } from './runCommand';

const METRO_PORT = 8081;
const PREVIEW_URL = `http://localhost:${METRO_PORT}/preview.html`;
const POLL_INTERVAL_MS = 1000;

async function printPreviewUrl(): Promise<void> {
  while (!(await fetch(PREVIEW_URL).catch(() => undefined))?.ok) {
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
  console.log(`\nGood Portion preview: ${PREVIEW_URL}\n`);
}

runCommand('npm run --silent catalog:sample');
runCommand('npm run --silent functions:build:dev');

const { result } = concurrently(
  [
    { name: 'functions', command: 'npm run --silent functions:build:dev -- --watch=forever' },
    {
      name: 'emulators',
      command: `firebase emulators:start --only auth,functions ${EMULATOR_ARGUMENTS}`,
      env: EMULATOR_ENVIRONMENT,
    },
    { name: 'model', command: 'tsx watch --clear-screen=false dev/modelServer/main.ts' },
    {
      name: 'metro',
      command: `expo start --localhost --port ${METRO_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
  ],
  { killOthersOn: ['failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});
void printPreviewUrl();
