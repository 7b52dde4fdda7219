import { defaultExclude, defineConfig } from 'vitest/config';

/** These change how a package loads, so each needs its own module cache. */
const ISOLATED_FILES = [
  'dev/servers/launcher/devServers.test.ts',
  'src/adapters/httpAdapter.test.ts',
];

const SERVER_FILES = ['{server,dev/phone,dev/servers}/**/*.test.ts'];
/** Starting processes and importing a region take 20 s on a busy machine. */
const SERVER_TIMEOUT_MS = 90_000;

/** Each worker loads a module once, instead of once for each test file. */
const SHARED_MODULES = { isolate: false, setupFiles: ['test/restoreGlobals.ts'] };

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
      {
        extends: true,
        test: {
          ...SHARED_MODULES,
          name: 'server',
          include: SERVER_FILES,
          exclude: [...defaultExclude, ...ISOLATED_FILES],
          testTimeout: SERVER_TIMEOUT_MS,
          hookTimeout: SERVER_TIMEOUT_MS,
        },
      },
      {
        extends: true,
        test: {
          ...SHARED_MODULES,
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_FILES, ...SERVER_FILES],
        },
      },
    ],
    coverage: {
      include: ['src/{domain,services,stores,utils}/**', 'server/src/**', 'contract/*.ts'],
    },
  },
});
