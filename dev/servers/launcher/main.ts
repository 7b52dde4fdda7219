import { existsSync } from 'node:fs';
import path from 'node:path';
import { setInterval } from 'node:timers';

import { startDevServers } from './devServers';
import { runExpo } from './expoProcess';
import { parseLaunchOptions } from './launchOptions';
import { assertPortAvailable } from './network';
import { PROJECT_DIRECTORY } from '../../expoCli';

const PARENT_POLL_INTERVAL_MS = 500;

async function runLauncher(signal: AbortSignal): Promise<number> {
  const environmentFile = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  const options = parseLaunchOptions(process.argv.slice(2), process.env);
  const { entry, host, appPort, useFakeBackend } = options;
  await assertPortAvailable(host, appPort, 'APP_PORT');

  const servers = await startDevServers({ ...options, onProgress: console.log, signal });
  // A browser stores data by origin, so this is the same URL that Expo prints.
  const appUrl = `http://${entry === 'browser' ? 'localhost' : host}:${appPort}`;
  const printUrls = (): void => {
    console.log(`
  Backend  ${servers.apiUrl}${useFakeBackend ? ' (fake)' : ''}
  Tiles    ${servers.tileBaseUrl}

  Open ${appUrl} in ${entry === 'browser' ? 'a browser' : 'the development build'}. Press Ctrl-C to stop.
`);
  };
  try {
    return await runExpo(options, servers.expoEnvironment, signal, printUrls);
  } finally {
    await servers.close();
  }
}

// The terminal and npm can each send SIGINT for one Ctrl-C, so these use `on` instead of `once`.
const shutdown = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => shutdown.abort());
}

// npm forwards SIGTERM to its shell, and some shells exit without forwarding it.
const initialParentPid = process.ppid;
setInterval(() => {
  if (process.ppid !== initialParentPid) shutdown.abort();
}, PARENT_POLL_INTERVAL_MS).unref();

process.exitCode = await runLauncher(shutdown.signal).catch((error: Error) => {
  if (shutdown.signal.aborted) return 0;
  console.error(error.message);
  return 1;
});
