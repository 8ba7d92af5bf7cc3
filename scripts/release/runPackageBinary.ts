import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs a binary of node_modules/.bin offline, as for a release build, and returns its output. */
export function runPackageBinary(name: string, commandArguments: string[], cwd = '.'): string {
  return execFileSync(path.resolve('node_modules/.bin', name), commandArguments, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      KILOVAR_DEVELOPMENT_BUILD: '0',
    },
  });
}
