import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/autolinking');

async function runAutolinking(projectDirectory: string, command: string, platform: string) {
  const args = [CLI_PATH, command, '--platform', platform, '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, args, { cwd: projectDirectory });
  return JSON.parse(stdout);
}

async function listNativeModules(projectDirectory: string, platform: string) {
  const [{ modules }, { dependencies }] = await Promise.all([
    runAutolinking(projectDirectory, 'resolve', platform),
    runAutolinking(projectDirectory, 'react-native-config', platform),
  ]);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

describe('the development build', () => {
  it.each(['ios', 'android'])(
    'links every native module of the release on %s',
    async (platform) => {
      const releaseModules = await listNativeModules(ROOT_DIRECTORY, platform);
      const developmentModules = await listNativeModules(__dirname, platform);

      expect(releaseModules).toEqual(
        expect.arrayContaining(['expo-location', 'react-native-maps']),
      );
      expect(releaseModules.filter((name) => !developmentModules.includes(name))).toEqual([]);
    },
  );
});
