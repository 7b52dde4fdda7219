import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { getHeapStatistics } from 'node:v8';

import type { BuildOptions } from './importRegion';

const CHILD_SCRIPT_PATH = fileURLToPath(new URL('./buildRegionMain.ts', import.meta.url));
const SMALLER_EXTRACT_ADVICE = 'Import a smaller extract';

function describeFailure(sourcePath: string, stderr: string, signalName: string | null): string {
  if (stderr.includes('heap out of memory')) {
    const heapLimitMb = Math.round(getHeapStatistics().heap_size_limit / 2 ** 20);
    return (
      `${sourcePath} is too large for Node's heap of ${heapLimitMb} MB. ` +
      `${SMALLER_EXTRACT_ADVICE}, or raise the limit with ` +
      `NODE_OPTIONS=--max-old-space-size=${2 * heapLimitMb}`
    );
  }
  if (signalName === 'SIGKILL') {
    return `the system killed the import, as it does when out of memory. ${SMALLER_EXTRACT_ADVICE}`;
  }
  return stderr.trim() || `the import was ended by ${signalName}`;
}

/**
 * Runs `buildRegion` in a child process, whose progress goes to this process's stdout. Node aborts
 * a process that exhausts its heap, so only a parent can report that cause and remove its files.
 */
export async function buildRegionInChildProcess({
  signal,
  ...options
}: Omit<BuildOptions, 'onProgress'>): Promise<void> {
  signal?.throwIfAborted();
  const args = [...process.execArgv, CHILD_SCRIPT_PATH, JSON.stringify(options)];
  const child = spawn(process.execPath, args, { stdio: ['ignore', 'inherit', 'pipe'] });
  // The `signal` option of `spawn` would reject while the child still writes files.
  signal?.addEventListener('abort', () => child.kill());
  const [stderr, [exitCode, signalName]] = await Promise.all([
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (exitCode !== 0) throw new Error(describeFailure(options.sourcePath, stderr, signalName));
}
