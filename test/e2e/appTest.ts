import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from '../../dev/browser/automation/appDriver';

/** Gives each test a fresh install, parked in the sample town, and fails it on a page error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const app = new AppDriver(page, process.env.PREVIEW_URL!);
    await app.launchApp();
    await app.waitForFix();
    await runTest(app);
    expect(app.pageErrors).toEqual([]);
  },
});
