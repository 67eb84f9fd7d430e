import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

afterEach(() => directories.splice(0).forEach(path => rmSync(path, { recursive: true })));

/** Creates a directory that is deleted after the current test. */
export function createTemporaryDirectory() {
  const path = mkdtempSync(join(tmpdir(), 'good-portion-'));
  directories.push(path);
  return path;
}
