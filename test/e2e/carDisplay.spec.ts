import { expect } from '@playwright/test';

import { test } from './appTest';
import type { AppDriver } from '../../dev/browser/automation/appDriver';

const FIRST_INSTRUCTION = /^Turn right onto Bridge Street/;
const EMBER_BACKGROUND_COLOR = 'rgb(36, 36, 36)';

async function startTripFromCar({ car }: AppDriver) {
  await car.pressButton('Search');
  await car.selectPlace('General Hospital');
  await car.pressButton('Go');
}

async function selectThemeFromCar({ car }: AppDriver, themeName: string) {
  await car.pressButton('Map theme');
  await car.root.getByRole('radio', { name: themeName }).click();
}

test.describe('with a subscription', () => {
  test.beforeEach(async ({ app }) => {
    await app.panel.setSwitch('Has subscription', true);
    await app.panel.setSwitch('Connect car', true);
  });

  test('Go shows the first maneuver on the car and the phone', async ({ app }) => {
    await startTripFromCar(app);

    await expect(app.car.getText(FIRST_INSTRUCTION)).toBeVisible();
    await expect(app.phone.getText(FIRST_INSTRUCTION)).toBeVisible();
  });

  test('selecting Ember during a trip changes the background of the car’s map', async ({ app }) => {
    const map = app.car.root.locator('.maplibregl-map');
    await startTripFromCar(app);
    await expect(map).not.toHaveCSS('background-color', EMBER_BACKGROUND_COLOR);

    await selectThemeFromCar(app, 'Ember');

    await expect(map).toHaveCSS('background-color', EMBER_BACKGROUND_COLOR);
  });

  test('selecting Ember on the car selects it in the phone’s Settings', async ({ app }) => {
    await selectThemeFromCar(app, 'Ember');

    await app.openTab('Settings');
    await expect(app.phone.root.getByRole('radio', { name: 'Ember' })).toBeChecked();
  });

  test('Record on the car shows the recording on the phone', async ({ app }) => {
    await app.car.pressButton('Record');

    await expect(app.phone.getButton(/recording details$/)).toBeVisible();
  });

  test('a trip started on the car shows the arrival on the car and the phone', async ({ app }) => {
    await startTripFromCar(app);

    await app.driveToDestination();

    await expect(app.car.getText('You’ve arrived')).toBeVisible();
    await expect(app.phone.getText('You’ve arrived')).toBeVisible();
  });

  test.describe('Stop after a recorded trip', () => {
    test.beforeEach(async ({ app }) => {
      await startTripFromCar(app);
      await app.car.pressButton('Record');
      await app.driveToDestination();
      await app.car.pressButton('Done');
      await app.car.pressButton('Stop');
    });

    test('shows the summary card on the car', async ({ app: { car } }) => {
      await expect(car.getText('Drive saved')).toBeVisible();
      await expect(car.root.getByLabel('Distance: 1.91 km')).toBeVisible();
      await expect(car.root.getByLabel('Top speed: 50 km/h')).toBeVisible();
    });

    test('adds the drive to the phone’s Log', async ({ app }) => {
      await app.openTab('Log');

      await expect(app.phone.getButton(/Top speed 50 km\/h/)).toBeVisible();
    });
  });
});

test('subscribing on the phone unlocks the connected car display', async ({ app }) => {
  await app.panel.setSwitch('Connect car', true);
  await expect(app.car.root).toHaveText('Subscribe on your phone to use the car display');

  await app.phone.pressButton('See plans');
  await app.phone.pressButton('Subscribe');

  await expect(app.car.getButton('Record')).toBeVisible();
});
