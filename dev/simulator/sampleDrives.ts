import { subDays } from 'date-fns/subDays';

import { Vehicle } from './vehicle';
import { computeDriveStats } from '../../src/domain/recording';
import type { Drive } from '../../src/types/drive';
import type { LocationFix } from '../../src/types/location';

const HOUR_MS = 3_600_000;
/** Commutes in each earlier week, newest first. */
const WEEKLY_COMMUTE_COUNTS = [4, 6, 5, 2, 6, 7, 6, 7, 5, 4, 3, 0, 4, 6, 5, 6, 5, 2, 0, 4, 5, 3, 4];
const PROFILE_SAMPLE_COUNT = 120;
const BRAKING_KMH_PER_S = 6;
const STOP_DURATION_S = 35;

interface DrivePlan {
  title?: string;
  /** The seconds in which no fix arrives, as in a tunnel. */
  signalGapS?: [start: number, end: number];
  ageHours: number;
  legDurationS: number;
  /** One leg each, with a stop before it. */
  legSpeedsKmh: number[];
  accelerationKmhPerS: number;
}

const DRIVE_PLANS: DrivePlan[] = [
  {
    title: 'To Work',
    ageHours: 2.2,
    legDurationS: 230,
    legSpeedsKmh: [48, 62, 118, 84, 45],
    accelerationKmhPerS: 13,
  },
  { ageHours: 16.6, legDurationS: 110, legSpeedsKmh: [35, 52, 48, 31, 54], accelerationKmhPerS: 5 },
  { ageHours: 50.4, legDurationS: 420, legSpeedsKmh: [55, 114, 92, 50], accelerationKmhPerS: 11 },
  {
    title: 'To Home',
    signalGapS: [280, 410],
    ageHours: 97.1,
    legDurationS: 190,
    legSpeedsKmh: [44, 78, 66, 40],
    accelerationKmhPerS: 6,
  },
  {
    title: 'Coast run with a long lunch at the lighthouse',
    ageHours: 165.8,
    legDurationS: 1300,
    legSpeedsKmh: [70, 131, 124],
    accelerationKmhPerS: 9,
  },
  { ageHours: 410.3, legDurationS: 95, legSpeedsKmh: [32, 47, 38], accelerationKmhPerS: 5 },
];

function buildLegSpeeds(cruiseSpeedKmh: number, plan: DrivePlan): number[] {
  return Array.from({ length: STOP_DURATION_S + plan.legDurationS }, (_, index) => {
    const movingS = index + 1 - STOP_DURATION_S;
    const trafficFactor = 0.92 + 0.05 * Math.cos(movingS / 23) + 0.03 * Math.cos(movingS / 61);
    const speedKmh = Math.min(
      movingS * plan.accelerationKmhPerS,
      cruiseSpeedKmh * trafficFactor,
      (plan.legDurationS - movingS) * BRAKING_KMH_PER_S,
    );
    return Math.max(0, speedKmh);
  });
}

function buildDrive(plan: DrivePlan, id: string, timeMs: number): Drive {
  const speedsKmh = plan.legSpeedsKmh.flatMap((speedKmh) => buildLegSpeeds(speedKmh, plan));
  const startedAtMs = Math.round(timeMs - plan.ageHours * HOUR_MS);
  const endedAtMs = startedAtMs + speedsKmh.length * 1000;
  const vehicle = new Vehicle({ lat: 0, lon: 0, headingDeg: 90 });
  const fixes = speedsKmh.map((speedKmh, index): LocationFix => {
    vehicle.moveOneSecond(speedKmh);
    return { ...vehicle.pose, ts: startedAtMs + (index + 1) * 1000, speedKmh, accuracyM: 5 };
  });
  const [gapStartS, gapEndS] = plan.signalGapS ?? [0, 0];
  const receivedFixes = fixes.filter((_, index) => index < gapStartS || index >= gapEndS);

  return {
    ...computeDriveStats(receivedFixes, startedAtMs, endedAtMs),
    id,
    status: 'saved',
    title: plan.title ?? null,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    speedProfileKmh: Array.from({ length: PROFILE_SAMPLE_COUNT }, (_, index) =>
      Math.round(speedsKmh[Math.floor((index * speedsKmh.length) / PROFILE_SAMPLE_COUNT)]),
    ),
  };
}

function copyDrive(drive: Drive, id: string, dayCount: number): Drive {
  const subtractDays = (instant: string): string => subDays(instant, dayCount).toISOString();
  return {
    ...drive,
    id,
    startedAt: subtractDays(drive.startedAt),
    endedAt: subtractDays(drive.endedAt),
  };
}

/** Six months of town and motorway drives before `timeMs`, with totals by the app's own rules. */
export function buildSampleDrives(createId: () => string, timeMs: number): Drive[] {
  const recentDrives = DRIVE_PLANS.map((plan) => buildDrive(plan, createId(), timeMs));
  const commutes = WEEKLY_COMMUTE_COUNTS.flatMap((commuteCount, weekIndex) =>
    Array.from({ length: commuteCount }, (_, dayIndex) =>
      copyDrive(recentDrives[1 + (dayIndex % 2)], createId(), (weekIndex + 2) * 7 + dayIndex),
    ),
  );
  return [...recentDrives, ...commutes];
}
