import { expect, it, vi } from 'vitest';

import {
  createConnectedApp,
  enterQuery,
  flushPromises,
  pressControl,
  selectStation,
  STADIUM,
  STATION,
} from './carHarness';
import type { TestApp } from '../fakes/createTestApp';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

async function openHomeEditor() {
  const app = await createConnectedApp();
  await app.savedPlacesService.setPreset('home', STATION);
  await pressControl(app, 'Search');
  await pressControl(app, 'Home');
  await pressControl(app, 'Edit Home');
  return app;
}

async function submitLabel(app: TestApp, text: string) {
  app.carSurface.dispatchAction({ type: 'renamePlace', text });
  await flushPromises();
}

it('lists a starred place under its new label', async () => {
  const app = await createConnectedApp();
  await selectStation(app);
  await pressControl(app, 'Save place');
  await pressControl(app, `Edit ${STATION.name}`);

  await submitLabel(app, 'Commute');

  expect(app.carSurface.getTemplate('search').rows).toMatchObject([{ title: 'Commute' }]);
});

it('clears the plan that has the old label', async () => {
  const app = await openHomeEditor();

  await submitLabel(app, 'Flat');

  expect(app.stores.destination.getState().plan).toBeNull();
});

it('removes Home', async () => {
  const app = await openHomeEditor();

  await pressControl(app, 'Remove');

  expect(app.carSurface.getTemplate('search').shortcuts[0].label).toBe('Set Home');
});

it('changes the address of Home', async () => {
  const app = await openHomeEditor();

  await pressControl(app, 'Change address');
  await enterQuery(app, 'stadium');
  await pressControl(app, STADIUM.name);

  expect(app.stores.savedPlaces.getState().places).toMatchObject([{ id: 'home', ...STADIUM }]);
});

it('returns to the destination list on Back', async () => {
  const app = await openHomeEditor();

  app.carSurface.dispatchAction({ type: 'goBack' });

  expect(app.carSurface.getTemplate('destinations').rows).toMatchObject([{ title: 'Home' }]);
});

it('shows an error when the label cannot be stored', async () => {
  const app = await openHomeEditor();
  vi.spyOn(app.sqlConnection, 'runStatement').mockRejectedValue(new Error('disk full'));

  await submitLabel(app, 'Flat');

  expect(app.carSurface.getTemplate('placeEditor').errorMessage).toBe(
    'Your saved places couldn’t be changed',
  );
});
