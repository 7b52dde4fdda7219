import { expect, it } from 'vitest';

import {
  createNavigatingApp,
  driveDistance,
  enterQuery,
  pressControl,
  STADIUM,
} from './carHarness';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

it.each([
  ['Map theme', 'themes'],
  ['Search', 'search'],
] as const)('updates the next maneuver while %s is open', async (buttonName, kind) => {
  const app = await createNavigatingApp();
  await pressControl(app, buttonName);

  await driveDistance(app, 400);

  expect(app.carSurface.getTemplate(kind).guidance).toMatchObject({
    maneuver: { instruction: 'Turn right onto Station Road' },
    formattedDistance: { value: '600', unit: 'm' },
  });
});

it('shows the next maneuver beside the destination list', async () => {
  const app = await createNavigatingApp();
  await pressControl(app, 'Search');
  await enterQuery(app, 'central');

  await pressControl(app, STADIUM.name);

  expect(app.carSurface.getTemplate('destinations').guidance?.kind).toBe('maneuver');
});

it('returns to the map when a theme is chosen', async () => {
  const app = await createNavigatingApp();
  await pressControl(app, 'Map theme');

  await pressControl(app, 'Ember');

  expect(app.carSurface.template).toMatchObject({ kind: 'map', themeId: 'ember' });
});
