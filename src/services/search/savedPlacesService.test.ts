import { expect, it, vi } from 'vitest';

import { mergeSavedPlaces } from './savedPlaceRepository';
import { SavedPlacesService } from './savedPlacesService';
import { createFakeDevice, createTestCore } from '../../../test/fakes/createTestCore';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';

const GYM = { name: 'Boulder Hall', address: 'Mill Lane', lat: 47, lon: 9 };
const HOUSE = { name: '4 High Street', address: 'Ashby', lat: 47.1, lon: 9.1 };

async function launchApp(device) {
  const core = await createTestCore(device ?? (await createFakeDevice()));
  const service = new SavedPlacesService(core);
  await service.loadPlaces();
  const getPlaces = () => core.stores.savedPlaces.getState().places;
  return { ...core, getPlaces, service };
}

installFakeTimers();

it('keeps saved places across a relaunch', async () => {
  const device = await createFakeDevice();
  const { service } = await launchApp(device);

  await service.togglePlace(GYM);
  await service.setPreset('home', HOUSE);

  expect((await launchApp(device)).getPlaces()).toEqual([
    { ...GYM, id: 'id-1', label: 'Boulder Hall' },
    { ...HOUSE, id: 'home', label: 'Home' },
  ]);
});

it('moves Work and keeps its custom label', async () => {
  const { getPlaces, service } = await launchApp();
  await service.setPreset('work', HOUSE);
  await service.renamePlace(getPlaces()[0], 'Studio');

  await service.setPreset('work', GYM);

  expect(getPlaces()).toEqual([{ ...GYM, id: 'work', label: 'Studio' }]);
});

it.each([
  ["  Sam's \n gym; -- ", "Sam's gym; --"],
  ['   ', 'Boulder Hall'],
])('stores the label %j as %j', async (text, expectedLabel) => {
  const { getPlaces, service } = await launchApp();
  await service.togglePlace(GYM);

  await service.renamePlace(getPlaces()[0], text);

  expect(getPlaces()[0].label).toBe(expectedLabel);
});

it('removes only the given place', async () => {
  const { getPlaces, service } = await launchApp();
  await service.togglePlace(GYM);
  await service.setPreset('home', HOUSE);

  await service.removePlace(getPlaces()[0]);

  expect(getPlaces()).toMatchObject([{ id: 'home' }]);
});

it('restores a removed place on Undo', async () => {
  const { getPlaces, service, stores } = await launchApp();
  await service.togglePlace(GYM);
  const [savedPlace] = getPlaces();
  await service.removePlace(savedPlace);

  stores.toast.getState().toast.action.onPress();
  await vi.advanceTimersByTimeAsync(0);

  expect(getPlaces()).toEqual([savedPlace]);
});

it('clears every place, including Home', async () => {
  const { getPlaces, service } = await launchApp();
  await service.togglePlace(GYM);
  await service.setPreset('home', HOUSE);

  await service.clearPlaces();

  expect(getPlaces()).toEqual([]);
});

it('shows an error and keeps the list when a write fails', async () => {
  const { getPlaces, service, sqlConnection, stores } = await launchApp();
  await service.togglePlace(GYM);
  await sqlConnection.executeScript('PRAGMA query_only = ON');

  expect(await service.clearPlaces()).toBe(false);

  expect(getPlaces()).toHaveLength(1);
  expect(stores.toast.getState().toast.tone).toBe('error');
});

it('merges only places whose id is not stored', async () => {
  const { database, getPlaces, service } = await launchApp();
  await service.setPreset('home', HOUSE);
  const backupPlaces = ['home', 'work'].map((id) => ({ ...GYM, id, label: id }));
  let insertedCount;

  await database.runTransaction(async (connection) => {
    insertedCount = await mergeSavedPlaces(connection, backupPlaces);
  });
  await service.loadPlaces();

  expect(insertedCount).toBe(1);
  expect(getPlaces().map(({ name }) => name)).toEqual([HOUSE.name, GYM.name]);
});

it('saves and removes a place on two concurrent toggles', async () => {
  const { getPlaces, service } = await launchApp();

  await Promise.all([service.togglePlace(GYM), service.togglePlace(GYM)]);

  expect(getPlaces()).toEqual([]);
});
