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

/** The app tells a moving car to make a U-turn only when that saves more than this. */
export const U_TURN_PENALTY_S = 180;

export const drivingSideSchema = z.enum(['left', 'right']);
export type DrivingSide = z.infer<typeof drivingSideSchema>;

/** Body of `POST /route`. */
export const routeRequestSchema = z.strictObject(
  { from: coordinateSchema, to: coordinateSchema },
  describeObject('from and to'),
);
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export const LANE_DIRECTIONS = [
  'uturn',
  'sharp-left',
  'left',
  'slight-left',
  'merge-left',
  'straight',
  'merge-right',
  'slight-right',
  'right',
  'sharp-right',
] as const;
export type LaneDirection = (typeof LANE_DIRECTIONS)[number];

const geometryIndexSchema = z.number().int().nonnegative();

export const laneSchema = z.object({
  /** `LaneDirection`s from left to right, at least one. Clients skip an unknown value. */
  directions: z.array(z.string()),
  /** Whether the maneuver can be made from this lane. */
  isValid: z.boolean(),
  /** On a valid lane, the element of `directions` that the route takes. */
  validDirection: z.string().optional(),
});
export type Lane = z.infer<typeof laneSchema>;

/** The maneuver happens at `geometry[fromIndex]`; `distanceM` and `timeS` follow it. */
export const routeStepSchema = z.object({
  instruction: z.string(),
  /** A `ManeuverType`. Clients treat an unknown value as `straight`. */
  maneuverType: z.string(),
  distanceM: z.number().nonnegative(),
  timeS: z.number().nonnegative(),
  fromIndex: geometryIndexSchema,
  /** Name or number of the road that the maneuver leads onto. Absent when it has neither. */
  roadName: z.string().optional(),
  /** True when the car is already on `roadName` before the maneuver. */
  isSameRoad: z.boolean().optional(),
  /** Ordinal of the exit, from 1. Absent when the route starts or ends on the roundabout. */
  roundaboutExit: z.number().int().positive().optional(),
  /** Index into `geometry` at which the route leaves the roundabout entered at `fromIndex`. */
  roundaboutExitIndex: geometryIndexSchema.optional(),
  /** On an `arrive` step, the side of the road that the destination is on. */
  arrivalSide: z.enum(['left', 'right']).optional(),
  /** Signpost: the junction number, such as "31". */
  exitNumber: z.string().optional(),
  /** Signpost: road numbers, such as ["N230"]. Never empty. */
  roadRefs: z.array(z.string()).optional(),
  /** Signpost: destinations, most relevant first, such as ["Maarssen"]. Never empty. */
  towards: z.array(z.string()).optional(),
  /** The lanes before the maneuver, from left to right. Absent when no lane is valid. */
  lanes: z.array(laneSchema).optional(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

/** Applies from `geometry[fromIndex]` to the next segment, or to the end of the route. */
export const roadSegmentSchema = z.object({
  fromIndex: geometryIndexSchema,
  name: z.string().optional(),
  /** Absent when the map has no limit. */
  speedLimitKmh: z.number().positive().optional(),
  isTunnel: z.boolean().optional(),
  /** True on a one-way street or one carriageway of a divided road: a U-turn is not possible. */
  isOneWay: z.boolean().optional(),
});
export type RoadSegment = z.infer<typeof roadSegmentSchema>;

export const routeOptionSchema = z
  .object({
    distanceM: z.number().nonnegative(),
    timeS: z.number().nonnegative(),
    geometry: z.array(lonLatSchema).min(1),
    steps: z.array(routeStepSchema),
    drivingSide: drivingSideSchema.optional(),
    /** Ascending by `fromIndex`, from 0, with one element for each change along `geometry`. */
    roadSegments: z.array(roadSegmentSchema).optional(),
    hasToll: z.boolean().optional(),
    hasFerry: z.boolean().optional(),
    /** The road that distinguishes this route from the others in the response, such as "A12". */
    via: z.string().optional(),
  })
  .refine(({ geometry, steps }) => steps.every((step) => step.fromIndex < geometry.length), {
    error: 'steps[].fromIndex must be an index into geometry',
  })
  .refine(
    ({ geometry, steps }) =>
      steps.every((step) => (step.roundaboutExitIndex ?? 0) < geometry.length),
    { error: 'steps[].roundaboutExitIndex must be an index into geometry' },
  )
  .refine(
    ({ geometry, roadSegments = [] }) =>
      roadSegments.every((segment) => segment.fromIndex < geometry.length),
    { error: 'roadSegments[].fromIndex must be an index into geometry' },
  );
/** One route of a response. */
export type RouteOption = z.infer<typeof routeOptionSchema>;

export const routeResponseSchema = routeOptionSchema.safeExtend({
  /**
   * Up to two other routes, a toll-free route when every other has a toll, and the best route that
   * leaves in the opposite direction, which on a divided road starts on the other carriageway. When
   * that is a long detour, another turns round in a side road. A route's direction is that of its
   * `geometry`.
   */
  alternatives: z.array(routeOptionSchema).optional(),
});
export type RouteResponse = z.infer<typeof routeResponseSchema>;
