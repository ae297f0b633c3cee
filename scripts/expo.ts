import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Runs an Expo command to its end without contacting Expo's services. Throws if it fails. */
export function runExpo(...args: string[]): void {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [EXPO_CLI, ...args], { cwd: ROOT, stdio: 'inherit', env });
}

if (require.main === module) runExpo(...process.argv.slice(2));
