import { test as baseTest, expect } from '@playwright/test';

import { AppDriver, DRIVING_TIMEOUT_MS } from '../../dev/browser/automation/appDriver';

/** The options of an assertion that waits for the simulated car to drive part of a route. */
export const AFTER_DRIVING = { timeout: DRIVING_TIMEOUT_MS };

/** Launches the app with empty storage, waits for the first fix and fails on any `pageErrors`. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const app = new AppDriver(page, process.env.PREVIEW_URL!);
    await app.launchApp();
    await app.waitForFix();
    await runTest(app);
    expect(app.pageErrors).toEqual([]);
  },
});
