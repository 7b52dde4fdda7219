import { type Interval, measureInterval } from './interval';
import { createTimer, disarmTimer, type LaunchTimer, updateTimer } from './launchTimer';
import { advanceOdometer, INITIAL_ODOMETER, type Odometer } from './odometer';
import { EMPTY_SPEED_PROFILE, extendSpeedProfile, type SpeedProfile } from './speedProfile';
import type { TrackFix } from '../../types/location';
import { clamp } from '../../utils/math';
import {
  getDisplacementSpeedKmh,
  getTravelDistanceM,
  isReachable,
  MIN_MOVING_SPEED_KMH,
} from '../location';

/** Speeds derived from less accurate positions are too noisy to time a launch. */
const MAX_TIMING_ACCURACY_M = 5;
/** Above any walking speed. */
const MIN_DRIVING_SPEED_KMH = 20;
/** A receiver can report a wrong position for this long after it regains the signal. */
const MAX_REACQUISITION_MS = 30_000;

/** Running totals of one drive. Its size does not depend on the length of the drive. */
export interface DriveAccumulator {
  startedAtMs: number;
  /** End of the time that has been classified as moving or stopped. */
  countedUntilMs: number;
  /** The last two fixes, newest first. */
  latestFixes: TrackFix[];
  odometer: Odometer;
  /** Distance covered before the first fix, which the odometer has no start position for. */
  leadInDistanceM: number;
  movingMs: number;
  noSignalMs: number;
  /** Classification of the latest interval. */
  isMoving: boolean;
  topSpeedKmh: number;
  timer: LaunchTimer;
  speedProfile: SpeedProfile;
  /** The latest interval, which joins `speedProfile` once the next fix has smoothed its speed. */
  unsmoothedMs: number;
  /** The totals at the first stop since the last driving speed. Null until that stop. */
  parkedTotals: DriveAccumulator | null;
  /** The latest gap, while a jump can still show that the position at its end was wrong. */
  recentGap: { totalsBefore: DriveAccumulator; endedAtMs: number } | null;
}

/** `isMoving` classifies the displayed time until the first fix arrives. */
export function createDriveAccumulator(startedAtMs: number, isMoving = false): DriveAccumulator {
  return {
    startedAtMs,
    countedUntilMs: startedAtMs,
    latestFixes: [],
    odometer: INITIAL_ODOMETER,
    leadInDistanceM: 0,
    movingMs: 0,
    noSignalMs: 0,
    isMoving,
    topSpeedKmh: 0,
    timer: createTimer(startedAtMs),
    speedProfile: EMPTY_SPEED_PROFILE,
    unsmoothedMs: 0,
    parkedTotals: null,
    recentGap: null,
  };
}

/**
 * The update function of live recording, Stop and recovery. `fix` must be later than the one
 * before, and not earlier than `startedAtMs`.
 */
export function addFix(accumulator: DriveAccumulator, fix: TrackFix): DriveAccumulator {
  const totalsBeforeGap = accumulator.recentGap?.totalsBefore;
  const gapStartFix = totalsBeforeGap?.latestFixes.at(0);
  // A jump soon after a gap corrects the fixes since the gap, so the gap is measured again.
  return fix.isSegmentStart && totalsBeforeGap && gapStartFix && isReachable(gapStartFix, fix)
    ? addInterval(totalsBeforeGap, { ...fix, isSegmentStart: false })
    : addInterval(accumulator, fix);
}

