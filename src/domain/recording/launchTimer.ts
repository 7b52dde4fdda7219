import { estimateCrossingTimeMs, getAccelerationKmhPerS, type SpeedSample } from './speedCrossing';
import type { DriveStats } from '../../types/drive';
import { MILES_PER_KM } from '../../utils/units';

const START_SPEED_KMH = 2;
const SIXTY_MPH_KMH = 60 / MILES_PER_KM;
const FINISH_SPEED_KMH = 100;
const MIN_STANDSTILL_MS = 1000;
const MAX_RUN_MS = 20_000;
const MAX_SPEED_DROP_KMH = 5;
/** Tolerates one missed fix at 1 Hz. */
const MAX_SAMPLE_INTERVAL_MS = 2500;
const MAX_ACCELERATION_KMH_PER_S = 55;
/** Over a very short interval, a smaller rise is receiver noise rather than acceleration. */
const SPEED_NOISE_KMH = 5;
/** A finishing speed this far above the run's trend is a spike. */
const MAX_FINISH_EXCESS_KMH = 25;
/** Samples kept at each end of a run to estimate its crossing. */
const CROSSING_SAMPLE_COUNT = 3;

type BestTimes = Pick<DriveStats, 'zeroToHundredS' | 'zeroToSixtyMphS'>;

interface IdleTimer {
  phase: 'unarmed' | 'ready';
  lastSample: SpeedSample | null;
  /** Null while the car is moving. */
  standstillSinceMs: number | null;
  bestTimes: BestTimes;
}

interface RunningTimer {
  phase: 'timing';
  lastSample: SpeedSample;
  /** The last sample before the launch. */
  standstillSample: SpeedSample;
  /** The run's first samples, oldest first. */
  launchSamples: SpeedSample[];
  /** The run's latest samples, newest first. */
  latestSamples: SpeedSample[];
  peakSpeedKmh: number;
  bestTimes: BestTimes;
}

/** Times a launch from a standstill to 60 mph, and on to 100 km/h. */
export type LaunchTimer = IdleTimer | RunningTimer;

/** A standstill in the first samples counts from `startedAtMs`. */
export function createTimer(startedAtMs: number): LaunchTimer {
  const bestTimes = { zeroToHundredS: null, zeroToSixtyMphS: null };
  return { phase: 'unarmed', lastSample: null, standstillSinceMs: startedAtMs, bestTimes };
}

/** Aborts any run and requires a new standstill. */
export function disarmTimer({ bestTimes }: LaunchTimer): IdleTimer {
  return { phase: 'unarmed', lastSample: null, standstillSinceMs: null, bestTimes };
}

/** The highest target speed of a timed run. The median over three fixes can be lower. */
export function getTimedSpeedKmh({ bestTimes }: LaunchTimer): number {
  if (bestTimes.zeroToHundredS !== null) return FINISH_SPEED_KMH;
  return bestTimes.zeroToSixtyMphS === null ? 0 : SIXTY_MPH_KMH;
}

export function updateTimer(timer: LaunchTimer, sample: SpeedSample): LaunchTimer {
  const { lastSample, bestTimes } = timer;
  if (lastSample && !isContinuous(lastSample, sample)) {
    return trackStandstill(disarmTimer(timer), sample);
  }
  if (timer.phase === 'timing') return continueRun(timer, sample);
  if (timer.phase === 'ready' && lastSample && sample.speedKmh > START_SPEED_KMH) {
    return {
      phase: 'timing',
      lastSample: sample,
      standstillSample: lastSample,
      launchSamples: [sample],
      latestSamples: [sample],
      peakSpeedKmh: sample.speedKmh,
      bestTimes,
    };
  }
  return trackStandstill(timer, sample);
}

/** False across a gap, an impossible acceleration, or a whole run within one interval. */
function isContinuous(from: SpeedSample, to: SpeedSample): boolean {
  if (to.ts - from.ts > MAX_SAMPLE_INTERVAL_MS) return false;
  const riseKmh = to.speedKmh - from.speedKmh;
  if (riseKmh >= SIXTY_MPH_KMH - START_SPEED_KMH) return false;
  return (
    riseKmh <= SPEED_NOISE_KMH || getAccelerationKmhPerS(from, to) <= MAX_ACCELERATION_KMH_PER_S
  );
}

