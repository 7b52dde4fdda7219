import type { Place } from '@pacenote/contract';

import type { StoreStates } from '../../stores';
import type { StopResult } from '../../stores/recordingState';
import type { Milestone } from '../../types/navigation';
import type { SavedPlace } from '../../types/savedPlace';
import type { PlaceSearchState } from '../search/placeSearch';

export type RecordingResult = StopResult | { outcome: 'startFailed' };

/** The only state that the car does not share with the phone. It lasts for one connection. */
export interface CarViewState {
  screen: 'map' | 'search' | 'destinations' | 'themes';
  /** The places that the destination list offers. */
  candidatePlaces: Place[];
  /** Set while the editor of a saved place replaces the destination list. */
  placeEdit: { savedPlace: SavedPlace; hasFailed: boolean } | null;
  isOverview: boolean;
  /** Shown as an alert until it is dismissed. */
  recordingResult: RecordingResult | null;
  /** Set for a few seconds after it is reached. */
  milestone: Milestone | null;
}

export const INITIAL_CAR_VIEW_STATE: CarViewState = {
  screen: 'map',
  candidatePlaces: [],
  placeEdit: null,
  isOverview: false,
  recordingResult: null,
  milestone: null,
};

export const CAR_STORE_NAMES = [
  'destination',
  'location',
  'navigation',
  'recording',
  'savedPlaces',
  'settings',
] as const;

/** Everything that a template is derived from. */
export interface CarSnapshot extends Pick<StoreStates, (typeof CAR_STORE_NAMES)[number]> {
  view: CarViewState;
  search: PlaceSearchState;
  timeMs: number;
  is24Hour: boolean;
}
