import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs an executable of the `expo` package offline and resolves to its stdout. */
export async function runExpoExecutable(
  executableName: 'cli' | 'autolinking',
  commandArguments: string[],
  variables: Record<string, string> = {},
): Promise<string> {
  const executablePath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', executableName);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [executablePath, ...commandArguments],
    {
      cwd: PROJECT_ROOT,
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...variables,
      },
    },
  );
  return stdout;
}
