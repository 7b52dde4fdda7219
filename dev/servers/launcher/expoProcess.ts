import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout } from 'node:timers/promises';

import { PROJECT_DIRECTORY } from './devServers';
import type { LaunchOptions } from './launchOptions';

const POLL_INTERVAL_MS = 250;
const SHUTDOWN_TIMEOUT_MS = 5000;

const ENTRY_ARGS = {
  browser: ['dev/browser', '--localhost'],
  phone: ['dev/phone', '--dev-client', '--lan'],
};

const CLI_ENVIRONMENT = {
  // Without these the CLI contacts Expo's API, downloads DevTools and advertises over mDNS.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // The root tsconfig.json covers the dev entries, so the CLI must not generate another.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Resolves to false when `expo` exits before it responds at `statusUrl`. */
async function waitUntilReady(expo: ChildProcess, statusUrl: string): Promise<boolean> {
  while (expo.exitCode === null && expo.signalCode === null) {
    const [{ status }] = await Promise.allSettled([fetch(statusUrl, { method: 'HEAD' })]);
    if (status === 'fulfilled') return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

/** Runs `expo start` in this terminal until it exits or `signal` aborts. Returns its exit code. */
export async function runExpo(
  { entry, host, appPort }: LaunchOptions,
  expoEnvironment: Record<string, string>,
  signal: AbortSignal,
  onReady: (appUrl: string) => void,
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
        ...CLI_ENVIRONMENT,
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
  const exit = once(expo, 'exit');
  const appUrl = `http://${host}:${appPort}`;
  if (await waitUntilReady(expo, `${appUrl}/status`)) onReady(appUrl);
  await exit;
  return signal.aborted ? 0 : (expo.exitCode ?? 1);
}