function addInterval(accumulator: DriveAccumulator, fix: TrackFix): DriveAccumulator {
  const { latestFixes, odometer } = accumulator;
  const previousFix = latestFixes.at(0) ?? null;
  const interval = measureInterval(previousFix, fix, fix.ts - accumulator.countedUntilMs);
  const { durationMs, isGap, movingMs, speedKmh } = interval;
  const smoothedSpeedKmh = smoothSpeedKmh(latestFixes, fix);
  const timer = isTimeable(previousFix, fix)
    ? updateTimer(accumulator.timer, { ts: fix.ts, speedKmh: fix.speedKmh ?? 0 })
    : disarmTimer(accumulator.timer);

  return {
    startedAtMs: accumulator.startedAtMs,
    countedUntilMs: fix.ts,
    latestFixes: previousFix ? [fix, previousFix] : [fix],
    odometer: advanceOdometer(odometer, fix, interval),
    leadInDistanceM:
      latestFixes.length === 1
        ? estimateLeadInDistanceM(accumulator, fix, interval)
        : accumulator.leadInDistanceM,
    movingMs: accumulator.movingMs + movingMs,
    noSignalMs: accumulator.noSignalMs + (isGap ? durationMs : 0),
    isMoving: speedKmh >= MIN_MOVING_SPEED_KMH,
    topSpeedKmh: Math.max(accumulator.topSpeedKmh, smoothedSpeedKmh, isGap ? speedKmh : 0),
    timer,
    speedProfile: updateSpeedProfile(accumulator, interval, smoothedSpeedKmh),
    unsmoothedMs: isGap ? 0 : durationMs,
    parkedTotals: updateParkedTotals(accumulator, interval, smoothedSpeedKmh),
    recentGap: updateRecentGap(accumulator, interval, fix.ts),
  };
}

/** The median of the last three speeds. A speed from before the first fix counts as 0. */
function smoothSpeedKmh([previousFix, earlierFix]: TrackFix[], fix: TrackFix): number {
  const speedKmh = fix.speedKmh ?? 0;
  const previousKmh = previousFix?.speedKmh ?? 0;
  const earlierKmh = earlierFix?.speedKmh ?? 0;
  return clamp(speedKmh, Math.min(previousKmh, earlierKmh), Math.max(previousKmh, earlierKmh));
}

function updateSpeedProfile(
  { speedProfile, unsmoothedMs }: DriveAccumulator,
  { durationMs, isGap, movingMs, speedKmh }: Interval,
  smoothedSpeedKmh: number,
): SpeedProfile {
  const profile = extendSpeedProfile(speedProfile, unsmoothedMs, smoothedSpeedKmh);
  if (!isGap) return profile;
  const stoppedProfile = extendSpeedProfile(profile, durationMs - movingMs, 0);
  return extendSpeedProfile(stoppedProfile, movingMs, speedKmh);
}

/**
 * Moving time without its distance would lower the average speed, so the time before the first fix
 * counts at that fix's speed, limited to the displacement speed up to `secondFix`.
 */
function estimateLeadInDistanceM(
  { latestFixes: [firstFix], movingMs }: DriveAccumulator,
  secondFix: TrackFix,
  interval: Interval,
): number {
  if (interval.movingMs === 0 || secondFix.isSegmentStart) return 0;
  const speedKmh = Math.min(firstFix.speedKmh ?? 0, getDisplacementSpeedKmh(firstFix, secondFix));
  return getTravelDistanceM(speedKmh, movingMs);
}

function isTimeable(previousFix: TrackFix | null, fix: TrackFix): boolean {
  if (fix.speedKmh === null || (fix.isSegmentStart && previousFix !== null)) return false;
  if (!fix.isSpeedDerived || fix.speedKmh < MIN_MOVING_SPEED_KMH) return true;
  // A speed that replaces a reported 0 is detected seconds after the launch, too late to time it.
  const replacesReportedSpeed = previousFix?.isSpeedDerived === false;
  return fix.accuracyM <= MAX_TIMING_ACCURACY_M && !replacesReportedSpeed;
}

function updateParkedTotals(
  accumulator: DriveAccumulator,
  { durationMs, movingMs }: Interval,
  smoothedSpeedKmh: number,
): DriveAccumulator | null {
  if (movingMs < durationMs) return accumulator.parkedTotals ?? { ...accumulator, recentGap: null };
  return smoothedSpeedKmh >= MIN_DRIVING_SPEED_KMH ? null : accumulator.parkedTotals;
}

function updateRecentGap(
  accumulator: DriveAccumulator,
  { isGap }: Interval,
  timeMs: number,
): DriveAccumulator['recentGap'] {
  if (isGap) return { totalsBefore: { ...accumulator, recentGap: null }, endedAtMs: timeMs };
  const { recentGap } = accumulator;
  return recentGap && timeMs - recentGap.endedAtMs <= MAX_REACQUISITION_MS ? recentGap : null;
}
