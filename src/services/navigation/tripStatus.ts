import { isRerouting } from '../../domain/navigation';
import { messages } from '../../i18n';
import type { Trip } from '../../stores/navigationState';

/** A condition that replaces the maneuver banner, on the phone and in the car. */
export interface TripStatus {
  kind: 'recalculating' | 'noSignal' | 'offRoute' | 'rerouteRefused' | 'gpsLost' | 'arrived';
  title: string;
  body: string;
}

/** Null while the next maneuver should be shown. */
export function getTripStatus(trip: Trip, hasGpsSignal: boolean): TripStatus | null {
  const text = messages.navigation;
  if (trip.isGuidanceFinished) {
    return { kind: 'arrived', title: text.arrived, body: trip.route.destLabel };
  }
  if (trip.rerouteFailure !== null) {
    return { kind: 'rerouteRefused', ...text.routeFailures[trip.rerouteFailure] };
  }
  switch (trip.navState.state) {
    case 'noSignal':
      return { kind: 'noSignal', title: text.noSignal, body: text.noSignalBody };
    case 'recalculating':
      return { kind: 'recalculating', title: text.recalculating, body: text.recalculatingBody };
    case 'offRoute':
      return { kind: 'offRoute', title: text.offRoute, body: text.offRouteBody };
    default:
      return hasGpsSignal
        ? null
        : {
            kind: 'gpsLost',
            title: text.gpsLost,
            body: text.nextInstruction(trip.nextStep.instruction),
          };
  }
}

/** True from leaving the route until the car rejoins it or a new one arrives. */
export function isRouteStale({ navState }: Trip): boolean {
  return isRerouting(navState);
}
