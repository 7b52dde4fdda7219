import isDeepEqual from 'fast-deep-equal';

import type { CarSnapshot } from './carSnapshot';
import { buildLocationNotice } from './locationNotice';
import { buildPlaceRow } from './searchTemplate';
import { findSavedPlace } from '../../domain/search/savedPlaces';
import { messages } from '../../i18n';
import type { ReadyPlan, RoutePlan } from '../../stores/destinationState';
import type { CarAction, CarButton, CarDestinationsTemplate } from '../../types/car';
import { isPresetId } from '../../types/savedPlace';
import { formatClockTime } from '../../utils/format';
import { getRoadEndNote, isRetryable, summarizeRoute } from '../navigation/routeSummary';

const texts = messages.navigation;

const GO_BUTTON: CarButton = {
  label: messages.car.go,
  icon: 'follow',
  action: { type: 'startTrip' },
};
const RETRY_BUTTON: CarButton = { label: messages.common.retry, action: { type: 'retryRoute' } };

type PlanDetails = Pick<CarDestinationsTemplate, 'routeRows' | 'roadEndNote' | 'notice' | 'button'>;

const NO_ROUTE: PlanDetails = {
  routeRows: [],
  roadEndNote: null,
  notice: null,
  button: { ...GO_BUTTON, isDisabled: true },
};

export function buildDestinationsTemplate(
  plan: RoutePlan,
  snapshot: CarSnapshot,
): CarDestinationsTemplate {
  const { candidatePlaces } = snapshot.view;
  const candidateIndex = candidatePlaces.findIndex((place) => isDeepEqual(place, plan.place));
  // A destination chosen on the phone is not among the car's search results.
  const places = candidateIndex === -1 ? [plan.place] : candidatePlaces;
  return {
    kind: 'destinations',
    title: messages.car.destinations,
    rows: places.map((place) => buildPlaceRow(place, snapshot)),
    selectedIndex: Math.max(0, candidateIndex),
    ...buildSaveControls(plan, snapshot),
    trackingToggle: {
      label: texts.trackRoute,
      isOn: snapshot.destination.isTracking,
      action: { type: 'toggleTracking' },
    },
    ...buildPlanDetails(plan, snapshot),
  };
}

function buildSaveControls(
  { place }: RoutePlan,
  { savedPlaces }: CarSnapshot,
): Pick<CarDestinationsTemplate, 'saveToggle' | 'editButton'> {
  const { save, unsave, editPlace } = messages.savedPlaces;
  const savedPlace = findSavedPlace(savedPlaces.places, place);
  const action: CarAction = { type: 'toggleSavedPlace', place };
  if (!savedPlace) return { saveToggle: { label: save, isOn: false, action }, editButton: null };
  return {
    saveToggle: isPresetId(savedPlace.id) ? null : { label: unsave, isOn: true, action },
    editButton: {
      icon: 'edit',
      label: editPlace(savedPlace.label),
      action: { type: 'editPlace', savedPlace },
    },
  };
}

function buildPlanDetails(plan: RoutePlan, snapshot: CarSnapshot): PlanDetails {
  const { blocker } = snapshot.location;
  switch (plan.status) {
    case 'ready':
      return {
        routeRows: buildRouteRows(plan, snapshot),
        roadEndNote: getRoadEndNote(plan, snapshot.settings.routeUnits),
        notice: null,
        button: GO_BUTTON,
      };
    case 'routing':
      return { ...NO_ROUTE, button: { ...GO_BUTTON, label: texts.calculating, isLoading: true } };
    case 'failed':
      return {
        ...NO_ROUTE,
        notice: { icon: 'error', tone: 'error', ...texts.routeFailures[plan.failure] },
        button: isRetryable(plan.failure) ? RETRY_BUTTON : NO_ROUTE.button,
      };
    case 'noLocation':
      return {
        ...NO_ROUTE,
        notice: blocker
          ? buildLocationNotice(blocker)
          : { icon: 'location', tone: 'warning', ...texts.noLocation },
      };
  }
}

function buildRouteRows(
  { routes, selectedIndex }: ReadyPlan,
  { settings, timeMs, is24Hour }: CarSnapshot,
): PlanDetails['routeRows'] {
  return routes.map((route, routeIndex) => {
    const arrivalTime = formatClockTime(timeMs + route.timeS * 1000, is24Hour);
    return {
      ...summarizeRoute(route, routeIndex, settings.routeUnits, arrivalTime),
      isSelected: routeIndex === selectedIndex,
      action: { type: 'selectRoute', routeIndex },
    };
  });
}
