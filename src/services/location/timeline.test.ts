import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import {
  buildDriveFixes,
  buildFixAt,
  repeatSpeed,
  START_TIME_MS,
} from '../../../test/builders/fixes';
import { installFakeTimers } from '../../../test/fakes/installFakeTimers';
import {
  startTestDrive,
  stopTestDrive,
  type TestRecorder,
} from '../../../test/recording/createTestRecorder';
import type { LocationFix } from '../../types/location';

installFakeTimers();

const HOUR_MS = 3_600_000;
/** 240 s at 60 km/h, with the first fix 1 s after Record. */
const FIXES = buildDriveFixes(repeatSpeed(60, 241)).slice(1);
const EXPECTED_TOTALS = { distanceM: expect.closeTo(4000), durationS: 240, movingS: 240 };

/** Delivers `fixes` in real time, in batches, with `offsetMs` added to each timestamp. */
async function deliverFixes(
  recorder: TestRecorder,
  fixes: LocationFix[],
  offsetMs = 0,
  batchSize = 1,
) {
  for (let index = 0; index < fixes.length; index += batchSize) {
    const batch = fixes.slice(index, index + batchSize);
    vi.advanceTimersByTime(batch.length * 1000);
    await recorder.locationProvider.deliverFixes(
      batch.map((fix) => ({ ...fix, ts: fix.ts + offsetMs })),
    );
  }
}

/** Moves the phone's clock but not the monotonic clock, as both a step and sleep do. */
function stepClock(stepMs: number) {
  vi.setSystemTime(Date.now() + stepMs);
}

