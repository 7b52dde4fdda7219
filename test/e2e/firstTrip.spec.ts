// The trip that the README describes: search for "hospital", Start, Record, "Drive the route".
import { expect, type Page } from '@playwright/test';

import { AFTER_DRIVING, test } from './appTest';

async function countRoutePoints(page: Page) {
  return Number(await page.getByTestId('route-point-count').getAttribute('value'));
}

test.beforeEach(async ({ app }) => {
  await app.phone.pressButton('Where to?');
  await app.phone.typeQuery('hospital');
  await app.phone.pressButton(/^Wrenford General Hospital/);
  await app.phone.pressButton('Start');
  await app.startRecording();
});

test('shows the lanes of the first turn', async ({ app: { phone } }) => {
  await expect(phone.getText(/^Turn right onto Bridge Street/)).toBeVisible();
  await expect(phone.root.getByLabel(/^Use lane \d/)).toBeVisible();
});

test('shows the speed limit while driving', async ({ app }) => {
  await app.panel.pressButton('Drive the route');

  await expect(app.phone.root.getByLabel(/^Speed limit: \d+ km\/h$/).last()).toBeVisible();
});

test('shows the signpost before the tunnel’s slip road', async ({ app }) => {
  await app.panel.pressButton('Drive the route');
  await app.setTimeScale(5);

  await expect(app.phone.getText('Hospital, Ring Road')).toBeVisible(AFTER_DRIVING);
});

test('speaks the first turn and advances the banner to the roundabout', async ({ app, page }) => {
  await app.panel.pressButton('Drive the route');
  await app.setTimeScale(5);

  await expect(app.phone.getText(/^At the roundabout/)).toBeVisible(AFTER_DRIVING);
  await expect(page.getByTestId('speech-event')).toContainText([/turn right onto Bridge Street/i]);
});

test('removes the driven part of the route line', async ({ app, page }) => {
  await expect.poll(() => countRoutePoints(page)).toBeGreaterThan(10);
  const initialPointCount = await countRoutePoints(page);

  await app.panel.pressButton('Drive the route');
  await app.setTimeScale(20);

  await expect.poll(() => countRoutePoints(page)).toBeLessThan(initialPointCount);
});

test('is in the Log after arrival, Stop and a relaunch', async ({ app, page }) => {
  await app.driveToDestination();
  await expect(page.getByTestId('speech-event').first()).toContainText(
    'You have arrived at your destination',
  );

  await app.phone.pressButton('Stop recording');
  await app.phone.waitForText('Drive summary');
  await app.launchApp('/log');

  await expect(app.phone.getButton(/, 1\.91 km, .*Top speed 50 km\/h/)).toBeVisible();
});
