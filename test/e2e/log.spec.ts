import { expect } from '@playwright/test';

import { test } from './appTest';

test('Log keeps its scroll position after a summary', async ({ app }) => {
  await app.panel.pressButton('Add sample drives');
  await app.openTab('Log');
  const row = app.phone.getButton(/^Coast run/);
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row.hover();
  const expectedY = (await row.boundingBox())?.y;

  await row.click();
  await app.phone.pressButton('Done');

  await expect.poll(async () => (await row.boundingBox())?.y).toBeCloseTo(Number(expectedY), -1);
});
