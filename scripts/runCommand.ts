import { execSync } from 'node:child_process';

/** Runs `command` in a shell with `environment` added, and throws when it fails. */
export function runCommand(command: string, environment: Record<string, string> = {}): void {
  execSync(command, { stdio: 'inherit', env: { ...process.env, ...environment } });
}
