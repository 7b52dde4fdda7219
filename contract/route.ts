import { z } from 'zod';

import { coordinateSchema, lonLatSchema } from './coordinate';
import { describeObject } from './issueMessage';

export const MANEUVER_TYPES = [
  'depart',
  'arrive',
  'straight',
  'turn-left',
  'turn-right',
  'slight-left',
  'slight-right',
  'sharp-left',
  'sharp-right',
  'uturn-left',
  'uturn-right',
  'keep-left',
  'keep-right',
  'ramp-left',
  'ramp-right',
  'exit-left',
  'exit-right',
  'merge',
  'roundabout',
  'ferry',
] as const;
export type ManeuverType = (typeof MANEUVER_TYPES)[number];

export const drivingSideSchema = z.enum(['left', 'right']);
export type DrivingSide = z.infer<typeof drivingSideSchema>;

/** Body of `POST /route`. */
export const routeRequestSchema = z.strictObject(
  { from: coordinateSchema, to: coordinateSchema },
  describeObject('from and to'),
);
export type RouteRequest = z.infer<typeof routeRequestSchema>;

/** The maneuver happens at `geometry[fromIndex]`; `distanceM` and `timeS` follow it. */
export const routeStepSchema = z.object({
  instruction: z.string(),
  /** A `ManeuverType`. Clients treat an unknown value as `straight`. */
  maneuverType: z.string(),
  distanceM: z.number().nonnegative(),
  timeS: z.number().nonnegative(),
  fromIndex: z.number().int().nonnegative(),
  roundaboutExit: z.number().int().positive().optional(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const routeResponseSchema = z
  .object({
    distanceM: z.number().nonnegative(),
    timeS: z.number().nonnegative(),
    geometry: z.array(lonLatSchema).min(1),
    steps: z.array(routeStepSchema),
    drivingSide: drivingSideSchema.optional(),
  })
  .refine(({ geometry, steps }) => steps.every((step) => step.fromIndex < geometry.length), {
    error: 'steps[].fromIndex must be an index into geometry',
  });
export type RouteResponse = z.infer<typeof routeResponseSchema>;