function trackStandstill(timer: IdleTimer, sample: SpeedSample): IdleTimer {
  const { lastSample, bestTimes } = timer;
  if (sample.speedKmh > START_SPEED_KMH) {
    return { phase: 'unarmed', lastSample: sample, standstillSinceMs: null, bestTimes };
  }
  const standstillSinceMs = timer.standstillSinceMs ?? sample.ts;
  const isArmed = lastSample !== null && sample.ts - standstillSinceMs >= MIN_STANDSTILL_MS;
  return { phase: isArmed ? 'ready' : 'unarmed', lastSample: sample, standstillSinceMs, bestTimes };
}

function continueRun(timer: RunningTimer, sample: SpeedSample): LaunchTimer {
  const { launchSamples, latestSamples, peakSpeedKmh } = timer;
  const bestTimes =
    sample.speedKmh < SIXTY_MPH_KMH ? timer.bestTimes : updateBestTimes(timer, sample);
  const hasEnded =
    sample.speedKmh >= FINISH_SPEED_KMH ||
    sample.speedKmh <= START_SPEED_KMH ||
    peakSpeedKmh - sample.speedKmh > MAX_SPEED_DROP_KMH ||
    sample.ts - estimateStartMs(timer) > MAX_RUN_MS;
  if (hasEnded) return trackStandstill(disarmTimer({ ...timer, bestTimes }), sample);

  return {
    phase: 'timing',
    standstillSample: timer.standstillSample,
    bestTimes,
    lastSample: sample,
    launchSamples: [...launchSamples, sample].slice(0, CROSSING_SAMPLE_COUNT),
    latestSamples: [sample, ...latestSamples].slice(0, CROSSING_SAMPLE_COUNT),
    peakSpeedKmh: Math.max(peakSpeedKmh, sample.speedKmh),
  };
}

function updateBestTimes(timer: RunningTimer, sample: SpeedSample): BestTimes {
  const { zeroToHundredS, zeroToSixtyMphS } = timer.bestTimes;
  return {
    zeroToHundredS: updateBestTimeS(zeroToHundredS, FINISH_SPEED_KMH, timer, sample),
    zeroToSixtyMphS: updateBestTimeS(zeroToSixtyMphS, SIXTY_MPH_KMH, timer, sample),
  };
}

/** Returns `bestTimeS`, or the run's time when `sample` is its first at `targetKmh` and quicker. */
function updateBestTimeS(
  bestTimeS: number | null,
  targetKmh: number,
  timer: RunningTimer,
  sample: SpeedSample,
): number | null {
  const isCrossing = timer.peakSpeedKmh < targetKmh && sample.speedKmh >= targetKmh;
  if (!isCrossing || isSpeedSpike(timer, sample)) return bestTimeS;
  // A speed of exactly `targetKmh` may have been held for part of the interval. Above it, the car
  // was still accelerating, and interpolation is less sensitive to noise and gear changes.
  const runSamples = sample.speedKmh > targetKmh ? [timer.lastSample] : timer.latestSamples;
  const runMs = estimateCrossingTimeMs(targetKmh, sample, runSamples) - estimateStartMs(timer);
  if (runMs > MAX_RUN_MS) return bestTimeS;
  return Math.min(Math.round(runMs / 10) / 100, bestTimeS ?? Infinity);
}

function estimateStartMs({ standstillSample, launchSamples }: RunningTimer): number {
  return estimateCrossingTimeMs(START_SPEED_KMH, standstillSample, launchSamples);
}

function isSpeedSpike(timer: RunningTimer, sample: SpeedSample): boolean {
  const [lastSample, earlierSample = timer.standstillSample] = timer.latestSamples;
  const intervalS = (sample.ts - lastSample.ts) / 1000;
  const expectedSpeedKmh =
    lastSample.speedKmh + getAccelerationKmhPerS(earlierSample, lastSample) * intervalS;
  return sample.speedKmh - expectedSpeedKmh > MAX_FINISH_EXCESS_KMH;
}
