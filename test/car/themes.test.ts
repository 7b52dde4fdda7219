import { expect, it } from 'vitest';

import { createConnectedApp, pressControl } from './carHarness';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

it('selects the current theme in the list', async () => {
  const app = await createConnectedApp();
  await app.settingsService.updateSetting('themeId', 'paper');

  await pressControl(app, 'Map theme');

  const { rows, selectedIndex } = app.carSurface.getTemplate('themes');
  expect(rows[selectedIndex].title).toBe('Paper');
});

it('selects Auto by default', async () => {
  const app = await createConnectedApp();

  await pressControl(app, 'Map theme');

  const { rows, selectedIndex } = app.carSurface.getTemplate('themes');
  expect(rows[selectedIndex].title).toBe('Auto');
});

it('applies a theme chosen in the car to the phone', async () => {
  const app = await createConnectedApp();
  await pressControl(app, 'Map theme');

  await pressControl(app, 'Ember');

  expect(app.stores.settings.getState().themeId).toBe('ember');
});

it('applies a theme chosen on the phone to the car', async () => {
  const app = await createConnectedApp();

  await app.settingsService.updateSetting('themeId', 'trail');

  expect(app.carSurface.getTemplate('map').themeId).toBe('trail');
});
