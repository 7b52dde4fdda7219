import isDeepEqual from 'fast-deep-equal';

import type { CarSnapshot } from './carSnapshot';
import { buildLocationNotice } from './locationNotice';
import { buildPlaceRow } from './searchTemplate';
import { buildEstimateStats } from './tripPanels';
import { messages } from '../../i18n';
import type { RoutePlan } from '../../stores/destinationState';
import type { CarButton, CarDestinationsTemplate } from '../../types/car';

const texts = messages.navigation;

const GO_BUTTON: CarButton = {
  label: messages.car.go,
  icon: 'follow',
  action: { type: 'startTrip' },
};

type PlanDetails = Pick<CarDestinationsTemplate, 'stats' | 'notice' | 'button'>;

export function buildDestinationsTemplate(
  plan: RoutePlan,
  snapshot: CarSnapshot,
): CarDestinationsTemplate {
  const { candidatePlaces, isTracking } = snapshot.view;
  const candidateIndex = candidatePlaces.findIndex((place) => isDeepEqual(place, plan.place));
  // A destination chosen on the phone is not among the car's search results.
  const places = candidateIndex === -1 ? [plan.place] : candidatePlaces;
  return {
    kind: 'destinations',
    title: messages.car.destinations,
    rows: places.map((place) => buildPlaceRow(place, snapshot)),
    selectedIndex: Math.max(0, candidateIndex),
    trackingToggle: {
      label: texts.trackRoute,
      isOn: isTracking,
      action: { type: 'toggleTracking' },
    },
    ...buildPlanDetails(plan, snapshot),
  };
}

function buildPlanDetails(plan: RoutePlan, snapshot: CarSnapshot): PlanDetails {
  const { blocker } = snapshot.location;
  switch (plan.status) {
    case 'ready':
      return {
        stats: buildEstimateStats(plan.routes[plan.selectedIndex], snapshot),
        notice: null,
        button: GO_BUTTON,
      };
    case 'routing':
      return {
        stats: [],
        notice: null,
        button: { ...GO_BUTTON, label: texts.calculating, isLoading: true },
      };
    case 'failed':
      return {
        stats: [],
        notice: {
          icon: 'error',
          tone: 'error',
          ...texts.routeFailures[plan.failure],
        },
        button: { label: messages.common.retry, action: { type: 'retryRoute' } },
      };
    case 'noLocation':
      return {
        stats: [],
        notice: blocker
          ? buildLocationNotice(blocker)
          : { icon: 'location', tone: 'warning', ...texts.noLocation },
        button: { ...GO_BUTTON, isDisabled: true },
      };
  }
}
