import {
  getPositionAtDistance,
  getRemainingTimeS,
  getThenStep,
  type GuidanceState,
} from '../../domain/navigation';
import type { Trip } from '../../stores/navigationState';

export function selectTrip(state: GuidanceState): Trip {
  const { route, routePolyline, maneuvers, navState, nextManeuverIndex } = state;
  const { progressM } = navState;
  const nextManeuver = maneuvers[nextManeuverIndex];
  const isSnapped = state.match.isMatched && !state.isFinished;
  return {
    route,
    navState,
    routeLine: state.trimmedLine.parts,
    nextStep: nextManeuver.step,
    thenStep: getThenStep(maneuvers, nextManeuverIndex),
    distanceToManeuverM: Math.max(0, nextManeuver.alongTrackM - progressM),
    remainingDistanceM: routePolyline.lengthM - progressM,
    remainingTimeS: getRemainingTimeS(route, maneuvers, nextManeuverIndex, progressM),
    snappedPosition: isSnapped ? getPositionAtDistance(routePolyline, progressM) : null,
    rerouteFailure: state.rerouteFailure,
    isGuidanceFinished: state.isFinished,
  };
}
