import { expect, it } from 'vitest';

import { buildCoordinate } from '../../../test/builders/fixes';
import { createTestApp } from '../../../test/fakes/createTestApp';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { startTestTrip } from '../../../test/navigation/serviceHarness';

installFakeTimers();

async function recordTripTo(endM: number) {
  const services = await startTestTrip();
  await services.recordingService.startRecording();
  await services.driveTo(endM);
  return services;
}

it('is "To Central Station" for a drive that ended at that destination, also after End', async () => {
  const { navigationService, recordingService } = await recordTripTo(1990);
  await navigationService.endTrip();

  expect((await recordingService.stopRecording()).drive.title).toBe('To Central Station');
});

it('is null for a drive that ended 1 km before the destination', async () => {
  const { recordingService } = await recordTripTo(1000);

  expect((await recordingService.stopRecording()).drive.title).toBeNull();
});

it('is null for a drive that continued past the destination', async () => {
  const { recordingService, sendFix } = await recordTripTo(1990);

  for (let eastM = 1010; eastM < 1500; eastM += 20) {
    await sendFix({ ...buildCoordinate(1000, eastM), speedKmh: 72 });
  }

  expect((await recordingService.stopRecording()).drive.title).toBeNull();
});

it('is kept by a recovered drive', async () => {
  const { device } = await recordTripTo(1990);

  const { database } = await createTestApp(device);

  expect(await database.selectRows('SELECT status, title FROM drives')).toEqual([
    { status: 'saved', title: 'To Central Station' },
  ]);
});