describe('a constant offset of the fix timestamps', () => {
  it.each([-6000, -120_000, -HOUR_MS, HOUR_MS])(
    'of %i ms gives 5,000 m in 300 s',
    async (offsetMs) => {
      const recorder = await startTestDrive();

      await deliverFixes(recorder, buildDriveFixes(repeatSpeed(60, 301)).slice(1), offsetMs);

      expect(await stopTestDrive(recorder)).toMatchObject({
        distanceM: expect.closeTo(5000),
        movingS: 300,
      });
    },
  );

  it.each([-6000, -120_000, -HOUR_MS])('of %i ms gives a live speed', async (offsetMs) => {
    const recorder = await startTestDrive();

    await deliverFixes(recorder, FIXES.slice(0, 2), offsetMs);

    expect(recorder.stores.location.getState()).toMatchObject({ hasSignal: true, speedKmh: 60 });
  });

  it('changes no statistic', async () => {
    async function recordDrive(speedsKmh: number[], offsetMs: number, batchSize: number) {
      vi.setSystemTime(START_TIME_MS);
      const recorder = await startTestDrive();
      await deliverFixes(recorder, buildDriveFixes(speedsKmh).slice(1), offsetMs, batchSize);
      return { ...(await stopTestDrive(recorder)), id: '' };
    }
    const property = fc.asyncProperty(
      fc.array(fc.nat(130), { minLength: 20, maxLength: 40 }),
      fc.oneof(fc.integer({ min: -8000, max: 8000 }), fc.integer()),
      fc.constantFrom(1, 5),
      async (speedsKmh, offsetMs, batchSize) => {
        const expectedDrive = await recordDrive(speedsKmh, 0, batchSize);

        expect(await recordDrive(speedsKmh, offsetMs, batchSize)).toEqual(expectedDrive);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe.each([
  ['foreground', true],
  ['background', false],
])('a step during a drive in the %s', (_state, isInForeground) => {
  it.each(
    [3000, 60_000, HOUR_MS, -2000, -30_000, -HOUR_MS].flatMap((stepMs) => [
      { clockStepMs: stepMs, fixStepMs: 0 },
      { clockStepMs: 0, fixStepMs: stepMs },
      { clockStepMs: stepMs, fixStepMs: stepMs },
    ]),
  )(
    'of the clock by $clockStepMs ms and the fixes by $fixStepMs ms changes no total',
    async (steps) => {
      const recorder = await startTestDrive();
      recorder.appLifecycle.setInForeground(isInForeground);
      await deliverFixes(recorder, FIXES.slice(0, 10));

      stepClock(steps.clockStepMs);
      await deliverFixes(recorder, FIXES.slice(10, 24), steps.fixStepMs);

      expect(await stopTestDrive(recorder)).toMatchObject({
        distanceM: expect.closeTo(400),
        durationS: 24,
        movingS: 24,
      });
    },
  );
});

it.each([HOUR_MS, -HOUR_MS, -4000])(
  'a step of both clocks by %i ms in a tunnel changes no total',
  async (stepMs) => {
    const recorder = await startTestDrive();
    await deliverFixes(recorder, FIXES.slice(0, 100));

    vi.advanceTimersByTime(30_000);
    stepClock(stepMs);
    vi.advanceTimersByTime(30_000);
    await deliverFixes(recorder, FIXES.slice(160), stepMs);

    expect(await stopTestDrive(recorder)).toMatchObject(EXPECTED_TOTALS);
  },
);

it('a backward step of the fixes that is shorter than a tunnel changes no total', async () => {
  const recorder = await startTestDrive();
  await deliverFixes(recorder, FIXES.slice(0, 100));

  vi.advanceTimersByTime(60_000);
  await deliverFixes(recorder, FIXES.slice(160), -30_000);

  expect(await stopTestDrive(recorder)).toMatchObject(EXPECTED_TOTALS);
});

it('one timestamp from the future changes no total', async () => {
  const recorder = await startTestDrive();
  const fixes = FIXES.map((fix, index) => (index === 50 ? { ...fix, ts: fix.ts + HOUR_MS } : fix));

  await deliverFixes(recorder, fixes);

  expect(await stopTestDrive(recorder)).toMatchObject(EXPECTED_TOTALS);
});

it('a backlog that is delivered one fix at a time changes no total', async () => {
  const recorder = await startTestDrive();
  await deliverFixes(recorder, FIXES.slice(0, 100));

  vi.advanceTimersByTime(60_000);
  for (const fix of FIXES.slice(100, 160)) await recorder.locationProvider.deliverFixes([fix]);
  await deliverFixes(recorder, FIXES.slice(160));

  expect(await stopTestDrive(recorder)).toMatchObject(EXPECTED_TOTALS);
});

it('a late backlog counts when no batch follows it', async () => {
  const recorder = await startTestDrive();
  await deliverFixes(recorder, FIXES.slice(0, 10));

  vi.advanceTimersByTime(30_000);
  await recorder.locationProvider.deliverFixes(FIXES.slice(10, 24));

  expect(await stopTestDrive(recorder)).toMatchObject({ distanceM: expect.closeTo(400) });
});

it.each([
  [4, -60],
  [600, -900],
])('a first fix that was cached %i s ago adds no distance', async (ageS, northM) => {
  const recorder = await startTestDrive();

  await recorder.locationProvider.deliverFixes([buildFixAt(-ageS, northM)]);
  await deliverFixes(recorder, FIXES);

  expect(await stopTestDrive(recorder)).toMatchObject(EXPECTED_TOTALS);
});

describe('sleep, which pauses the monotonic clock,', () => {
  it('is moving time in a tunnel', async () => {
    const recorder = await startTestDrive();
    recorder.appLifecycle.setInForeground(false);
    await deliverFixes(recorder, FIXES.slice(0, 100));

    stepClock(60_000);
    await deliverFixes(recorder, FIXES.slice(160));

    expect(await stopTestDrive(recorder)).toMatchObject(EXPECTED_TOTALS);
  });

  it('is moving time when its fixes arrive afterwards in one batch', async () => {
    const recorder = await startTestDrive();
    recorder.appLifecycle.setInForeground(false);
    await deliverFixes(recorder, FIXES.slice(0, 100));

    stepClock(140_000);
    await recorder.locationProvider.deliverFixes(FIXES.slice(100));

    expect(await stopTestDrive(recorder)).toMatchObject(EXPECTED_TOTALS);
  });

  it('is moving time when it lasts for most of each interval', async () => {
    const recorder = await startTestDrive();
    recorder.appLifecycle.setInForeground(false);

    for (const fix of FIXES.slice(0, 24)) {
      vi.advanceTimersByTime(300);
      stepClock(700);
      await recorder.locationProvider.deliverFixes([fix]);
    }

    expect(await stopTestDrive(recorder)).toMatchObject({ durationS: 24, movingS: 24 });
  });

  it('is stopped time in a garage', async () => {
    const recorder = await startTestDrive();
    recorder.appLifecycle.setInForeground(false);
    await deliverFixes(recorder, FIXES);

    stepClock(590_000);
    vi.advanceTimersByTime(10_000);
    recorder.appLifecycle.setInForeground(true);

    expect(await stopTestDrive(recorder)).toMatchObject({ movingS: 240, stoppedS: 600 });
  });
});
