import { isRerouting } from '../../domain/navigation';
import { messages } from '../../i18n';
import type { Trip } from '../../stores/navigationState';
import type { RouteUnits } from '../../types/settings';
import type { TripStatus } from '../../types/tripStatus';
import { formatQuantity, formatRouteDistance } from '../../utils/format';

/** Null while the next maneuver should be shown. */
export function getTripStatus(
  trip: Trip,
  hasGpsSignal: boolean,
  routeUnits: RouteUnits,
): TripStatus | null {
  const text = messages.navigation;
  if (trip.isGuidanceFinished) return getArrivalStatus(trip, routeUnits);
  if (trip.rerouteFailure !== null) {
    return { kind: 'rerouteRejected', ...text.routeFailures[trip.rerouteFailure] };
  }
  if (trip.isUTurnRequired) {
    return {
      kind: 'uTurn',
      title: text.uTurn,
      body: trip.navState.state === 'noSignal' ? text.noSignal : text.uTurnBody,
      maneuverType: trip.route.drivingSide === 'right' ? 'uturn-left' : 'uturn-right',
    };
  }
  switch (trip.navState.state) {
    case 'noSignal':
      return { kind: 'noSignal', title: text.noSignal, body: text.noSignalBody };
    case 'recalculating':
      return { kind: 'recalculating', title: text.recalculating, body: text.recalculatingBody };
    case 'offRoute':
      return { kind: 'offRoute', title: text.offRoute, body: text.offRouteBody };
    default:
      return hasGpsSignal || trip.isPositionEstimated
        ? null
        : {
            kind: 'gpsLost',
            title: text.gpsLost,
            body: text.nextInstruction(trip.nextStep.instruction),
          };
  }
}

function getArrivalStatus({ destinationGapM, route }: Trip, routeUnits: RouteUnits): TripStatus {
  const text = messages.navigation;
  if (destinationGapM === null) {
    return { kind: 'arrived', title: text.arrived, body: route.destLabel };
  }
  const gap = formatQuantity(formatRouteDistance(destinationGapM, routeUnits));
  return { kind: 'roadEnds', title: text.roadEnds, body: text.roadEndsBody(gap, route.destLabel) };
}

/** True from leaving the route until the car rejoins it or a new one arrives. */
export function isRouteStale({ navState }: Trip): boolean {
  return isRerouting(navState);
}
