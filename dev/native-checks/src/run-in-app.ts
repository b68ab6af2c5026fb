import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const APP_DIRECTORY = resolve(import.meta.dirname, '../../../apps/mobile');

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** The checks never start the app, so its required settings only have to be well-formed. */
const BUILD_ENVIRONMENT = {
  SERVER_URL: 'https://server.invalid',
  YANDEX_MAPKIT_API_KEY: 'placeholder',
  APP_IDENTIFIER: 'invalid.mobility',
  EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
  EXPO_NO_DOTENV: '1',
  EXPO_OFFLINE: '1',
};

/** Runs `command` in the app's directory and returns its standard output. Throws if it fails. */
export function runInApp(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...BUILD_ENVIRONMENT },
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}
