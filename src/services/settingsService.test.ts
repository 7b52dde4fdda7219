import { expect, it } from 'vitest';

import { createFakeDevice, createTestCore, type FakeDevice } from '../../test/fakes/createTestCore';

async function launchCore(device?: FakeDevice) {
  const core = await createTestCore(device);
  await core.settingsService.loadSettings();
  return core;
}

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

it.each([
  ['dark', 'midnight'],
  ['light', 'daylight'],
] as const)(
  'picks the first map theme from a %s system appearance',
  async (colorScheme, expectedThemeId) => {
    const device = await createFakeDevice();
    device.operatingSystem.colorScheme = colorScheme;

    const { stores } = await launchCore(device);

    expect(stores.settings.getState().themeId).toBe(expectedThemeId);
  },
);

it('keeps the first map theme when the system appearance changes later', async () => {
  const core = await launchCore();
  core.operatingSystem.colorScheme = 'light';

  const { stores } = await launchCore(core);

  expect(stores.settings.getState().themeId).toBe('midnight');
});

it.each(['"neon"', '{broken', '42'])(
  'resets only themeId when its stored value is %s',
  async (storedJson) => {
    const core = await launchCore();
    await core.settingsService.updateSetting('routeUnits', 'mi');
    core.keyValueStorage.items.set('settings.themeId', storedJson);

    const { stores } = await launchCore(core);

    expect(stores.settings.getState()).toMatchObject({ themeId: 'midnight', routeUnits: 'mi' });
  },
);

it('tells the user when a setting cannot be stored', async () => {
  const { keyValueStorage, settingsService, stores } = await launchCore();
  keyValueStorage.writeError = new Error('disk full');

  await settingsService.updateSetting('voiceOn', false);

  expect(stores.toast.getState().toast?.message).toBe(
    'That setting couldn’t be saved for next time',
  );
});
