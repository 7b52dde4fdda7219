import { expect } from '@playwright/test';

import { AFTER_DRIVING, test } from './appTest';

test('a long press plans a route to the pin, and Start shows its first maneuver', async ({
  app,
}) => {
  await app.dropPin([0.8, 0.25]);
  await expect(app.phone.getText(/^\d+ min$/)).toBeVisible();
  await expect(app.phone.getText(/^[\d.]+ k?m\b/)).toBeVisible();

  await app.phone.pressButton('Start');

  await expect(app.phone.getText(/^Turn (left|right) onto /)).toBeVisible();
});

test('a reroute that fails offline is retried online, and the trip arrives', async ({ app }) => {
  await app.startTrip('General Hospital');
  await app.panel.selectOption('Network', 'Offline');
  await app.setTimeScale(5);
  await app.panel.pressButton('Leave the route');
  await expect(app.phone.getText('Waiting for signal, retrying')).toBeVisible();

  await app.panel.selectOption('Network', 'Online');
  await app.setTimeScale(20);

  await expect(app.phone.getText('You’ve arrived')).toBeVisible(AFTER_DRIVING);
});

test('a missed turn on the toll-free route causes a reroute, and the trip arrives', async ({
  app,
  page,
}) => {
  await app.selectDestination('General Hospital');
  await app.phone.root.getByRole('radio', { name: /via Infirmary Road/ }).click();
  await app.phone.pressButton('Start');

  await app.panel.pressButton('Miss the next turn');
  await app.setTimeScale(5);
  await expect(page.getByTestId('speech-event')).toContainText([/recalculating/i], AFTER_DRIVING);
  await app.setTimeScale(20);

  await expect(app.phone.getText('You’ve arrived')).toBeVisible(AFTER_DRIVING);
});
