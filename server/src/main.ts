import closeWithGrace from 'close-with-grace';

import { parseConfig } from './config';
import { buildServer } from './http/buildServer';
import { redactError, writeLog } from './log';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const { host, port, ...options } = parseConfig(process.env);
  const server = await buildServer(options);
  const url = await server.listen({ host, port });

  // The default logger of closeWithGrace prints error messages, which can quote a request.
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ signal, err }) => {
    writeLog('stopping', { signal, error: err && redactError(err) });
    await server.close();
  });
  writeLog('listening', { url, regionDirectory: options.regionDirectory });
}

await startServer().catch((error: Error) => {
  console.error(`The server did not start: ${error.message}`);
  process.exitCode = 1;
});
