const MAX_SAMPLE_COUNT = 120;

/** Mean speed in equal time buckets. Bucket length doubles whenever the sample limit is reached. */
export interface SpeedProfile {
  bucketMs: number;
  bucketMeansKmh: number[];
  /** Time in the bucket that is not full yet. */
  openBucketMs: number;
  openBucketMeanKmh: number;
}

export const EMPTY_SPEED_PROFILE: SpeedProfile = {
  bucketMs: 1000,
  bucketMeansKmh: [],
  openBucketMs: 0,
  openBucketMeanKmh: 0,
};

/** Appends `durationMs` at a constant `speedKmh`. */
export function extendSpeedProfile(
  profile: SpeedProfile,
  durationMs: number,
  speedKmh: number,
): SpeedProfile {
  let { bucketMs, bucketMeansKmh, openBucketMs, openBucketMeanKmh } = profile;
  let remainingMs = durationMs;
  while (remainingMs > 0) {
    const addedMs = Math.min(remainingMs, bucketMs - openBucketMs);
    remainingMs -= addedMs;
    openBucketMs += addedMs;
    openBucketMeanKmh += (speedKmh - openBucketMeanKmh) * (addedMs / openBucketMs);
    if (openBucketMs >= bucketMs) {
      bucketMeansKmh = [...bucketMeansKmh, openBucketMeanKmh];
      openBucketMs = 0;
      openBucketMeanKmh = 0;
    }
    if (bucketMeansKmh.length === MAX_SAMPLE_COUNT) {
      bucketMeansKmh = averagePairs(bucketMeansKmh);
      bucketMs *= 2;
    }
  }
  return { bucketMs, bucketMeansKmh, openBucketMs, openBucketMeanKmh };
}

/** Returns the samples to 0.1 km/h. The `topSpeedKmh` limit keeps speed spikes off the chart. */
export function getSpeedSamplesKmh(profile: SpeedProfile, topSpeedKmh: number): number[] {
  const { bucketMeansKmh, openBucketMs, openBucketMeanKmh } = profile;
  const meansKmh = openBucketMs > 0 ? [...bucketMeansKmh, openBucketMeanKmh] : bucketMeansKmh;
  return meansKmh.map((meanKmh) => Math.round(Math.min(meanKmh, topSpeedKmh) * 10) / 10);
}

function averagePairs(values: number[]): number[] {
  return Array.from(
    { length: values.length / 2 },
    (_, index) => (values[2 * index] + values[2 * index + 1]) / 2,
  );
}
