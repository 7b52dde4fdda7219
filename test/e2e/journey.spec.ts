import { expect, type Page } from '@playwright/test';

import { test } from './appTest';

async function countRoutePoints(page: Page) {
  return Number(await page.getByTestId('route-point-count').getAttribute('value'));
}

test('a guided and recorded drive is in the log after a relaunch', async ({ app, page }) => {
  const { panel, phone } = app;
  const spokenLines = page.getByTestId('speech-event');

  await test.step('search, start and record', async () => {
    await app.startTrip('General Hospital');
    await app.startRecording();
    await expect(phone.getText(/^Turn right onto Bridge Street/)).toBeVisible();
    await expect.poll(() => countRoutePoints(page)).toBeGreaterThan(10);
  });

  await test.step('the banner advances, the voice guides and the line trims', async () => {
    const initialPointCount = await countRoutePoints(page);
    await panel.pressButton('Drive the route');
    await app.setTimeScale(5);
    await expect(phone.getText(/^At the roundabout/)).toBeVisible();
    await expect(spokenLines).toContainText([/turn right onto Bridge Street/i]);
    await app.setTimeScale(20);
    await expect.poll(() => countRoutePoints(page)).toBeLessThan(initialPointCount);
    await expect(spokenLines.first()).toContainText('You have arrived at your destination');
  });

  await test.step('stop and relaunch', async () => {
    await phone.pressButton('Show recording details');
    await phone.pressButton('Stop');
    await expect(phone.getText('Drive summary')).toBeVisible();
    await app.launchApp('/log');
    await expect(phone.getButton(/, (1\.9|2\.0)\d km, .*Top speed 50 km\/h/)).toBeVisible();
  });
});
