import { expect, it } from 'vitest';

import { LocalityService } from './localityService';
import { buildCoordinate, buildFix } from '../../../test/builders/fixes';
import { createFakeDevice, createTestCore } from '../../../test/fakes/createTestCore';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { ApiClient } from '../api/apiClient';

const NORTH = { name: 'North', ...buildCoordinate(1000, 0) };
const EAST = { name: 'East', ...buildCoordinate(0, 900) };

async function launchApp(device) {
  const core = await createTestCore(device);
  core.stores.location.setState({ lastFix: buildFix() });
  const service = new LocalityService({ ...core, apiClient: new ApiClient(core) });
  return { ...core, device, service };
}

async function launchWithLocalities(localities = [NORTH, EAST]) {
  const app = await launchApp(await createFakeDevice());
  app.network.localities = localities;
  await app.service.refreshLocalities();
  return app;
}

installFakeTimers();

it('finds the nearest locality in meters, not in degrees', async () => {
  const { service } = await launchWithLocalities();

  expect(await service.findNearestName()).toBe('East');
});

it('finds a locality across the antimeridian', async () => {
  const { service, stores } = await launchWithLocalities([{ name: 'A', lat: -17, lon: 179.99 }]);
  stores.location.setState({ lastFix: buildFix({ lat: -17, lon: -179.99 }) });

  expect(await service.findNearestName()).toBe('A');
});

it('finds no locality beyond 50 km', async () => {
  const { service } = await launchWithLocalities([{ name: 'A', ...buildCoordinate(0, 51_000) }]);

  expect(await service.findNearestName()).toBeNull();
});

it('stores a list of several batches', async () => {
  const distantLocalities = Array.from({ length: 2500 }, (_, index) => ({
    name: `Village ${index}`,
    ...buildCoordinate(2000 + index, 0),
  }));

  const { service } = await launchWithLocalities([...distantLocalities, EAST]);

  expect(await service.findNearestName()).toBe('East');
});

it('requests the list once per launch', async () => {
  const { network, service } = await launchWithLocalities();

  await service.refreshLocalities();

  expect(network.backendRequests).toHaveLength(1);
});

it('sends If-None-Match after a relaunch', async () => {
  const { network, service } = await launchApp((await launchWithLocalities()).device);

  await service.refreshLocalities();

  expect(network.backendRequests[1].headers).toHaveProperty('If-None-Match');
});

it('keeps the cached list without an error on status 304', async () => {
  const { logger, service } = await launchApp((await launchWithLocalities()).device);

  await service.refreshLocalities();

  expect(await service.findNearestName()).toBe('East');
  expect(logger.errors).toEqual([]);
});

it('replaces the list when the ETag changes', async () => {
  const { network, service } = await launchApp((await launchWithLocalities()).device);
  network.localities = [NORTH];

  await service.refreshLocalities();

  expect(await service.findNearestName()).toBe('North');
});

it.each([
  ['offline', { isOnline: false }],
  ['missing', { forcedResponse: { status: 404, data: {} } }],
  ['invalid', { localities: [{ name: 'A', lat: 95, lon: 0 }] }],
])('keeps the cached list when the new one is %s', async (_condition, networkSettings) => {
  const { network, service } = await launchApp((await launchWithLocalities()).device);
  Object.assign(network, networkSettings);

  await service.refreshLocalities();

  expect(await service.findNearestName()).toBe('East');
});

it('retries a failed download on the next call', async () => {
  const { network, service } = await launchApp(await createFakeDevice());
  Object.assign(network, { localities: [EAST], isOnline: false });
  await service.refreshLocalities();
  network.isOnline = true;

  await service.refreshLocalities();

  expect(await service.findNearestName()).toBe('East');
});

it('neither requests nor finds a locality while searchNearby is off', async () => {
  const { network, service, stores } = await launchApp((await launchWithLocalities()).device);
  stores.settings.setState({ searchNearby: false });

  await service.refreshLocalities();

  expect(await service.findNearestName()).toBeNull();
  expect(network.backendRequests).toHaveLength(1);
});
