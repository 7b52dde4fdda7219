import { existsSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, startDevServers } from './devServers';
import { runExpo } from './expoProcess';
import { parseLaunchOptions } from './launchOptions';
import { assertPortAvailable } from './network';

async function runLauncher(signal: AbortSignal): Promise<number> {
  const environmentFile = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  const options = parseLaunchOptions(process.argv.slice(2), process.env);
  const { entry, host, appPort, useFakeBackend } = options;
  await assertPortAvailable(host, appPort, 'APP_PORT');

  const servers = await startDevServers({ ...options, onProgress: console.log, signal });
  try {
    console.log(`
  Backend  ${servers.apiUrl}${useFakeBackend ? ' (fake)' : ''}
  Tiles    ${servers.tileBaseUrl}

  Open http://${host}:${appPort} in ${entry === 'browser' ? 'a browser' : 'the development build'}. Press Ctrl-C to stop.
`);
    return await runExpo(options, servers.expoEnvironment, signal);
  } finally {
    await servers.close();
  }
}

// One Ctrl-C can arrive several times, from the terminal, npm and tsx, so the listeners stay on.
const shutdown = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => shutdown.abort());
}

process.exitCode = await runLauncher(shutdown.signal).catch((error: Error) => {
  if (shutdown.signal.aborted) return 0;
  console.error(error.message);
  return 1;
});
