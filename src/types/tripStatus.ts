import type { ManeuverType } from '@pacenote/contract';

/** A condition that replaces the maneuver banner, on the phone and in the car. */
export interface TripStatus {
  kind:
    | 'recalculating'
    | 'noSignal'
    | 'offRoute'
    | 'rerouteRejected'
    | 'uTurn'
    | 'gpsLost'
    | 'arrived'
    | 'roadEnds';
  title: string;
  body: string;
  /** The side of the U-turn, for `uTurn`. */
  maneuverType?: ManeuverType;
}
