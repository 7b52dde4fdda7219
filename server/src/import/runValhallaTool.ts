import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@valhallajs/valhallajs'),
);
// The package's own launcher exits 0 when a builder aborts, so the builders are spawned directly.
const TOOL_DIRECTORY = path.join(PACKAGE_DIRECTORY, process.platform, process.arch);
const REPORTED_LOG_LINE_COUNT = 5;

/** `graphConfig` is the `mjolnir` section of Valhalla's configuration. */
export async function runValhallaTool(
  toolName: string,
  graphConfig: object,
  inputPaths: string[],
  signal?: AbortSignal,
): Promise<void> {
  const config = { logging: { type: 'std_err', color: false }, mjolnir: graphConfig };
  await promisify(execFile)(
    path.join(TOOL_DIRECTORY, toolName),
    ['--inline-config', JSON.stringify(config), ...inputPaths],
    { signal, maxBuffer: Infinity },
  ).catch((cause: Error & { stderr?: string }) => {
    const logTail = cause.stderr?.trim().split('\n').slice(-REPORTED_LOG_LINE_COUNT).join('\n');
    throw new Error(`${toolName} failed: ${logTail || cause.message}`, { cause });
  });
}
