import { EMPTY_SPEED_PROFILE, extendSpeedProfile, type SpeedProfile } from './speedProfile';
import {
  createTimer,
  disarmTimer,
  updateTimer,
  type ZeroToHundredTimer,
} from './zeroToHundredTimer';
import type { LocationFix } from '../../types/location';
import { clamp } from '../../utils/math';
import { KMH_PER_MPS } from '../../utils/units';
import { getDistanceM } from '../geo';
import {
  advanceTrack,
  EMPTY_TRACK,
  getDisplacementSpeedKmh,
  isWithinDriftRadius,
  MAX_FIX_INTERVAL_MS,
  MIN_MOVING_SPEED_KMH,
  type Track,
  type TrackStep,
} from '../location';

/** Speeds derived from less accurate positions are too noisy to time a 0–100 km/h run. */
const MAX_TIMING_ACCURACY_M = 5;

/** Running totals of one drive. Its size does not depend on the length of the drive. */
export interface DriveAccumulator {
  startedAtMs: number;
  /** End of the time that has been classified as moving or stopped. */
  countedUntilMs: number;
  track: Track;
  /** The position up to which `distanceM` is counted. */
  countedFix: LocationFix | null;
  distanceM: number;
  /** Moving time before the first fix, until the second fix adds its distance. */
  leadInMs: number;
  movingMs: number;
  /** Classification of the latest interval. */
  isMoving: boolean;
  /** The last two speeds, oldest first. */
  recentSpeedsKmh: [number, number];
  topSpeedKmh: number;
  timer: ZeroToHundredTimer;
  speedProfile: SpeedProfile;
}

/** `isMoving` classifies the displayed time until the first fix arrives. */
export function createDriveAccumulator(startedAtMs: number, isMoving = false): DriveAccumulator {
  return {
    startedAtMs,
    countedUntilMs: startedAtMs,
    track: EMPTY_TRACK,
    countedFix: null,
    distanceM: 0,
    leadInMs: 0,
    movingMs: 0,
    isMoving,
    recentSpeedsKmh: [0, 0],
    topSpeedKmh: 0,
    timer: createTimer(startedAtMs),
    speedProfile: EMPTY_SPEED_PROFILE,
  };
}

/**
 * The one update behind live recording, Stop and recovery. `fix` must be an accepted fix, later
 * than the one before and not earlier than `startedAtMs`.
 */
export function addFix(accumulator: DriveAccumulator, fix: LocationFix): DriveAccumulator {
  const { track, steps } = advanceTrack(accumulator.track, fix);
  return steps.reduce(addTrackStep, { ...accumulator, track });
}

function addTrackStep(accumulator: DriveAccumulator, step: TrackStep): DriveAccumulator {
  const { recentSpeedsKmh } = accumulator;
  const speedKmh = step.speedKmh ?? 0;
  const intervalMs = step.fix.ts - accumulator.countedUntilMs;
  const intervalSpeedKmh = intervalMs > MAX_FIX_INTERVAL_MS ? getGapSpeedKmh(step) : speedKmh;
  const isMoving = intervalSpeedKmh >= MIN_MOVING_SPEED_KMH;
  const { countedFix, distanceM } = countDistance(accumulator, step, isMoving);
  return {
    startedAtMs: accumulator.startedAtMs,
    countedUntilMs: step.fix.ts,
    track: accumulator.track,
    countedFix,
    distanceM,
    leadInMs: accumulator.countedFix === null && isMoving ? intervalMs : 0,
    movingMs: accumulator.movingMs + (isMoving ? intervalMs : 0),
    isMoving,
    recentSpeedsKmh: [recentSpeedsKmh[1], speedKmh],
    topSpeedKmh: Math.max(accumulator.topSpeedKmh, getMedian(speedKmh, ...recentSpeedsKmh)),
    timer: advanceTimer(accumulator, step),
    speedProfile: extendSpeedProfile(accumulator.speedProfile, intervalMs, intervalSpeedKmh),
  };
}

/** Mean speed across a gap in the signal, or 0 without evidence of movement. */
function getGapSpeedKmh({ fix, previousFix, speedKmh }: TrackStep): number {
  if (previousFix === null) return 0;
  const isDrift = (speedKmh ?? 0) < MIN_MOVING_SPEED_KMH && isWithinDriftRadius(previousFix, fix);
  return isDrift ? 0 : getDisplacementSpeedKmh(previousFix, fix);
}

function countDistance(
  accumulator: DriveAccumulator,
  { fix, previousFix }: TrackStep,
  isMoving: boolean,
): Pick<DriveAccumulator, 'countedFix' | 'distanceM'> {
  const { countedFix, distanceM } = accumulator;
  if (countedFix === null || previousFix === null) return { countedFix: fix, distanceM };
  if (!isMoving && isWithinDriftRadius(countedFix, fix)) return { countedFix, distanceM };
  const leadInM = isMoving ? estimateLeadInDistanceM(accumulator, previousFix, fix) : 0;
  return { countedFix: fix, distanceM: distanceM + leadInM + getDistanceM(countedFix, fix) };
}

/**
 * The time before the first fix has no start position, and moving time without its distance would
 * lower the average speed. The first fix's speed counts as far as the next position confirms it.
 */
function estimateLeadInDistanceM(
  { leadInMs, recentSpeedsKmh }: DriveAccumulator,
  previousFix: LocationFix,
  fix: LocationFix,
): number {
  if (leadInMs === 0) return 0;
  const speedKmh = Math.min(recentSpeedsKmh[1], getDisplacementSpeedKmh(previousFix, fix));
  return (speedKmh / KMH_PER_MPS) * (leadInMs / 1000);
}

function advanceTimer(
  { timer, countedFix }: DriveAccumulator,
  { fix, previousFix, speedKmh }: TrackStep,
): ZeroToHundredTimer {
  const isReferenceReplaced = previousFix === null && countedFix !== null;
  return speedKmh !== null && !isReferenceReplaced && isTimeableSpeed(fix, speedKmh)
    ? updateTimer(timer, { ts: fix.ts, speedKmh })
    : disarmTimer(timer);
}

function isTimeableSpeed(fix: LocationFix, speedKmh: number): boolean {
  if (speedKmh === fix.speedKmh || speedKmh < MIN_MOVING_SPEED_KMH) return true;
  // A speed that replaces a reported 0 is detected seconds after the launch, too late to time it.
  return fix.speedKmh === null && fix.accuracyM <= MAX_TIMING_ACCURACY_M;
}

function getMedian(first: number, second: number, third: number): number {
  return clamp(first, Math.min(second, third), Math.max(second, third));
}
