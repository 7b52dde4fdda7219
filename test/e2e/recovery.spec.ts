import { expect } from '@playwright/test';

import { test } from './appTest';

test('a drive is saved when the app is killed while recording', async ({ app }) => {
  await app.startRecording();
  await app.panel.pressButton('Cruise the roads');
  await app.fastForwardUntil(app.phone.getRecordedDistance());

  await app.launchApp('/log');

  await expect(app.phone.getButton(/, (?!0\.0)\d\.\d\d mi, /)).toBeVisible();
});

test('a route resumes offline after the app is killed', async ({ app }) => {
  await app.startTrip('General Hospital');
  await app.panel.pressButton('Drive the route');
  await app.fastForwardUntil(app.phone.getText(/^At the roundabout/));

  await app.launchApp();
  await app.panel.selectOption('Network', 'Offline');
  await app.phone.pressButton('Resume');

  await expect(app.phone.getText(/^At the roundabout/)).toBeVisible();
});
