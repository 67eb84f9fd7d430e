import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of process.env. Only the original makes V8 reload the time zone.
const environment = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Sets the local time zone, by IANA name, until the end of the current test. */
export function setTimeZone(name: string) {
  environment.TZ = name;
}
