import { DEFAULT_SEARCH_LIMIT, type Place } from '@pacenote/contract';

import type { PlaceSearchState } from './placeSearch';
import { disambiguatePlaces } from './placeText';
import {
  findSavedPlace,
  matchesLabel,
  sortSavedPlaces,
  toDestination,
} from '../../domain/search/savedPlaces';
import { messages } from '../../i18n';
import { isPresetId, type SavedPlace } from '../../types/savedPlace';

/** The rows for a query: matching saved places, which need no request, then the results. */
export function listMatches(search: PlaceSearchState, savedPlaces: SavedPlace[]): Place[] {
  const searchedPlaces = search.presetId === null ? sortSavedPlaces(savedPlaces) : [];
  const savedMatches = searchedPlaces.filter(({ id, label }) =>
    matchesLabel(
      search.query,
      isPresetId(id) ? `${label} ${messages.savedPlaces.presets[id]}` : label,
    ),
  );
  const results = search.places.filter((place) => !findSavedPlace(savedMatches, place));
  return disambiguatePlaces(
    [...savedMatches.map(toDestination), ...results].slice(0, DEFAULT_SEARCH_LIMIT),
  );
}

/** The saved places other than Home and Work, in alphabetical order. */
export function listSavedPlaces(savedPlaces: SavedPlace[]): Place[] {
  const places = sortSavedPlaces(savedPlaces).filter(({ id }) => !isPresetId(id));
  return disambiguatePlaces(places.map(toDestination));
}

/** The recent destinations that are not also saved. */
export function listRecentPlaces(recentPlaces: Place[], savedPlaces: SavedPlace[]): Place[] {
  return disambiguatePlaces(recentPlaces.filter((place) => !findSavedPlace(savedPlaces, place)));
}
