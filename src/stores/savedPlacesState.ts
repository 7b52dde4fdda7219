import type { SavedPlace } from '../types/savedPlace';

export interface SavedPlacesState {
  /** Oldest first, including Home and Work. */
  places: SavedPlace[];
}

export const INITIAL_SAVED_PLACES_STATE: SavedPlacesState = { places: [] };
