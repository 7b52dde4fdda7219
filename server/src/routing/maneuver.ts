import type { ManeuverType } from '@pacenote/contract';

import type { ValhallaLane } from './lanes';
import { selectRoadName } from './roadName';
import type { ValhallaSign } from './signpost';

/** The fields used of a maneuver in Valhalla's `route` response. */
export interface ValhallaManeuver {
  type: number;
  /** Kilometers. */
  length: number;
  /** Seconds. */
  time: number;
  begin_shape_index: number;
  bearing_after?: number;
  /** Names that apply along the whole maneuver. */
  street_names?: string[];
  /** Names at the junction, where they differ from `street_names`. */
  begin_street_names?: string[];
  roundabout_exit_count?: number;
  sign?: ValhallaSign;
  lanes?: ValhallaLane[];
}

/** The values of `DirectionsLeg.Maneuver.Type` in Valhalla's directions.proto for car routes. */
export const ValhallaType = {
  Start: 1,
  StartRight: 2,
  StartLeft: 3,
  Destination: 4,
  DestinationRight: 5,
  DestinationLeft: 6,
  Becomes: 7,
  Continue: 8,
  SlightRight: 9,
  Right: 10,
  SharpRight: 11,
  UturnRight: 12,
  UturnLeft: 13,
  SharpLeft: 14,
  Left: 15,
  SlightLeft: 16,
  RampStraight: 17,
  RampRight: 18,
  RampLeft: 19,
  ExitRight: 20,
  ExitLeft: 21,
  StayStraight: 22,
  StayRight: 23,
  StayLeft: 24,
  Merge: 25,
  RoundaboutEnter: 26,
  RoundaboutExit: 27,
  FerryEnter: 28,
  FerryExit: 29,
  MergeRight: 37,
  MergeLeft: 38,
} as const;

type ManeuverDefinition = [maneuverType: ManeuverType, phrase: string];

const DEFINITIONS: Record<number, ManeuverDefinition> = {
  [ValhallaType.Start]: ['depart', 'Head'],
  [ValhallaType.StartRight]: ['depart', 'Head'],
  [ValhallaType.StartLeft]: ['depart', 'Head'],
  [ValhallaType.Destination]: ['arrive', 'Arrive at your destination'],
  [ValhallaType.DestinationRight]: ['arrive', 'Arrive at your destination on the right'],
  [ValhallaType.DestinationLeft]: ['arrive', 'Arrive at your destination on the left'],
  [ValhallaType.Becomes]: ['straight', 'Continue straight'],
  [ValhallaType.Continue]: ['straight', 'Continue straight'],
  [ValhallaType.SlightRight]: ['slight-right', 'Bear right'],
  [ValhallaType.Right]: ['turn-right', 'Turn right'],
  [ValhallaType.SharpRight]: ['sharp-right', 'Turn sharp right'],
  [ValhallaType.UturnRight]: ['uturn-right', 'Make a U-turn'],
  [ValhallaType.UturnLeft]: ['uturn-left', 'Make a U-turn'],
  [ValhallaType.SharpLeft]: ['sharp-left', 'Turn sharp left'],
  [ValhallaType.Left]: ['turn-left', 'Turn left'],
  [ValhallaType.SlightLeft]: ['slight-left', 'Bear left'],
  [ValhallaType.RampStraight]: ['straight', 'Take the ramp ahead'],
  [ValhallaType.RampRight]: ['ramp-right', 'Take the ramp on the right'],
  [ValhallaType.RampLeft]: ['ramp-left', 'Take the ramp on the left'],
  [ValhallaType.ExitRight]: ['exit-right', 'Take the exit on the right'],
  [ValhallaType.ExitLeft]: ['exit-left', 'Take the exit on the left'],
  [ValhallaType.StayStraight]: ['straight', 'Keep straight'],
  [ValhallaType.StayRight]: ['keep-right', 'Keep right'],
  [ValhallaType.StayLeft]: ['keep-left', 'Keep left'],
  [ValhallaType.Merge]: ['merge', 'Merge'],
  [ValhallaType.RoundaboutEnter]: ['roundabout', 'Enter the roundabout'],
  [ValhallaType.RoundaboutExit]: ['roundabout', 'Exit the roundabout'],
  [ValhallaType.FerryEnter]: ['ferry', 'Take the ferry'],
  [ValhallaType.FerryExit]: ['straight', 'Leave the ferry'],
  [ValhallaType.MergeRight]: ['merge', 'Merge right'],
  [ValhallaType.MergeLeft]: ['merge', 'Merge left'],
};

/** Transit and indoor maneuvers, which a car route never has, map to `Continue`. */
export function getManeuverDefinition({ type }: ValhallaManeuver): ManeuverDefinition {
  return DEFINITIONS[type] ?? DEFINITIONS[ValhallaType.Continue];
}

/** Returns one name for the road that `maneuver` leads onto. */
export function getStreetName(maneuver: ValhallaManeuver): string | undefined {
  return selectRoadName(maneuver.begin_street_names ?? maneuver.street_names);
}

export function isSameStreet(previous: ValhallaManeuver, maneuver: ValhallaManeuver): boolean {
  const streetName = getStreetName(maneuver);
  return (previous.street_names ?? []).some((name) => selectRoadName([name]) === streetName);
}
