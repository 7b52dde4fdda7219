import closeWithGrace from 'close-with-grace';

import { parseConfig } from './config';
import { buildServer } from './http/buildServer';
import { REQUEST_TIMEOUT_MS } from './http/createHttpServer';
import { redactError, writeLog } from './log';

/** Connections are closed after `REQUEST_TIMEOUT_MS`, so only a fault in the server reaches this. */
const SHUTDOWN_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 2000;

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
