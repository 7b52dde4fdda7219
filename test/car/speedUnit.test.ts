import { expect, it, vi } from 'vitest';

import { createConnectedApp, driveDistance, pressControl } from './carHarness';
import { formatStats } from './formatStats';
import { buildFix } from '../builders/fixes';
import { installFakeTimers } from '../fakes/installFakeTimers';

installFakeTimers();

it('shows mph and miles first in the recording panel with the mph setting', async () => {
  const app = await createConnectedApp();
  await app.settingsService.updateSetting('speedUnit', 'mph');
  await pressControl(app, 'Record');
  await vi.advanceTimersByTimeAsync(1000);
  await app.locationProvider.deliverFixes([buildFix({ ts: Date.now() })]);

  await driveDistance(app, 1000);

  expect(formatStats(app.carSurface.getTemplate('map').recordingPanel.stats)).toEqual({
    Speed: '45 mph',
    Distance: '0.62 mi / 1.00 km',
  });
});
