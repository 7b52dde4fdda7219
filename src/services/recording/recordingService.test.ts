import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { buildFixAt, repeatSpeed, START_TIME_MS } from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import { computeStats } from '../../../test/recording/computeStats';
import {
  countTrackPoints,
  createTestRecorder,
  failStatements,
  getToast,
  replayFixes,
  replaySpeeds,
  selectDrives,
  startTestDrive,
  stopTestDrive,
} from '../../../test/recording/createTestRecorder';
import { fixSequenceArbitrary } from '../../../test/recording/fixArbitraries';
import { isDriveTooShort } from '../../domain/recording';
import { messages } from '../../i18n';

installFakeTimers();

const SPEEDS_KMH = repeatSpeed(36, 20);
const EXPECTED_DRIVE = { status: 'saved', durationS: 20, distanceM: expect.closeTo(200) };

describe('Record', () => {
  it('creates one drive for a double tap', async () => {
    const recorder = await createTestRecorder();
    const { recordingService } = recorder;

    await Promise.all([recordingService.startRecording(), recordingService.startRecording()]);

    expect(await selectDrives(recorder)).toMatchObject([{ status: 'recording' }]);
  });

  it.each([
    ['denied', { permission: 'denied' }],
    ['approximate', { isPrecise: false }],
    ['servicesOff', { isServiceEnabled: false }],
  ] as const)(
    'stores no drive and shows the message of the blocker %s',
    async (blocker, changes) => {
      const recorder = await createTestRecorder();
      Object.assign(recorder.locationProvider.access, changes);
      await recorder.locationService.refreshAccess();

      await recorder.recordingService.startRecording();

      expect(await selectDrives(recorder)).toEqual([]);
      expect(getToast(recorder)?.message).toBe(messages.map.locationBlockers[blocker].title);
    },
  );

  it('returns to idle with an error when the drive cannot be stored', async () => {
    const recorder = await createTestRecorder();
    failStatements(recorder, 'INSERT INTO drives');

    await recorder.recordingService.startRecording();

    expect(recorder.stores.recording.getState().status).toBe('idle');
    expect(getToast(recorder)?.message).toBe(messages.recording.startFailed);
  });

  it('starts a second drive from zero', async () => {
    const recorder = await startTestDrive(repeatSpeed(90, 30));
    await recorder.recordingService.stopRecording();

    await recorder.recordingService.startRecording();
    await replaySpeeds(recorder, SPEEDS_KMH);

    expect(await stopTestDrive(recorder)).toMatchObject({ ...EXPECTED_DRIVE, topSpeedKmh: 36 });
  });
});

describe('Stop', () => {
  it('stores the drive that it reports', async () => {
    const recorder = await startTestDrive(SPEEDS_KMH);
    const onStop = vi.fn();
    recorder.recordingService.addStopListener(onStop);

    const drive = await stopTestDrive(recorder);

    expect(drive).toMatchObject({ ...EXPECTED_DRIVE, endedAt: new Date().toISOString() });
    expect(recorder.stores.recording.getState()).toEqual({ status: 'idle', liveDrive: null });
    expect(onStop.mock.calls).toMatchObject([[{ outcome: 'saved', drive }]]);
  });

  it('leaves no coordinate in the database file', async () => {
    const recorder = await startTestDrive(SPEEDS_KMH);
    const latitudeBytes = Buffer.alloc(8);
    latitudeBytes.writeDoubleBE(recorder.stores.location.getState().lastFix!.lat);

    await recorder.recordingService.stopRecording();

    expect(Buffer.from(recorder.exportDatabaseFile()).includes(latitudeBytes)).toBe(false);
  });

  it('ignores the second tap of a double tap', async () => {
    const { recordingService } = await startTestDrive(SPEEDS_KMH);

    const results = await Promise.all([
      recordingService.stopRecording(),
      recordingService.stopRecording(),
    ]);

    expect(results).toMatchObject([{ outcome: 'saved' }, null]);
  });

  it.each([
    ['10 s', repeatSpeed(90, 9)],
    ['20 m', repeatSpeed(3.6, 19)],
  ])('discards a drive shorter than %s with a toast', async (_limit, speedsKmh) => {
    const recorder = await startTestDrive(speedsKmh);

    expect(await stopTestDrive(recorder)).toBeUndefined();
    expect(await countTrackPoints(recorder)).toBe(0);
    expect(getToast(recorder)?.message).toBe(messages.recording.discarded.tooShort);
  });

  it('includes the batches that are still queued', async () => {
    const recorder = await startTestDrive(repeatSpeed(36, 17));
    vi.advanceTimersByTime(3000);

    for (const elapsedS of [18, 19, 20]) {
      void recorder.locationProvider.deliverFixes([
        buildFixAt(elapsedS, elapsedS * 10, { speedKmh: 36 }),
      ]);
    }

    expect(await stopTestDrive(recorder)).toMatchObject(EXPECTED_DRIVE);
  });

  it('excludes a fix taken after the tap', async () => {
    const recorder = await startTestDrive(SPEEDS_KMH);

    const [drive] = await Promise.all([stopTestDrive(recorder), replaySpeeds(recorder, [36])]);

    expect(drive).toMatchObject(EXPECTED_DRIVE);
    expect(await countTrackPoints(recorder)).toBe(0);
  });

  it('returns the totals of computeDriveStats for any sequence of fixes', async () => {
    const property = fc.asyncProperty(fixSequenceArbitrary, async (fixes) => {
      const expectedStats = computeStats(fixes);
      fc.pre(!isDriveTooShort(expectedStats));
      vi.setSystemTime(START_TIME_MS);
      const recorder = await startTestDrive();

      await replayFixes(recorder, fixes);

      expect(await stopTestDrive(recorder)).toMatchObject(expectedStats);
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('a failed save', () => {
  async function failSave(sqlFragment = 'COMMIT') {
    const recorder = await startTestDrive(SPEEDS_KMH);
    failStatements(recorder, sqlFragment);
    await recorder.recordingService.stopRecording();
    recorder.interceptSql.mockReset();
    return recorder;
  }

  it.each(['UPDATE drives', 'DELETE FROM trackPoints', 'COMMIT'])(
    'at %s keeps the drive and its track points',
    async (sqlFragment) => {
      const recorder = await failSave(sqlFragment);

      expect(await selectDrives(recorder)).toMatchObject([{ status: 'recording' }]);
      expect(await countTrackPoints(recorder)).toBe(20);
    },
  );

  it('sets the status saveFailed', async () => {
    const { stores } = await failSave();

    expect(stores.recording.getState().status).toBe('saveFailed');
  });

  it('stops location updates', async () => {
    const { locationProvider } = await failSave();

    expect(locationProvider.updateMode).toBe('off');
  });

  it('is retried with the totals of the first Stop', async () => {
    const recorder = await failSave();
    await recorder.locationService.setConsumerActive('map', true);
    await replaySpeeds(recorder, repeatSpeed(90, 30));

    expect(await stopTestDrive(recorder)).toMatchObject(EXPECTED_DRIVE);
  });

  it('is not reported when only the checkpoint after the commit fails', async () => {
    const recorder = await startTestDrive(SPEEDS_KMH);
    failStatements(recorder, 'wal_checkpoint');

    const result = await recorder.recordingService.stopRecording();

    expect(result?.outcome).toBe('saved');
  });
});
