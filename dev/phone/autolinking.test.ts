import { describe, expect, it } from 'vitest';

import { PROJECT_DIRECTORY, runExpoExecutable } from '../expoCli';

async function runAutolinking(projectDirectory: string, command: string, platform: string) {
  const args = [command, '--project-root', projectDirectory, '--platform', platform, '--json'];
  return JSON.parse(await runExpoExecutable('autolinking', args));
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
      const releaseModules = await listNativeModules(PROJECT_DIRECTORY, platform);
      const developmentModules = await listNativeModules(__dirname, platform);

      expect(releaseModules).toEqual(
        expect.arrayContaining(['expo-location', 'react-native-maps']),
      );
      expect(releaseModules.filter((name) => !developmentModules.includes(name))).toEqual([]);
    },
  );
});
