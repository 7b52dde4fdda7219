import type { Place } from '@pacenote/contract';

import type { CarSnapshot } from './carSnapshot';
import { getDistanceM } from '../../domain/geo';
import { messages } from '../../i18n';
import type { CarButton, CarNotice, CarPlaceRow, CarSearchTemplate } from '../../types/car';
import { formatRouteDistance } from '../../utils/format';
import { MIN_QUERY_LENGTH, type PlaceSearchState } from '../search/placeSearch';

/** The list length that every Android Auto host allows. */
const MAX_ROW_COUNT = 6;

const texts = { ...messages.search, ...messages.car.search };

const RETRY_BUTTON: CarButton = { label: messages.common.retry, action: { type: 'submitQuery' } };

const EMPTY_LIST_NOTICES: Record<PlaceSearchState['status'], CarNotice | null> = {
  empty: { icon: 'search', tone: 'primary', title: texts.noRecent.title, body: texts.noRecentBody },
  tooShort: {
    icon: 'search',
    tone: 'primary',
    title: texts.tooShortTitle,
    body: texts.tooShort(MIN_QUERY_LENGTH),
  },
  loading: null,
  results: null,
  noResults: { icon: 'search', tone: 'primary', ...texts.noResults },
  offline: { icon: 'offline', tone: 'warning', ...texts.offline, buttons: [RETRY_BUTTON] },
  failed: { icon: 'error', tone: 'error', ...texts.failed, buttons: [RETRY_BUTTON] },
};

export function buildSearchTemplate(snapshot: CarSnapshot): CarSearchTemplate {
  const { query, status } = snapshot.search;
  const rows = getListedPlaces(snapshot).map((place) => buildPlaceRow(place, snapshot));
  return {
    kind: 'search',
    placeholder: texts.placeholder,
    query,
    isLoading: status === 'loading',
    sectionTitle: status === 'empty' ? texts.recent : texts.results,
    rows,
    notice: rows.length === 0 ? EMPTY_LIST_NOTICES[status] : null,
  };
}

/** The search results, or the recent destinations while the query is empty. */
export function getListedPlaces({ destination, search }: CarSnapshot): Place[] {
  const places = search.status === 'empty' ? destination.recentPlaces : search.places;
  return places.slice(0, MAX_ROW_COUNT);
}

export function buildPlaceRow(
  place: Place,
  { location: { lastFix }, settings }: CarSnapshot,
): CarPlaceRow {
  return {
    category: place.category,
    title: place.name,
    subtitle: place.address,
    distance: lastFix && formatRouteDistance(getDistanceM(lastFix, place), settings.routeUnits),
    action: { type: 'selectPlace', place },
  };
}
