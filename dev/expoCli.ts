import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const EXPO_BIN_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin');

/** Without these the CLI contacts Expo's API, downloads DevTools and advertises over mDNS. */
export const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs an executable of the `expo` package offline and resolves to its stdout. */
export async function runExpoExecutable(
  executableName: 'cli' | 'autolinking',
  commandArguments: string[],
  variables: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(EXPO_BIN_DIRECTORY, executableName), ...commandArguments],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...OFFLINE_VARIABLES, ...variables } },
  );
  return stdout;
}
