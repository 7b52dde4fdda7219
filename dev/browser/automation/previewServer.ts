import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { importRegion } from '../../../server/src/import/importRegion';
import { runExpoExecutable } from '../../expoCli';
import { startDevServers } from '../../servers/launcher/devServers';
import { createSampleExtract } from '../../servers/sampleTown';
import { withTemporaryDirectory, withTemporaryExtract } from '../../temporaryFiles';

async function exportBrowserEntry(outputDirectory: string): Promise<void> {
  const args = ['export', '--no-minify', `--output-dir=${outputDirectory}`, 'dev/browser'];
  // Metro would cache inlined variables, and the ports differ on each run.
  await runExpoExecutable('cli', args, { EXPO_NO_CLIENT_ENV_VARS: '1' });
}

async function injectEnvironment(htmlPath: string, env: Record<string, string>): Promise<void> {
  const html = await readFile(htmlPath, 'utf8');
  const script = `<script>window.process = ${JSON.stringify({ env })}</script>`;
  await writeFile(htmlPath, html.replace('</head>', `${script}</head>`));
}

async function importSampleTown(outputDirectory: string): Promise<string> {
  await withTemporaryExtract(createSampleExtract(), (sourcePath) =>
    importRegion({ sourcePath, outputDirectory, drivingSide: 'right' }),
  );
  return outputDirectory;
}

/**
 * Serves an export of the browser entry, the real backend and the tiles on free ports while
 * `operation` runs. `regionDirectory` defaults to a fresh import of the sample town.
 */
export async function withPreviewServer(
  regionDirectory: string | undefined,
  operation: (appUrl: string) => Promise<void>,
): Promise<void> {
  await withTemporaryDirectory(async (temporaryDirectory) => {
    const webDirectory = path.join(temporaryDirectory, 'web');
    await exportBrowserEntry(webDirectory);
    const devServers = await startDevServers({
      regionDirectory:
        regionDirectory ?? (await importSampleTown(path.join(temporaryDirectory, 'region'))),
      useFakeBackend: false,
      host: '127.0.0.1',
      apiPort: 0,
      tilePort: 0,
    });
    const appServer = createServer();
    try {
      await injectEnvironment(path.join(webDirectory, 'index.html'), devServers.expoEnvironment);
      appServer.on('request', sirv(webDirectory, { single: true, maxAge: 3600 }));
      await once(appServer.listen(0, '127.0.0.1'), 'listening');
      await operation(`http://127.0.0.1:${(appServer.address() as AddressInfo).port}`);
    } finally {
      appServer.close().closeAllConnections();
      await devServers.close();
    }
  });
}
