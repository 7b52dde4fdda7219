import { DEFAULT_SEARCH_LIMIT, type Place } from '@pacenote/contract';
import { createStore } from 'zustand/vanilla';

import type { ApiResult } from '../../types/api';
import type { ApiClient } from '../api/apiClient';
import { LatestRequest } from '../api/latestRequest';
import { normalizeQuery } from '../api/normalizeQuery';

export const MIN_QUERY_LENGTH = 3;
const DEBOUNCE_MS = 300;

export interface PlaceSearchState {
  /** As typed. */
  query: string;
  status: 'empty' | 'tooShort' | 'loading' | 'results' | 'noResults' | 'offline' | 'failed';
  /** While `loading`, the results of the previous query. */
  places: Place[];
}

/** The search of one screen, on the phone or the car display. */
export class PlaceSearch {
  readonly store = createStore<PlaceSearchState>(() => ({
    query: '',
    status: 'empty',
    places: [],
  }));
  private readonly latestRequest = new LatestRequest();
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: { apiClient: Pick<ApiClient, 'searchPlaces'> }) {}

  setQuery(query: string): void {
    const previous = this.store.getState();
    const normalizedQuery = normalizeQuery(query);
    const isAnswered = previous.status === 'results' || previous.status === 'noResults';
    if (isAnswered && normalizedQuery === normalizeQuery(previous.query)) {
      this.store.setState({ query });
      return;
    }

    this.cancelSearch();
    if (isLongEnough(normalizedQuery)) {
      this.store.setState({ query, status: 'loading' });
      this.debounceTimer = setTimeout(() => void this.submitQuery(), DEBOUNCE_MS);
    } else {
      this.store.setState({ query, status: normalizedQuery ? 'tooShort' : 'empty', places: [] });
    }
  }

  /** Searches now, without the debounce. Also retries a failed search. */
  async submitQuery(): Promise<void> {
    const normalizedQuery = normalizeQuery(this.store.getState().query);
    if (!isLongEnough(normalizedQuery)) return;

    clearTimeout(this.debounceTimer);
    this.store.setState({ status: 'loading' });
    await this.latestRequest.sendRequest(
      (signal) => this.dependencies.apiClient.searchPlaces(normalizedQuery, signal),
      (result) => this.store.setState(toSearchOutcome(result)),
    );
  }

  /** Drops the pending search. Call it when the screen closes. */
  cancelSearch(): void {
    clearTimeout(this.debounceTimer);
    this.latestRequest.abortRequest();
  }
}

function isLongEnough(normalizedQuery: string): boolean {
  return Array.from(normalizedQuery).length >= MIN_QUERY_LENGTH;
}

function toSearchOutcome(result: ApiResult<Place[]>): Omit<PlaceSearchState, 'query'> {
  if (result.status === 'failed') {
    return { status: result.failure === 'network' ? 'offline' : 'failed', places: [] };
  }
  const places = result.value.slice(0, DEFAULT_SEARCH_LIMIT);
  return { status: places.length > 0 ? 'results' : 'noResults', places };
}
