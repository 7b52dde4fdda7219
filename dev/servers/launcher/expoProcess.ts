import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { PROJECT_DIRECTORY } from './devServers';
import type { LaunchOptions } from './launchOptions';

const SHUTDOWN_TIMEOUT_MS = 5000;

const ENTRY_ARGS = {
  browser: ['dev/browser', '--localhost'],
  phone: ['dev/phone', '--dev-client', '--lan'],
};

/** Without these the CLI contacts Expo's API, downloads DevTools and advertises over mDNS. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs `expo start` in this terminal until it exits or `signal` aborts. Returns its exit code. */
export async function runExpo(
  { entry, host, appPort }: LaunchOptions,
  expoEnvironment: Record<string, string>,
  signal: AbortSignal,
): Promise<number> {
  signal.throwIfAborted();
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cliPath, 'start', ...ENTRY_ARGS[entry], '--port', String(appPort)],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      env: {
        ...OFFLINE_ENVIRONMENT,
        ...process.env,
        ...expoEnvironment,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
  signal.addEventListener('abort', () => {
    expo.kill('SIGTERM');
    AbortSignal.timeout(SHUTDOWN_TIMEOUT_MS).addEventListener('abort', () => expo.kill('SIGKILL'));
  });
  await once(expo, 'exit');
  return signal.aborted ? 0 : (expo.exitCode ?? 1);
}
