import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import type { Settings } from './settings.ts';

const APP_DIRECTORY = new URL('../../mobile/', import.meta.url);

/** Serves the development app. It is reachable from the network only if the server is. */
export function startExpo({ HOST, PORT, PREVIEW_PORT }: Settings): ChildProcess {
  const isLanMode = HOST === '0.0.0.0';
  const expoCli = createRequire(APP_DIRECTORY).resolve('expo/bin/cli');
  const options = ['--port', String(PREVIEW_PORT), isLanMode ? '--lan' : '--localhost', '--go'];
  return spawn(process.execPath, [expoCli, 'start', ...options], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Headless mode skips a debugger download and Bonjour.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_SERVER_PORT: String(PORT),
    },
  });
}
