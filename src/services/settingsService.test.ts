import { expect, it } from 'vitest';

import { createFakeDevice, createTestCore, type FakeDevice } from '../../test/fakes/createTestCore';
import { installFakeTimers } from '../../test/fakes/installFakeTimers';

async function launchCore(device?: FakeDevice) {
  const core = await createTestCore(device);
  await core.settingsService.loadSettings();
  return core;
}

installFakeTimers();

it.each([
  ['themeId', 'trail'],
  ['voiceOn', false],
  ['routeUnits', 'mi'],
  ['speedUnit', 'mph'],
  ['appearance', 'light'],
  ['lastCenter', { lat: 41.14, lon: -8.61 }],
] as const)('keeps %s across a relaunch', async (key, value) => {
  const core = await launchCore();
  await core.settingsService.updateSetting(key, value);

  const { stores } = await launchCore(core);

  expect(stores.settings.getState()[key]).toEqual(value);
});

it('defaults themeId to auto on a new install', async () => {
  const { stores } = await launchCore();

  expect(stores.settings.getState().themeId).toBe('auto');
});

it('keeps the themeId that release 1.0.0 stored on its first launch', async () => {
  const device = await createFakeDevice();
  device.keyValueStorage.items.set('settings.themeId', '"daylight"');

  const { stores } = await launchCore(device);

  expect(stores.settings.getState().themeId).toBe('daylight');
});

it.each(['"neon"', '{broken', '42'])(
  'resets only themeId when its stored value is %s',
  async (storedJson) => {
    const core = await launchCore();
    await core.settingsService.updateSetting('routeUnits', 'mi');
    core.keyValueStorage.items.set('settings.themeId', storedJson);

    const { stores } = await launchCore(core);

    expect(stores.settings.getState()).toMatchObject({ themeId: 'auto', routeUnits: 'mi' });
  },
);

it('shows a toast when a setting cannot be stored', async () => {
  const { keyValueStorage, settingsService, stores } = await launchCore();
  keyValueStorage.writeError = new Error('disk full');

  await settingsService.updateSetting('voiceOn', false);

  expect(stores.toast.getState().toast?.message).toBe(
    'That setting couldn’t be saved for next time',
  );
});
