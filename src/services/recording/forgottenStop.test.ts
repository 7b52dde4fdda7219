import { expect, it, vi } from 'vitest';

import { buildDriveFixes, repeatSpeed } from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import {
  createTestRecorder,
  failStatements,
  selectDrives,
  startTestDrive,
  stopTestDrive,
  type TestRecorder,
} from '../../../test/recording/createTestRecorder';
import { DriveLogService } from '../driveLog/driveLogService';

installFakeTimers();

/** 2 km, then 50 m into a parking space. */
const COMMUTE_KMH = [60, ...repeatSpeed(60, 120), ...repeatSpeed(9, 20)];
const EXPECTED_COMMUTE = { durationS: 140, distanceM: expect.closeTo(2050) };
const WALK_KMH = [...repeatSpeed(0, 30), ...repeatSpeed(5, 400), ...repeatSpeed(0, 500)];

async function recordDrive(speedsKmh: number[]) {
  const recorder = await startTestDrive();
  vi.advanceTimersByTime((speedsKmh.length - 1) * 1000);
  await recorder.locationProvider.deliverFixes(buildDriveFixes(speedsKmh));
  return recorder;
}

async function loadEarlierEnd(recorder: TestRecorder) {
  const [drive] = await selectDrives(recorder);
  return (await new DriveLogService(recorder).loadDriveSummary(drive.id)).earlierEnd;
}

async function stopAfter(speedsKmh: number[]) {
  const recorder = await recordDrive(speedsKmh);
  const drive = await stopTestDrive(recorder);
  return { recorder, drive, earlierEnd: await loadEarlierEnd(recorder) };
}

it('sets earlierEnd to the parking position, excluding the walk', async () => {
  expect((await stopAfter([...COMMUTE_KMH, ...WALK_KMH])).earlierEnd).toMatchObject(
    EXPECTED_COMMUTE,
  );
});

it('stores the whole drive until an end is chosen', async () => {
  expect((await stopAfter([...COMMUTE_KMH, ...WALK_KMH])).drive.durationS).toBe(1070);
});

it.each([
  [899, false],
  [900, true],
])('after %i s parked offers an earlier end: %s', async (parkedS, isExpected) => {
  const { earlierEnd } = await stopAfter([...COMMUTE_KMH, ...repeatSpeed(0, parkedS)]);

  expect(earlierEnd !== null).toBe(isExpected);
});

it('offers no earlier end when the car is driven again', async () => {
  expect((await stopAfter([...COMMUTE_KMH, ...WALK_KMH, ...COMMUTE_KMH])).earlierEnd).toBeNull();
});

it('offers the last fix as the end when no later fix arrives', async () => {
  const recorder = await recordDrive(COMMUTE_KMH);
  vi.advanceTimersByTime(900_000);

  await recorder.recordingService.stopRecording();

  expect(await loadEarlierEnd(recorder)).toMatchObject(EXPECTED_COMMUTE);
});

it('keeps earlierEnd across a relaunch', async () => {
  const { recorder } = await stopAfter([...COMMUTE_KMH, ...WALK_KMH]);

  const relaunchedRecorder = await createTestRecorder(recorder.exportDatabaseFile());

  expect(await loadEarlierEnd(relaunchedRecorder)).toMatchObject(EXPECTED_COMMUTE);
});

it('offers an earlier end for a recovered drive', async () => {
  const killedRecorder = await recordDrive([...COMMUTE_KMH, ...WALK_KMH]);
  const recorder = await createTestRecorder(killedRecorder.exportDatabaseFile());

  await recorder.recordingService.recoverDrives();

  expect(await loadEarlierEnd(recorder)).toMatchObject(EXPECTED_COMMUTE);
});

it('keeps the offer after Delete and Undo', async () => {
  const { recorder, drive } = await stopAfter([...COMMUTE_KMH, ...WALK_KMH]);
  await new DriveLogService(recorder).deleteDrive(drive);

  recorder.stores.toast.getState().toast.action.onPress();
  await vi.advanceTimersByTimeAsync(0);

  expect(await loadEarlierEnd(recorder)).toMatchObject(EXPECTED_COMMUTE);
});

it('stores the earlier end when it is chosen', async () => {
  const { recorder, drive, earlierEnd } = await stopAfter([...COMMUTE_KMH, ...WALK_KMH]);

  await new DriveLogService(recorder).chooseDriveEnd(drive, earlierEnd);

  expect(await selectDrives(recorder)).toEqual([
    { ...drive, ...earlierEnd, endedAt: '2027-01-10T09:10:20.000Z' },
  ]);
});

it('clears earlierEnd once the whole drive is chosen', async () => {
  const { recorder, drive } = await stopAfter([...COMMUTE_KMH, ...WALK_KMH]);

  await new DriveLogService(recorder).chooseDriveEnd(drive, drive);

  expect(await loadEarlierEnd(recorder)).toBeNull();
});

it('keeps the whole drive when the choice cannot be stored', async () => {
  const { recorder, drive, earlierEnd } = await stopAfter([...COMMUTE_KMH, ...WALK_KMH]);
  failStatements(recorder, 'COMMIT');

  await new DriveLogService(recorder).chooseDriveEnd(drive, earlierEnd);

  expect(await selectDrives(recorder)).toEqual([drive]);
});
