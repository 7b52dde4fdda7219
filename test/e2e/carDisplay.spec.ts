import { expect } from '@playwright/test';

import { test } from './appTest';

test('a whole trip runs from the car display, with the phone in step', async ({ app }) => {
  const { car, panel, phone } = app;
  await panel.setSwitch('Has subscription', true);
  await panel.setSwitch('Connect car', true);

  await test.step('search and Go', async () => {
    await car.pressButton('Search');
    await car.selectPlace('General Hospital');
    await car.pressButton('Go');
    await expect(car.getText(/^Turn right onto Bridge Street/)).toBeVisible();
    await expect(phone.getText(/^Turn right onto Bridge Street/)).toBeVisible();
  });

  await test.step('switch theme', async () => {
    await car.pressButton('Map theme');
    await car.selectOption('Map theme', 'Ember');
    await car.pressButton('Back');
  });

  await test.step('record until arrival', async () => {
    await car.pressButton('Record');
    await expect(phone.getButton('Show recording details')).toBeVisible();
    await panel.pressButton('Drive the route');
    await app.setTimeScale(20);
    await expect(car.getText('You’ve arrived')).toBeVisible();
    await expect(phone.getText('You’ve arrived')).toBeVisible();
    await app.setTimeScale(1);
    await car.pressButton('Done');
  });

  await test.step('Stop shows the summary card', async () => {
    await car.pressButton('Stop');
    await expect(car.getText('Drive saved')).toBeVisible();
    await expect(car.root.getByLabel(/^Distance: (1\.9|2\.0)\d km$/)).toBeVisible();
    await expect(car.root.getByLabel('Top speed: 50 km/h')).toBeVisible();
  });

  await test.step('the phone has the drive and the theme', async () => {
    await app.openTab('Log');
    await expect(phone.getButton(/Top speed 50 km\/h/)).toBeVisible();
    await app.openTab('Settings');
    await expect(phone.root.getByRole('radio', { name: 'Ember' })).toBeChecked();
  });
});

test('buying on the phone unlocks the connected car display', async ({ app }) => {
  await app.panel.setSwitch('Connect car', true);
  await expect(app.car.root).toHaveText('Subscribe on your phone to use the car display');

  await app.phone.pressButton('See plans');
  await app.phone.pressButton('Subscribe');

  await expect(app.car.getButton('Record')).toBeVisible();
});
