import { expect, it, vi } from 'vitest';

import { buildCoordinate, buildFix } from '../../test/builders/fixes';
import { createTestApp } from '../../test/fakes/createTestApp';
import { installFakeTimers } from '../../test/fakes/installFakeTimers';

installFakeTimers();

async function createRecordingApp() {
  const app = await createTestApp();
  await app.recordingService.startRecording();
  return app;
}

it('enables keep-awake while recording', async () => {
  const app = await createRecordingApp();

  expect(app.keepAwake.isEnabled).toBe(true);
});

it('disables keep-awake after Stop', async () => {
  const app = await createRecordingApp();

  await app.recordingService.stopRecording();

  expect(app.keepAwake.isEnabled).toBe(false);
});

it('leaves keep-awake enabled after Stop during a trip', async () => {
  const app = await createRecordingApp();
  await app.locationProvider.deliverFixes([buildFix()]);
  await app.destinationService.dropPin(buildCoordinate(1000, 500));
  await app.destinationService.startPlannedTrip();

  await app.recordingService.stopRecording();

  expect(app.keepAwake.isEnabled).toBe(true);
});

it('defers a change made in the background until the app is in the foreground', async () => {
  const app = await createRecordingApp();
  app.appLifecycle.setInForeground(false);
  await app.recordingService.stopRecording();
  expect(app.keepAwake.isEnabled).toBe(true);

  app.appLifecycle.setInForeground(true);

  expect(app.keepAwake.isEnabled).toBe(false);
});

it('acquires the lock again on returning to the foreground', async () => {
  const app = await createRecordingApp();
  app.appLifecycle.setInForeground(false);
  const setEnabled = vi.spyOn(app.keepAwake, 'setEnabled');

  app.appLifecycle.setInForeground(true);

  expect(setEnabled.mock.calls).toEqual([[false], [true]]);
});
