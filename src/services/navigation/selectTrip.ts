import type { Lane } from '@pacenote/contract';

import {
  findRoadSegment,
  getRemainingTimeS,
  getThenStep,
  getTripDistanceM,
  type GuidanceState,
  isFollowingRoute,
  isUTurnRequired,
} from '../../domain/navigation';
import type { Trip } from '../../stores/navigationState';
import type { Step } from '../../types/navigation';

const TURN_ARROW_DISTANCE_M = 1000;
const LANES_DISTANCE_M = 400;
/** Changing lanes at motorway speed needs a longer distance. */
const MOTORWAY_LANES_DISTANCE_M = 1000;
const MOTORWAY_MANEUVER_TYPES = ['exit-left', 'exit-right', 'keep-left', 'keep-right'];

export function selectTrip(state: GuidanceState): Trip {
  const { route, routePolyline, maneuvers, navState, position } = state;
  const { alongTrackM: progressM, nextManeuverIndex } = position;
  const { step, alongTrackM, exitM } = maneuvers[nextManeuverIndex];
  const distanceToEntryM = alongTrackM - progressM;
  const isOnLine = isFollowingRoute(state) && !state.isFinished;
  const road = isOnLine ? findRoadSegment(state.roadIndex, progressM) : null;
  return {
    route,
    navState,
    routeLine: position.trimmedLine.parts,
    nextStep: step,
    thenStep: getThenStep(maneuvers, nextManeuverIndex),
    distanceToManeuverM: distanceToEntryM > 0 ? distanceToEntryM : Math.max(0, exitM - progressM),
    lanes: isOnLine ? selectLanes(step, distanceToEntryM) : null,
    turnArrow: isOnLine && distanceToEntryM <= TURN_ARROW_DISTANCE_M ? position.turnArrow : null,
    roadName: road?.name ?? null,
    speedLimitKmh: road?.speedLimitKmh ?? null,
    remainingDistanceM: routePolyline.lengthM - progressM,
    remainingTimeS: getRemainingTimeS(route, maneuvers, nextManeuverIndex, progressM),
    tripDistanceM: getTripDistanceM(state),
    destinationGapM: state.destinationGapM,
    snappedPosition: isOnLine ? position.trimmedLine.start : null,
    isPositionEstimated: position.isEstimated,
    isUTurnRequired: isUTurnRequired(state),
    rerouteFailure: state.reroute.failure,
    isGuidanceFinished: state.isFinished,
  };
}

function selectLanes({ lanes, maneuverType }: Step, distanceM: number): Lane[] | null {
  if (lanes === undefined) return null;
  const isOnRoundabout = maneuverType === 'roundabout' && distanceM <= 0;
  const maxDistanceM = MOTORWAY_MANEUVER_TYPES.includes(maneuverType)
    ? MOTORWAY_LANES_DISTANCE_M
    : LANES_DISTANCE_M;
  return distanceM <= maxDistanceM && !isOnRoundabout ? lanes : null;
}
