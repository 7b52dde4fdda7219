import { expect, it } from 'vitest';

import { startLastCenterSync } from './lastCenterSync';
import { buildCoordinate, buildFix, ORIGIN } from '../../test/builders/fixes';
import { createTestCore } from '../../test/fakes/createTestCore';

it.each([
  [900, ORIGIN],
  [1100, buildCoordinate(1100)],
])('moves lastCenter only beyond 1 km (fix at %d m)', async (northM, expectedCenter) => {
  const core = await createTestCore();
  startLastCenterSync(core);

  core.stores.location.setState({ lastFix: buildFix(buildCoordinate(northM)) });

  expect(core.stores.settings.getState().lastCenter).toEqual(expectedCenter);
});
