import { expect, it, vi } from 'vitest';

import {
  createConnectedApp,
  createNavigatingApp,
  driveDistance,
  pressControl,
  selectStation,
  setCarConnected,
} from './carHarness';
import { toLonLat } from '../../src/domain/geo';
import { buildCoordinate, buildFix } from '../builders/fixes';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

it('sets updateMode to background on connection and to off on disconnection', async () => {
  const app = await createConnectedApp();
  expect(app.locationProvider.updateMode).toBe('background');

  await setCarConnected(app, false);

  expect(app.locationProvider.updateMode).toBe('off');
});

it('shows the current maneuver when the car connects mid-trip', async () => {
  const app = await createNavigatingApp();
  await setCarConnected(app, false);
  await driveDistance(app, 400);

  await setCarConnected(app, true);

  expect(app.carSurface.getTemplate('map').trip?.guidance).toMatchObject({
    maneuver: { instruction: 'Turn right onto Station Road' },
    distance: { amount: 600, unit: 'meters' },
  });
});

it('continues recording and guidance on the phone when the car disconnects mid-trip', async () => {
  const app = await createNavigatingApp();
  await pressControl(app, 'Record');

  await setCarConnected(app, false);
  await driveDistance(app, 400);

  expect(app.stores.recording.getState().status).toBe('recording');
  expect(app.stores.navigation.getState().trip?.navState.progressM).toBeCloseTo(400, 0);
});

it('sends no template while disconnected', async () => {
  const app = await createNavigatingApp();
  const expectedCount = app.carSurface.sentTemplates.length;

  await setCarConnected(app, false);
  await driveDistance(app, 100);

  expect(app.carSurface.sentTemplates).toHaveLength(expectedCount);
});

it('shows the map template after a reconnection from Search', async () => {
  const app = await createConnectedApp();
  await pressControl(app, 'Search');

  await setCarConnected(app, false);
  await setCarConnected(app, true);

  expect(app.carSurface.template?.kind).toBe('map');
});

it('cancels a pending search when the car disconnects', async () => {
  const app = await createConnectedApp();
  await pressControl(app, 'Search');
  app.carSurface.dispatchAction({ type: 'changeQuery', query: 'central' });

  await setCarConnected(app, false);
  await vi.advanceTimersByTimeAsync(1000);

  expect(app.network.backendRequests.map(({ path }) => path)).toEqual(['/localities']);
});

it('does not send an unchanged template again', async () => {
  const app = await createNavigatingApp();
  const expectedCount = app.carSurface.sentTemplates.length;

  await vi.advanceTimersByTimeAsync(1000);
  await app.locationProvider.deliverFixes([buildFix({ ts: Date.now(), ...buildCoordinate(0.5) })]);

  expect(app.carSurface.sentTemplates).toHaveLength(expectedCount);
});

it('sends no route geometry in a template', async () => {
  const app = await createConnectedApp();
  const geometry = Array.from({ length: 10_001 }, (_, index) =>
    toLonLat(buildCoordinate(index * 10)),
  );
  app.network.calculateRoute = () => ({ distanceM: 100_000, timeS: 3600, geometry, steps: [] });

  await selectStation(app);
  await pressControl(app, 'Go');

  const templateSizes = app.carSurface.sentTemplates.map(
    (template) => JSON.stringify(template).length,
  );
  expect(Math.max(...templateSizes)).toBeLessThan(2000);
});

it('continues guidance when the surface throws', async () => {
  const app = await createNavigatingApp();
  app.carSurface.showTemplate = () => {
    throw new Error('Template quota exceeded');
  };

  await driveDistance(app, 600);

  expect(app.speechSynthesizer.spokenTexts.at(-1)).toMatch(/500 metres/);
  expect(app.logger.errors[0].message).toBe('Failed to show car template of kind "map"');
});
