import { estimateCrossingTimeMs, getAccelerationKmhPerS, type SpeedSample } from './speedCrossing';

const START_SPEED_KMH = 2;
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

interface WaitingTimer {
  phase: 'unarmed' | 'ready';
  lastSample: SpeedSample | null;
  /** Null while the car is moving. */
  standstillSinceMs: number | null;
  bestTimeS: number | null;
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
  bestTimeS: number | null;
}

export type ZeroToHundredTimer = WaitingTimer | RunningTimer;

/** A car that stands still in its first samples counts as standing since `startedAtMs`. */
export function createTimer(startedAtMs: number): ZeroToHundredTimer {
  return { phase: 'unarmed', lastSample: null, standstillSinceMs: startedAtMs, bestTimeS: null };
}

/** Aborts any run and requires a new standstill. */
export function disarmTimer({ bestTimeS }: ZeroToHundredTimer): WaitingTimer {
  return { phase: 'unarmed', lastSample: null, standstillSinceMs: null, bestTimeS };
}

export function updateTimer(timer: ZeroToHundredTimer, sample: SpeedSample): ZeroToHundredTimer {
  const { lastSample, bestTimeS } = timer;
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
      bestTimeS,
    };
  }
  return trackStandstill(timer, sample);
}

/** False across a gap, an impossible acceleration, or a whole run within one interval. */
function isContinuous(from: SpeedSample, to: SpeedSample): boolean {
  if (to.ts - from.ts > MAX_SAMPLE_INTERVAL_MS) return false;
  const riseKmh = to.speedKmh - from.speedKmh;
  if (riseKmh >= FINISH_SPEED_KMH - START_SPEED_KMH) return false;
  return (
    riseKmh <= SPEED_NOISE_KMH || getAccelerationKmhPerS(from, to) <= MAX_ACCELERATION_KMH_PER_S
  );
}

function trackStandstill(timer: WaitingTimer, sample: SpeedSample): WaitingTimer {
  const { lastSample, bestTimeS } = timer;
  if (sample.speedKmh > START_SPEED_KMH) {
    return { phase: 'unarmed', lastSample: sample, standstillSinceMs: null, bestTimeS };
  }
  const standstillSinceMs = timer.standstillSinceMs ?? sample.ts;
  const isArmed = lastSample !== null && sample.ts - standstillSinceMs >= MIN_STANDSTILL_MS;
  return { phase: isArmed ? 'ready' : 'unarmed', lastSample: sample, standstillSinceMs, bestTimeS };
}

function continueRun(timer: RunningTimer, sample: SpeedSample): ZeroToHundredTimer {
  const { standstillSample, launchSamples, latestSamples, peakSpeedKmh } = timer;
  const startedAtMs = estimateCrossingTimeMs(START_SPEED_KMH, standstillSample, launchSamples);
  if (sample.speedKmh >= FINISH_SPEED_KMH) return finishRun(timer, sample, startedAtMs);

  const isAborted =
    sample.speedKmh <= START_SPEED_KMH ||
    peakSpeedKmh - sample.speedKmh > MAX_SPEED_DROP_KMH ||
    sample.ts - startedAtMs > MAX_RUN_MS;
  if (isAborted) return trackStandstill(disarmTimer(timer), sample);

  return {
    ...timer,
    lastSample: sample,
    launchSamples: [...launchSamples, sample].slice(0, CROSSING_SAMPLE_COUNT),
    latestSamples: [sample, ...latestSamples].slice(0, CROSSING_SAMPLE_COUNT),
    peakSpeedKmh: Math.max(peakSpeedKmh, sample.speedKmh),
  };
}

function finishRun(timer: RunningTimer, sample: SpeedSample, startedAtMs: number): WaitingTimer {
  // A speed of exactly 100 km/h may have been held for part of the interval. Above it, the car
  // was still accelerating, and interpolation is less sensitive to noise and gear changes.
  const runSamples = sample.speedKmh > FINISH_SPEED_KMH ? [timer.lastSample] : timer.latestSamples;
  const runMs = estimateCrossingTimeMs(FINISH_SPEED_KMH, sample, runSamples) - startedAtMs;
  if (runMs > MAX_RUN_MS || isSpeedSpike(timer, sample)) return disarmTimer(timer);
  const runS = Math.round(runMs / 10) / 100;
  return { ...disarmTimer(timer), bestTimeS: Math.min(runS, timer.bestTimeS ?? Infinity) };
}

function isSpeedSpike(timer: RunningTimer, sample: SpeedSample): boolean {
  const [lastSample, earlierSample = timer.standstillSample] = timer.latestSamples;
  const intervalS = (sample.ts - lastSample.ts) / 1000;
  const expectedSpeedKmh =
    lastSample.speedKmh + getAccelerationKmhPerS(earlierSample, lastSample) * intervalS;
  return sample.speedKmh - expectedSpeedKmh > MAX_FINISH_EXCESS_KMH;
}
