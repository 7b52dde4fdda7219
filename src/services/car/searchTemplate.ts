import { type Place, SHORTCUT_CATEGORIES } from '@pacenote/contract';

import type { CarSnapshot } from './carSnapshot';
import { getDistanceM } from '../../domain/geo';
import { toDestination } from '../../domain/search/savedPlaces';
import { messages } from '../../i18n';
import type {
  CarButton,
  CarNotice,
  CarPlaceRow,
  CarSearchTemplate,
  CarShortcut,
} from '../../types/car';
import { PRESET_IDS, type PresetId, type SavedPlace } from '../../types/savedPlace';
import { formatRouteDistance } from '../../utils/format';
import { listMatches, listRecentPlaces, listSavedPlaces } from '../search/listedPlaces';
import { MIN_QUERY_LENGTH, type PlaceSearchState } from '../search/placeSearch';
import { formatPlaceDetails } from '../search/placeText';

/** The list length that every Android Auto host allows. */
const MAX_ROW_COUNT = 6;
/** The rows reserved for recent destinations when there are many saved places. */
const MIN_RECENT_ROW_COUNT = 2;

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
  location: null,
  noResults: { icon: 'search', tone: 'primary', ...texts.noResults },
  offline: { icon: 'offline', tone: 'warning', ...texts.offline, buttons: [RETRY_BUTTON] },
  failed: { icon: 'error', tone: 'error', ...texts.failed, buttons: [RETRY_BUTTON] },
  invalidCoordinates: { icon: 'location', tone: 'warning', ...texts.invalidCoordinates },
  linkWithoutCoordinates: { icon: 'location', tone: 'warning', ...texts.linkWithoutCoordinates },
};

const CATEGORY_SHORTCUTS = SHORTCUT_CATEGORIES.map((category): CarShortcut => ({
  label: texts.shortcuts[category],
  category,
  action: { type: 'searchCategory', category },
}));

export function buildSearchTemplate(snapshot: CarSnapshot): CarSearchTemplate {
  const { query, localityName, presetId, status } = snapshot.search;
  const rows = getListedPlaces(snapshot).map((place) => buildPlaceRow(place, snapshot));
  const presetShortcuts = PRESET_IDS.map((id) =>
    buildPresetShortcut(id, snapshot.savedPlaces.places),
  );
  return {
    kind: 'search',
    placeholder: presetId ? texts.presetPlaceholders[presetId] : texts.placeholder,
    query,
    localityChip:
      localityName === null
        ? null
        : { label: texts.nearLocality(localityName), action: { type: 'removeLocality' } },
    shortcuts: status === 'empty' && !presetId ? [...presetShortcuts, ...CATEGORY_SHORTCUTS] : [],
    isLoading: status === 'loading',
    sectionTitle: getSectionTitle(snapshot.search, rows),
    rows,
    notice: rows.length === 0 ? EMPTY_LIST_NOTICES[status] : null,
  };
}

/** The matches, or the saved and recent destinations while the query is empty. */
export function getListedPlaces({ destination, savedPlaces, search }: CarSnapshot): Place[] {
  if (search.status !== 'empty') {
    return listMatches(search, savedPlaces.places).slice(0, MAX_ROW_COUNT);
  }
  const recentPlaces = listRecentPlaces(destination.recentPlaces, savedPlaces.places);
  const maxSavedCount = MAX_ROW_COUNT - Math.min(recentPlaces.length, MIN_RECENT_ROW_COUNT);
  return [...listSavedPlaces(savedPlaces.places).slice(0, maxSavedCount), ...recentPlaces].slice(
    0,
    MAX_ROW_COUNT,
  );
}

export function buildPlaceRow(
  place: Place,
  { location: { lastFix }, settings }: CarSnapshot,
): CarPlaceRow {
  return {
    category: place.category,
    title: place.name,
    subtitle: formatPlaceDetails(place),
    distance: lastFix && formatRouteDistance(getDistanceM(lastFix, place), settings.routeUnits),
    action: { type: 'selectPlace', place },
  };
}

function buildPresetShortcut(presetId: PresetId, savedPlaces: SavedPlace[]): CarShortcut {
  const savedPlace = savedPlaces.find(({ id }) => id === presetId);
  return {
    label: savedPlace?.label ?? messages.savedPlaces.setPreset[presetId],
    category: presetId,
    action: savedPlace
      ? { type: 'selectPlace', place: toDestination(savedPlace) }
      : { type: 'choosePreset', presetId },
  };
}

function getSectionTitle({ presetId, status }: PlaceSearchState, rows: CarPlaceRow[]): string {
  if (presetId !== null) return messages.savedPlaces.setPreset[presetId];
  if (status === 'location') return texts.pastedLocation;
  if (status !== 'empty') return texts.results;
  return rows.some(({ category }) => category === 'saved') ? texts.savedAndRecent : texts.recent;
}
