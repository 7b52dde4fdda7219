import { expect, it } from 'vitest';

import {
  findForbiddenSources,
  getDevOnlyPackageNames,
  getPackageDirectory,
} from './bundleContents';

const DEV_ONLY_PACKAGE_NAMES = ['sql.js', '@napi-rs/canvas'];

it.each([
  '/dev/billing/fakeBilling.ts',
  '/test/fakes/fakeDevices.ts',
  '/server/src/main.ts',
  '/bench/measure.ts',
  '/src/utils/format.test.ts',
  '/app.config.ts',
  '/node_modules/sql.js/dist/sql-wasm.js',
  '/node_modules/expo/node_modules/@napi-rs/canvas/index.js',
])('forbids %s', (sourcePath) => {
  expect(findForbiddenSources([sourcePath], DEV_ONLY_PACKAGE_NAMES)).toEqual([sourcePath]);
});

it.each([
  '/index.ts',
  '/app?ctx=f63d',
  '/contract/route.ts',
  '/src/types/device.ts',
  '/node_modules/expo/src/dev/index.ts',
  '\0polyfill:assets-registry',
])('allows %j', (sourcePath) => {
  expect(findForbiddenSources([sourcePath], DEV_ONLY_PACKAGE_NAMES)).toEqual([]);
});

it('treats a package as dev-only unless the app depends on it', () => {
  const appManifest = { dependencies: { zod: '4' }, devDependencies: { vitest: '4' } };
  const serverManifest = { dependencies: { fastify: '5', zod: '4' } };

  expect(getDevOnlyPackageNames(appManifest, [serverManifest])).toEqual(['vitest', 'fastify']);
});

it.each([
  ['/node_modules/axios/lib/axios.js', 'node_modules/axios'],
  ['/node_modules/@gorhom/portal/src/index.ts', 'node_modules/@gorhom/portal'],
  ['/node_modules/a/node_modules/b/index.js', 'node_modules/a/node_modules/b'],
  ['/src/screens/LogScreen.tsx', undefined],
])('maps %s to the package directory %s', (sourcePath, expectedDirectory) => {
  expect(getPackageDirectory(sourcePath)).toBe(expectedDirectory);
});
