import { z } from 'zod';

import type { Drive } from '../../types/drive';

/** Above any real value, and low enough that the sum over all drives is finite. */
const MAX_MEASUREMENT = 1e9;

const measurementSchema = z.number().min(0).max(MAX_MEASUREMENT);

/** One predicate validates 120 samples several times faster than `z.array`. */
const speedProfileSchema = z.custom<number[]>(
  (samples) =>
    Array.isArray(samples) &&
    samples.every((sample) => typeof sample === 'number' && sample >= 0 && sample <= 1000),
);

/** A saved drive, as the database returns it and a backup holds it. */
export const driveSchema = z.object({
  id: z.string().min(1),
  status: z.literal('saved'),
  title: z.string().min(1).nullable(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  distanceM: measurementSchema,
  topSpeedKmh: measurementSchema,
  avgSpeedKmh: measurementSchema,
  movingS: measurementSchema,
  stoppedS: measurementSchema,
  durationS: measurementSchema,
  noSignalS: measurementSchema,
  zeroToHundredS: measurementSchema.nullable(),
  zeroToSixtyMphS: measurementSchema.nullable(),
  speedProfileKmh: speedProfileSchema,
}) satisfies z.ZodType<Drive>;
