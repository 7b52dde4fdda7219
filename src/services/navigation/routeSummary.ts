import type { RouteOption } from '@pacenote/contract';

import { getDestinationGapM } from '../../domain/navigation';
import { messages } from '../../i18n';
import type { ReadyPlan } from '../../stores/destinationState';
import type { ApiFailure } from '../../types/api';
import type { Quantity } from '../../types/quantity';
import type { RouteSummary } from '../../types/routeSummary';
import type { RouteUnits } from '../../types/settings';
import { formatQuantity, formatRouteDistance, formatTravelTime } from '../../utils/format';

const texts = messages.destination;

/** Retrying the same request repeats these failures. */
const PERMANENT_FAILURES: ApiFailure[] = ['noRoadNearOrigin', 'noRoadNearDestination', 'noRoute'];

export function isRetryable(failure: ApiFailure): boolean {
  return !PERMANENT_FAILURES.includes(failure);
}

export function summarizeRoute(
  route: RouteOption,
  routeIndex: number,
  routeUnits: RouteUnits,
  arrivalTime: Quantity,
): RouteSummary {
  const distance = formatRouteDistance(route.distanceM, routeUnits);
  const defaultTitle = routeIndex === 0 ? texts.recommendedRoute : texts.alternativeRoute;
  return {
    time: formatTravelTime(route.timeS),
    title: route.via ? texts.via(route.via) : defaultTitle,
    subtitle: texts.routeDetails(formatQuantity(distance), formatQuantity(arrivalTime)),
    tags: getRouteTags(route),
  };
}

export function getRouteTags({ hasToll, hasFerry }: RouteOption): string[] {
  return [...(hasToll ? [texts.toll] : []), ...(hasFerry ? [texts.ferry] : [])];
}

/** Null unless the selected route ends over 100 m from the place. */
export function getRoadEndNote(plan: ReadyPlan, routeUnits: RouteUnits): string | null {
  const gapM = getDestinationGapM(plan.routes[plan.selectedIndex].geometry, plan.place);
  if (gapM === null) return null;
  return texts.roadEndsShort(formatQuantity(formatRouteDistance(gapM, routeUnits)));
}
