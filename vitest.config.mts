import { defaultExclude, defineConfig } from 'vitest/config';

/** These change how a package loads, so each needs its own module cache. */
const ISOLATED_FILES = [
  'dev/servers/launcher/devServers.test.ts',
  'src/adapters/httpAdapter.test.ts',
];

/** These include the slowest files, which start processes and import regions. */
const SERVER_FILES = ['{server,dev/phone,dev/servers}/**/*.test.ts'];

/** Each worker loads a module once, instead of once for each test file. */
function createSharedProject(name: string, include: string[], exclude: string[]) {
  return {
    extends: true as const,
    test: {
      name,
      include,
      exclude: [...defaultExclude, ...exclude],
      isolate: false,
      setupFiles: ['test/restoreGlobals.ts'],
    },
  };
}

// Vitest runs `*.test.ts`. Tests that render React Native are `*.test.tsx` and run under Jest.
export default defineConfig({
  test: {
    env: { TZ: 'UTC' },
    maxWorkers: '100%',
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // Projects start in the order of their names, so no slow file runs alone at the end.
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED_FILES } },
      createSharedProject('server', SERVER_FILES, ISOLATED_FILES),
      createSharedProject('unit', ['**/*.test.ts'], [...ISOLATED_FILES, ...SERVER_FILES]),
    ],
    coverage: {
      include: ['src/{domain,services,stores,utils}/**', 'server/src/**', 'contract/*.ts'],
    },
  },
});
