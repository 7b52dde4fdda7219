import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from '../../dev/browser/automation/appDriver';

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
