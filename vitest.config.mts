import { defaultExclude, defineConfig } from 'vitest/config';

/** These change how a package loads, so each needs its own module cache. */
const ISOLATED_FILES = [
  'dev/servers/launcher/devServers.test.ts',
  'src/adapters/httpAdapter.test.ts',
];

// Vitest runs `*.test.ts`. Tests that render React Native are `*.test.tsx` and run under Jest.
export default defineConfig({
  test: {
    maxWorkers: '100%',
    testTimeout: 30_000,
    hookTimeout: 30_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, ...ISOLATED_FILES],
          // Each worker loads a module once, instead of once for each test file.
          isolate: false,
          setupFiles: ['test/restoreGlobals.ts'],
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED_FILES } },
    ],
    coverage: {
      include: ['src/{domain,services,stores,utils}/**', 'server/src/**', 'contract/*.ts'],
    },
  },
});
