import { defineConfig } from 'vitest/config';

// Vitest runs `*.test.ts`. Tests that render React Native are `*.test.tsx` and run under Jest.
export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 120_000,
    coverage: {
      include: ['src/{domain,services,stores,utils}/**', 'server/src/**', 'contract/*.ts'],
    },
  },
});
