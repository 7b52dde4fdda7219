import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, getLaunchOptions } from '../../dev/browser/automation/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
  },
  webServer: {
    command: 'node --import tsx startPreview.ts',
    // Playwright stores the named group in process.env.PREVIEW_URL.
    wait: { stdout: /Preview at (?<preview_url>\S+)/ },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
