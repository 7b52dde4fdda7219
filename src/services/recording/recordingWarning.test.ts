import { describe, expect, it, vi } from 'vitest';

import { getRecordingWarning } from './recordingWarning';
import { repeatSpeed } from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import {
  createTestRecorder,
  failStatements,
  getToast,
  replaySpeeds,
  startTestDrive,
  type TestRecorder,
} from '../../../test/recording/createTestRecorder';

installFakeTimers();

function getWarning({ stores }: TestRecorder) {
  return getRecordingWarning(stores.recording.getState(), 'kmh');
}

describe('when writes fail from 0.26 km to 2.88 km', () => {
  async function driveWithFailingWrites() {
    const recorder = await startTestDrive(repeatSpeed(72, 13));
    failStatements(recorder, '');
    await replaySpeeds(recorder, repeatSpeed(72, 131));
    return recorder;
  }

  it('the warning states the stored distance', async () => {
    expect(getWarning(await driveWithFailingWrites())).toMatchObject({
      kind: 'notStored',
      body: expect.stringContaining('Only the first 0.26 km is stored'),
    });
  });

  it('the warning ends once writes succeed again', async () => {
    const recorder = await driveWithFailingWrites();
    recorder.interceptSql.mockReset();

    await replaySpeeds(recorder, [72, 72]);

    expect(getWarning(recorder)).toBeNull();
  });

  it('a failed Stop states the stored distance', async () => {
    const recorder = await driveWithFailingWrites();

    await recorder.recordingService.stopRecording();

    expect(getWarning(recorder)).toMatchObject({
      kind: 'saveFailed',
      body: expect.stringContaining('Only the first 0.26 km is stored'),
    });
  });

  it('recovery after Stop and a kill states the recovered distance', async () => {
    const killedRecorder = await driveWithFailingWrites();
    await killedRecorder.recordingService.stopRecording();
    const recorder = await createTestRecorder(killedRecorder.exportDatabaseFile());

    await recorder.recordingService.recoverDrives();

    expect(getToast(recorder).message).toContain('The first 0.26 km is in your log');
  });
});

it('a failed Stop with every fix stored shows "Nothing is lost"', async () => {
  const recorder = await startTestDrive(repeatSpeed(72, 13));
  failStatements(recorder, 'COMMIT');

  await recorder.recordingService.stopRecording();

  expect(getWarning(recorder).body).toContain('Nothing is lost');
});

it('two minutes without a fix in a tunnel of the route give no warning', async () => {
  const recorder = await startTestDrive(repeatSpeed(72, 13));
  recorder.stores.navigation.setState({ trip: { isPositionEstimated: true } });

  await vi.advanceTimersByTimeAsync(180_000);

  expect(getWarning(recorder)).toBeNull();
});

it('Stop without any fix shows the noSignal toast', async () => {
  const recorder = await startTestDrive();
  vi.advanceTimersByTime(60_000);

  await recorder.recordingService.stopRecording();

  expect(getToast(recorder).message).toBe('Drive not saved: there was no GPS signal');
});
