import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { LaunchOptions } from './launchOptions';
import { EXPO_BIN_DIRECTORY, OFFLINE_VARIABLES, PROJECT_DIRECTORY } from '../../expoCli';

const POLL_INTERVAL_MS = 250;
const SHUTDOWN_TIMEOUT_MS = 5000;

const ENTRY_ARGS = {
  browser: ['dev/browser', '--localhost'],
  phone: ['dev/phone', '--dev-client', '--lan'],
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
  onReady: () => void,
): Promise<number> {
  signal.throwIfAborted();
  const cliPath = path.join(EXPO_BIN_DIRECTORY, 'cli');
  const expo = spawn(
    process.execPath,
    [cliPath, 'start', ...ENTRY_ARGS[entry], '--port', String(appPort)],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      env: {
        ...OFFLINE_VARIABLES,
        // The root tsconfig.json covers the dev entries, so the CLI must not generate another.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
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
  if (await waitUntilReady(expo, `http://${host}:${appPort}/status`)) onReady();
  await exit;
  return signal.aborted ? 0 : (expo.exitCode ?? 1);
}
