import type { CarSnapshot } from './carSnapshot';
import { messages } from '../../i18n';
import type { Trip } from '../../stores/navigationState';
import type { CarGuidance, CarManeuver, CarStat, CarTrip } from '../../types/car';
import type { Route, Step } from '../../types/navigation';
import {
  formatClockTime,
  formatRouteDistance,
  formatTravelTime,
  roundRouteDistance,
} from '../../utils/format';
import { roundToMultiple } from '../../utils/math';
import { getSpeedReading } from '../navigation/speedReading';
import { getTripStatus } from '../navigation/tripStatus';

/** Every value is rounded as it is displayed, so a fix that changes no text sends no template. */
export function buildCarTrip(trip: Trip, snapshot: CarSnapshot): CarTrip {
  const { route, remainingDistanceM, remainingTimeS } = trip;
  const { percent, state } = trip.navState;
  return {
    routeId: route.id,
    guidance: buildGuidance(trip, snapshot),
    remainingDistance: roundRouteDistance(remainingDistanceM, snapshot.settings.routeUnits),
    remainingTimeS: roundToMultiple(remainingTimeS, 60),
    percent: route.tracking ? percent : null,
    speedReading: getSpeedReading(
      snapshot.location.speedKmh,
      trip.speedLimitKmh,
      snapshot.settings.speedUnit,
    ),
    roadName: trip.roadName,
    isPositionEstimated: trip.isPositionEstimated,
    etaPanel: {
      stats: trip.isGuidanceFinished
        ? [buildTripDistanceStat(trip, snapshot)]
        : buildEstimateStats({ distanceM: remainingDistanceM, timeS: remainingTimeS }, snapshot),
      button:
        state === 'arrived'
          ? { label: messages.common.done, action: { type: 'endTrip' } }
          : { label: messages.navigation.end, variant: 'destructive', action: { type: 'endTrip' } },
    },
  };
}

function buildEstimateStats(
  { distanceM, timeS }: { distanceM: number; timeS: number },
  { settings, timeMs, is24Hour }: CarSnapshot,
): CarStat[] {
  const { arrive, time, distance } = messages.navigation;
  return [
    { label: arrive, quantity: formatClockTime(timeMs + timeS * 1000, is24Hour) },
    { label: time, quantity: formatTravelTime(timeS) },
    { label: distance, quantity: formatRouteDistance(distanceM, settings.routeUnits) },
  ];
}

function buildTripDistanceStat({ tripDistanceM }: Trip, { settings }: CarSnapshot): CarStat {
  return {
    label: messages.navigation.tripComplete,
    quantity: formatRouteDistance(tripDistanceM, settings.routeUnits),
  };
}

export function buildGuidance(trip: Trip, { location, settings }: CarSnapshot): CarGuidance {
  const status = getTripStatus(trip, location.hasSignal, settings.routeUnits);
  if (status !== null) {
    return {
      kind: 'status',
      status,
      retryButton:
        status.kind === 'rerouteRejected'
          ? { label: messages.common.retry, action: { type: 'retryReroute' } }
          : null,
    };
  }
  return {
    kind: 'maneuver',
    maneuver: buildManeuver(trip.route, trip.nextStep),
    thenManeuver: trip.thenStep && buildManeuver(trip.route, trip.thenStep),
    lanes: trip.lanes,
    distance: roundRouteDistance(trip.distanceToManeuverM, settings.routeUnits),
    formattedDistance: formatRouteDistance(trip.distanceToManeuverM, settings.routeUnits),
  };
}

function buildManeuver({ id, drivingSide }: Route, step: Step): CarManeuver {
  return {
    id: `${id}:${step.index}`,
    drivingSide,
    maneuverType: step.maneuverType,
    instruction: step.instruction,
    roadName: step.roadName,
    roundaboutExit: step.roundaboutExit,
    exitNumber: step.exitNumber,
    roadRefs: step.roadRefs,
    towards: step.towards,
  };
}
