import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export const IMPORT_SCRIPT = 'server/src/import/main.ts';
export const SERVER_SCRIPT = 'server/src/main.ts';

interface ScriptProcess {
  child: ChildProcessWithoutNullStreams;
  /** Resolves when the process has exited. */
  result: Promise<{ exitCode: number | null; stdout: string; stderr: string }>;
}

export interface ServerProcess extends ScriptProcess {
  url: string;
  stop: () => ScriptProcess['result'];
}

export function spawnScript(
  scriptPath: string,
  args: string[],
  environment: Record<string, string> = {},
): ScriptProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    env: { ...process.env, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  return { child, result: once(child, 'close').then(([exitCode]) => ({ exitCode, ...output })) };
}

/** Starts the production entry point on a free loopback port, with a rate limit that no test reaches. */
export async function startServerProcess(regionDirectory: string): Promise<ServerProcess> {
  const { child, result } = spawnScript(SERVER_SCRIPT, [], {
    REGION_DIR: regionDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '1000000000',
  });
  const [firstLogLine] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    result.then(({ stderr }) => Promise.reject(new Error(`the server exited: ${stderr}`))),
  ]);
  const stop = (): ScriptProcess['result'] => {
    child.kill('SIGTERM');
    return result;
  };
  return { child, result, stop, url: JSON.parse(firstLogLine).url };
}
