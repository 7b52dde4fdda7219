import { describe, expect, it, vi } from 'vitest';

import { buildDriveFixes, buildFixAt, repeatSpeed } from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import {
  countTrackPoints,
  createTestRecorder,
  failStatements,
  replayFixes,
  replaySpeeds,
  startTestDrive,
  stopTestDrive,
  type TestRecorder,
} from '../../../test/recording/createTestRecorder';
import type { DriveStats } from '../../types/drive';
import type { LocationPermission } from '../../types/location';

installFakeTimers();

function getLiveDrive({ stores }: TestRecorder) {
  return stores.recording.getState().liveDrive!;
}

describe('track points', () => {
  it('are stored before the delivery of their batch resolves', async () => {
    const recorder = await startTestDrive();
    recorder.interceptSql.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 100)));
    const onDelivered = vi.fn();
    void recorder.locationProvider.deliverFixes([buildFixAt(0, 0)]).then(onDelivered);

    await vi.advanceTimersByTimeAsync(99);
    expect(onDelivered).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onDelivered).toHaveBeenCalled();
  });

  it('exclude a fix older than the drive', async () => {
    const recorder = await startTestDrive();

    await recorder.locationProvider.deliverFixes([buildFixAt(-60, 0)]);

    expect(await countTrackPoints(recorder)).toBe(0);
  });

  it('are written with the next batch after a failed write', async () => {
    const recorder = await startTestDrive();
    failStatements(recorder, 'INTO trackPoints');
    await replaySpeeds(recorder, repeatSpeed(36, 250));
    recorder.interceptSql.mockReset();

    await replaySpeeds(recorder, [36]);

    expect(await countTrackPoints(recorder)).toBe(251);
  });
});

describe('the saved totals', () => {
  const expectedTotals = { distanceM: expect.closeTo(200), movingS: 20, stoppedS: 0 };

  it('include fixes that could not be written', async () => {
    const recorder = await startTestDrive();
    failStatements(recorder, 'INTO trackPoints');

    await replaySpeeds(recorder, repeatSpeed(36, 20));

    expect(await stopTestDrive(recorder)).toMatchObject(expectedTotals);
  });

  it('include a batch that is delivered late', async () => {
    const recorder = await startTestDrive();
    vi.advanceTimersByTime(20_000);

    await recorder.locationProvider.deliverFixes(buildDriveFixes(repeatSpeed(36, 21)));

    expect(await stopTestDrive(recorder)).toMatchObject(expectedTotals);
  });

  it('include the interval in which the permission was revoked', async () => {
    const recorder = await startTestDrive(repeatSpeed(36, 5));
    const fixes = buildDriveFixes(repeatSpeed(36, 21));
    const setPermission = (permission: LocationPermission) => {
      recorder.locationProvider.access = { ...recorder.locationProvider.access, permission };
      return recorder.locationService.refreshAccess();
    };

    await setPermission('denied');
    await replayFixes(recorder, fixes.slice(6, 15));
    await setPermission('whileUsing');
    await replayFixes(recorder, fixes.slice(15));

    expect(await stopTestDrive(recorder)).toMatchObject(expectedTotals);
  });
});

describe('the live drive', () => {
  /** Every published value while fixes arrive with jitter, between two ticks of the timer. */
  async function collectLiveStats(speedsKmh: number[]) {
    const recorder = await createTestRecorder();
    await recorder.locationService.setConsumerActive('map', true);
    await replayFixes(recorder, [buildFixAt(0, -5, { speedKmh: speedsKmh[0] })]);
    await recorder.recordingService.startRecording();
    const liveStats: DriveStats[] = [];
    recorder.stores.recording.subscribe(() => liveStats.push(getLiveDrive(recorder).stats));
    for (const [index, fix] of buildDriveFixes(speedsKmh).entries()) {
      const ts = fix.ts + 400 + ((index * 70) % 200);
      vi.advanceTimersByTime(ts + 700 - Date.now());
      await recorder.locationProvider.deliverFixes([{ ...fix, ts }]);
    }
    return liveStats;
  }

  it('advances every second without a fix', async () => {
    const recorder = await startTestDrive();

    vi.advanceTimersByTime(3000);

    expect(getLiveDrive(recorder).stats).toMatchObject({ durationS: 3, stoppedS: 3 });
  });

  it('shows no stopped time while the car keeps moving', async () => {
    const liveStats = await collectLiveStats(repeatSpeed(50, 60));

    expect(new Set(liveStats.map((stats) => stats.stoppedS))).toEqual(new Set([0]));
  });

  it.each(['durationS', 'movingS', 'stoppedS'] as const)(
    'never decreases %s in stop-and-go traffic',
    async (field) => {
      const speedsKmh = Array.from({ length: 200 }, (_, index) => (index % 7 < 3 ? 0 : 20));

      const values = (await collectLiveStats(speedsKmh)).map((stats) => stats[field]);

      expect(values).toEqual([...values].sort((first, second) => first - second));
    },
  );

  it('moves the time in a tunnel to movingS at its exit', async () => {
    const recorder = await startTestDrive([36]);

    await replayFixes(recorder, [
      buildFixAt(60, 600, { speedKmh: 36 }),
      buildFixAt(61, 610, { speedKmh: 36 }),
    ]);

    expect(getLiveDrive(recorder).stats).toMatchObject({ movingS: 61, stoppedS: 0 });
  });

  it('is published once for a batch', async () => {
    const { locationProvider, stores } = await startTestDrive();
    vi.advanceTimersByTime(2000);
    const onChange = vi.fn();
    stores.recording.subscribe(onChange);

    await locationProvider.deliverFixes(buildDriveFixes([10, 20, 30]));

    expect(onChange).toHaveBeenCalledOnce();
  });

  it.each([
    [[0, 0], 'ready'],
    [[0, 0, 25], 'timing'],
    [[0, 0, 25, 50, 75, 100], 'unarmed'],
    [[40, 40], 'unarmed'],
  ])('after speeds %j has the 0–100 phase %s', async (speedsKmh, expectedPhase) => {
    expect(getLiveDrive(await startTestDrive(speedsKmh)).zeroToHundredPhase).toBe(expectedPhase);
  });

  it('is ready at the second fix when fixes are just under 1 s apart', async () => {
    const recorder = await startTestDrive();

    await replayFixes(recorder, [buildFixAt(0.5, 0), buildFixAt(1.49, 0)]);

    expect(getLiveDrive(recorder).zeroToHundredPhase).toBe('ready');
  });

  it('stops timing when the signal is lost', async () => {
    const recorder = await startTestDrive([0, 0, 25]);

    vi.advanceTimersByTime(6000);

    expect(getLiveDrive(recorder).zeroToHundredPhase).toBe('unarmed');
  });
});
