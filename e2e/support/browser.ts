import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const STATIC_PREVIEW_PORT = 8791;
export const STATIC_PREVIEW_URL = `http://127.0.0.1:${STATIC_PREVIEW_PORT}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

function findChromium() {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
    .find(path => existsSync(path));
}

export const BROWSER_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    // Only loopback hosts resolve.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};
