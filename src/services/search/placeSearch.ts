import { formatNearQuery, type Place } from '@pacenote/contract';
import { createStore } from 'zustand/vanilla';

import type { LocalityService } from './localityService';
import { createPinPlace } from './placeText';
import { orderPlaces } from '../../domain/search/orderPlaces';
import { parseSearchInput, type SearchInput } from '../../domain/search/parseSearchInput';
import type { Stores } from '../../stores';
import type { ApiResult } from '../../types/api';
import type { PresetId } from '../../types/savedPlace';
import type { ApiClient } from '../api/apiClient';
import { LatestRequest } from '../api/latestRequest';
import { normalizeQuery } from '../api/normalizeQuery';

export const MIN_QUERY_LENGTH = 3;
const DEBOUNCE_MS = 300;
/** "near PLACE" typed by the driver, which replaces the phone's position as the reference. */
const TYPED_NEAR_PATTERN = /\snear\s(?!(me|here)$)/i;

export interface PlaceSearchState {
  /** As typed. */
  query: string;
  /**
   * The name on the locality chip. The backend receives `query` followed by "near" and this name.
   */
  localityName: string | null;
  /** Set while the selected place becomes Home or Work instead of a destination. */
  presetId: PresetId | null;
  status:
    | 'empty'
    | 'tooShort'
    | 'loading'
    | 'results'
    | 'noResults'
    | 'offline'
    | 'failed'
    | Exclude<SearchInput['kind'], 'text'>;
  /** Best first. While `loading`, the results of the previous query. */
  places: Place[];
}

export interface PlaceSearchDependencies {
  apiClient: Pick<ApiClient, 'searchPlaces'>;
  localityService: LocalityService;
  stores: Stores;
}

/** The search of one screen, on the phone or the car display. */
export class PlaceSearch {
  readonly store = createStore<PlaceSearchState>(() => ({
    query: '',
    localityName: null,
    presetId: null,
    status: 'empty',
    places: [],
  }));
  private readonly latestRequest = new LatestRequest();
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  /** The `q` that `status` and `places` refer to. Null when the input needs no request. */
  private requestText: string | null = null;
  private nearestLocalityName: string | null = null;
  /** False after the chip is removed or the screen closes. */
  private isLocalityEnabled = false;

  constructor(private readonly dependencies: PlaceSearchDependencies) {}

  /** Resets the search, and resolves once the locality list is revalidated. */
  async openSearch(query = ''): Promise<void> {
    this.isLocalityEnabled = true;
    this.nearestLocalityName = null;
    this.store.setState({ presetId: null });
    this.setQuery(query);
    await this.dependencies.localityService.refreshLocalities();
    await this.updateLocality();
  }

  /** Cancels the pending search. */
  closeSearch(): void {
    this.isLocalityEnabled = false;
    this.cancelRequest();
  }

  setQuery(query: string): void {
    this.applyQuery(query);
    void this.updateLocality();
  }

  /** Searches immediately, without the debounce. Also retries a failed search. */
  async submitQuery(): Promise<void> {
    const { requestText } = this;
    if (requestText === null) return;

    clearTimeout(this.debounceTimer);
    this.store.setState({ status: 'loading' });
    await this.latestRequest.sendRequest(
      (signal) => this.dependencies.apiClient.searchPlaces(requestText, signal),
      (result) => this.applyResult(result),
    );
  }

  /** Replaces the query and searches without the debounce. */
  submitNewQuery(query: string): Promise<void> {
    this.setQuery(query);
    return this.submitQuery();
  }

  /** Removes the chip until the search is opened again. */
  removeLocality(): Promise<void> {
    this.isLocalityEnabled = false;
    return this.submitNewQuery(this.store.getState().query);
  }

  /** Starts or, with null, ends the choice of Home or Work. */
  setPresetId(presetId: PresetId | null): void {
    this.store.setState({ presetId });
    this.setQuery('');
  }

  private async updateLocality(): Promise<void> {
    if (!this.isLocalityEnabled) return;
    const localityName = await this.dependencies.localityService.findNearestName();
    if (!this.isLocalityEnabled || localityName === this.nearestLocalityName) return;
    this.nearestLocalityName = localityName;
    this.applyQuery(this.store.getState().query);
  }

  private applyQuery(query: string): void {
    const input = parseSearchInput(query);
    if (input.kind === 'text') {
      this.applyText(input.text);
      return;
    }
    this.cancelRequest();
    const places = input.kind === 'location' ? [createPinPlace(input.coordinate, input.name)] : [];
    this.store.setState({ query, localityName: null, status: input.kind, places });
  }

  private applyText(query: string): void {
    const text = normalizeQuery(query);
    const localityName = this.getLocalityName(text);
    if (Array.from(text).length < MIN_QUERY_LENGTH) {
      this.cancelRequest();
      this.store.setState({ query, localityName, status: text ? 'tooShort' : 'empty', places: [] });
      return;
    }

    const requestText = localityName === null ? text : formatNearQuery(text, localityName);
    const { status } = this.store.getState();
    if (requestText === this.requestText && (status === 'results' || status === 'noResults')) {
      this.store.setState({ query });
      return;
    }
    this.cancelRequest();
    this.requestText = requestText;
    this.store.setState({ query, localityName, status: 'loading' });
    this.debounceTimer = setTimeout(() => void this.submitQuery(), DEBOUNCE_MS);
  }

  private getLocalityName(text: string): string | null {
    const name = this.isLocalityEnabled ? this.nearestLocalityName : null;
    if (name === null || text === '' || TYPED_NEAR_PATTERN.test(text)) return null;
    const isTooLong = formatNearQuery(text, name) === text;
    return isTooLong ? null : name;
  }

  private applyResult(result: ApiResult<Place[]>): void {
    if (result.status === 'failed') {
      const status = result.failure === 'network' ? 'offline' : 'failed';
      this.store.setState({ status, places: [] });
      return;
    }
    const hasTypedNear = TYPED_NEAR_PATTERN.test(normalizeQuery(this.store.getState().query));
    const position = hasTypedNear ? null : this.dependencies.stores.location.getState().lastFix;
    const places = orderPlaces(result.value, position);
    this.store.setState({ status: places.length > 0 ? 'results' : 'noResults', places });
  }

  private cancelRequest(): void {
    this.requestText = null;
    clearTimeout(this.debounceTimer);
    this.latestRequest.abortRequest();
  }
}
