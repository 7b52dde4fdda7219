import { MIN_MOVING_SPEED_KMH } from '../location';

const MAX_SAMPLE_COUNT = 120;

type SpeedRange = [minKmh: number, maxKmh: number];

/** The speed's range in equal time buckets. Bucket length doubles at the sample limit. */
export interface SpeedProfile {
  bucketMs: number;
  buckets: SpeedRange[];
  /** The bucket that is not full yet. */
  openBucket: SpeedRange | null;
  openBucketMs: number;
}

export const EMPTY_SPEED_PROFILE: SpeedProfile = {
  bucketMs: 1000,
  buckets: [],
  openBucket: null,
  openBucketMs: 0,
};

/** Appends `durationMs` at a constant `speedKmh`. */
export function extendSpeedProfile(
  profile: SpeedProfile,
  durationMs: number,
  speedKmh: number,
): SpeedProfile {
  let { bucketMs, buckets, openBucket, openBucketMs } = profile;
  const roundedKmh = roundSpeedKmh(speedKmh);
  const range: SpeedRange = [roundedKmh, roundedKmh];
  let remainingMs = Math.round(durationMs);
  while (remainingMs > 0) {
    const addedMs = Math.min(remainingMs, bucketMs - openBucketMs);
    remainingMs -= addedMs;
    openBucketMs += addedMs;
    openBucket = openBucket ? mergeRanges(openBucket, range) : range;
    if (openBucketMs === bucketMs) {
      buckets = [...buckets, openBucket];
      openBucket = null;
      openBucketMs = 0;
    }
    if (buckets.length === MAX_SAMPLE_COUNT) {
      buckets = mergePairs(buckets);
      bucketMs *= 2;
    }
  }
  return { bucketMs, buckets, openBucket, openBucketMs };
}

/** Returns one speed per bucket, chosen to keep peaks and stops. The highest is `topSpeedKmh`. */
export function getSpeedSamplesKmh(profile: SpeedProfile, topSpeedKmh: number): number[] {
  const buckets = profile.openBucket ? [...profile.buckets, profile.openBucket] : profile.buckets;
  const maximaKmh = buckets.map(([, maxKmh]) => maxKmh);
  const topIndex = maximaKmh.indexOf(Math.max(...maximaKmh));
  const samplesKmh: number[] = [];
  for (const [index, bucket] of buckets.entries()) {
    const neighborhood = buckets.slice(Math.max(0, index - 1), index + 2).reduce(mergeRanges);
    const sampleKmh = selectSampleKmh(bucket, neighborhood, samplesKmh.at(-1));
    samplesKmh.push(index === topIndex ? topSpeedKmh : Math.min(sampleKmh, topSpeedKmh));
  }
  return samplesKmh.map(roundSpeedKmh);
}

function selectSampleKmh(
  [minKmh, maxKmh]: SpeedRange,
  [neighborhoodMinKmh, neighborhoodMaxKmh]: SpeedRange,
  previousSampleKmh = Infinity,
): number {
  // In traffic that stops in every bucket, the samples alternate between stop and peak.
  if (minKmh < MIN_MOVING_SPEED_KMH) {
    return previousSampleKmh < MIN_MOVING_SPEED_KMH ? maxKmh : minKmh;
  }
  if (maxKmh === neighborhoodMaxKmh) return maxKmh;
  return minKmh === neighborhoodMinKmh ? minKmh : (minKmh + maxKmh) / 2;
}

function mergeRanges(first: SpeedRange, second: SpeedRange): SpeedRange {
  return [Math.min(first[0], second[0]), Math.max(first[1], second[1])];
}

function mergePairs(ranges: SpeedRange[]): SpeedRange[] {
  return Array.from({ length: ranges.length / 2 }, (_, index) =>
    mergeRanges(ranges[2 * index], ranges[2 * index + 1]),
  );
}

function roundSpeedKmh(speedKmh: number): number {
  return Math.round(speedKmh * 10) / 10;
}
