import { expect, it } from 'vitest';

import { RecentPlacesService } from './recentPlacesService';
import { createFakeDevice, createTestCore } from '../../../test/fakes/createTestCore';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';

async function launchApp(device) {
  const core = await createTestCore(device);
  const service = new RecentPlacesService(core);
  await service.loadPlaces();
  const getNames = () =>
    core.stores.destination
      .getState()
      .recentPlaces.map(({ name }) => name)
      .join('');
  return { ...core, device, getNames, service };
}

/** Adds one place for each letter of `names`. */
async function launchAndAdd(names) {
  const app = await launchApp(await createFakeDevice());
  for (const name of names) {
    await app.service.addPlace({ name, address: 'Mill Lane', lat: 47, lon: 9 });
  }
  return app;
}

installFakeTimers();

it('keeps the 10 newest places across a relaunch, newest first', async () => {
  const { device } = await launchAndAdd('ABCDEFGHIJKL');

  expect((await launchApp(device)).getNames()).toBe('LKJIHGFEDC');
});

it('moves a repeated place to the front', async () => {
  expect((await launchAndAdd('ABCA')).getNames()).toBe('ACB');
});

it('keeps two places with equal names and different coordinates', async () => {
  const { getNames, service } = await launchAndAdd('A');

  await service.addPlace({ name: 'A', address: 'High Street', lat: 48, lon: 9 });

  expect(getNames()).toBe('AA');
});

it('clears the list and its stored copy', async () => {
  const { getNames, keyValueStorage, service } = await launchAndAdd('AB');

  await service.clearPlaces();

  expect(getNames()).toBe('');
  expect(keyValueStorage.items.size).toBe(0);
});

it('keeps the list and shows an error when the stored copy cannot be removed', async () => {
  const { getNames, keyValueStorage, service, stores } = await launchAndAdd('AB');
  keyValueStorage.writeError = new Error('Disk full');

  await service.clearPlaces();

  expect(getNames()).toBe('BA');
  expect(stores.toast.getState().toast.tone).toBe('error');
});

it('loads an empty list when the stored JSON is invalid', async () => {
  const device = await createFakeDevice();
  device.keyValueStorage.items.set('recentPlaces', '[{"name":');

  expect((await launchApp(device)).getNames()).toBe('');
});

it('reads a list stored by release 1.0.0', async () => {
  const device = await createFakeDevice();
  const json = '[{"name":"A","address":"Vaduz","lat":47.14,"lon":9.52,"category":"shop"}]';
  device.keyValueStorage.items.set('recentPlaces', json);

  const { stores } = await launchApp(device);

  expect(stores.destination.getState().recentPlaces).toEqual(JSON.parse(json));
});

it('does not add a saved place', async () => {
  const { getNames, service, stores } = await launchAndAdd('A');
  const house = { name: '4 High Street', address: '', lat: 48, lon: 9 };
  stores.savedPlaces.setState({ places: [{ ...house, id: 'home', label: 'Home' }] });

  await service.addPlace({ ...house, name: 'Home' });

  expect(getNames()).toBe('A');
});
