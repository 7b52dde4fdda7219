import {
  type Coordinate,
  MAX_SEARCH_LIMIT,
  type Place,
  type RouteRequest,
  type RouteResponse,
  routeResponseSchema,
  type SearchRequest,
  searchResponseSchema,
} from '@pacenote/contract';
import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  create,
  HttpStatusCode,
  isAxiosError,
} from 'axios';
import { z } from 'zod';

import { normalizeQuery } from './normalizeQuery';
import { getResponseFailure } from './responseFailure';
import type { ApiResult } from '../../types/api';
import type { AppDependencies } from '../../types/dependencies';

const REQUEST_TIMEOUT_MS = 8000;
/** The list is up to 1 MB, and no screen blocks on it. */
const LOCALITIES_TIMEOUT_MS = 60_000;

/** `items` are not validated, because the caller does so in batches. */
type LocalityList = { items: unknown[]; etag: string | null } | 'notModified';

interface Dependencies extends Pick<AppDependencies, 'httpAdapter' | 'logger'> {
  config: Pick<AppDependencies['config'], 'apiUrl'>;
}

/** Calls the backend. No method rejects, and an aborted request ends as a `network` failure. */
export class ApiClient {
  private readonly httpClient: AxiosInstance;

  constructor(private readonly dependencies: Dependencies) {
    this.httpClient = create({
      adapter: dependencies.httpAdapter,
      baseURL: dependencies.config.apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: () => true,
      // React Native sends stored cookies by default, and a cookie is an identifier.
      withCredentials: false,
    });
  }

  searchPlaces(query: string, signal?: AbortSignal): Promise<ApiResult<Place[]>> {
    const params: SearchRequest = { q: normalizeQuery(query), limit: MAX_SEARCH_LIMIT };
    return this.sendRequest({ method: 'GET', url: '/search', params, signal }, ({ data }) =>
      searchResponseSchema.parse(data),
    );
  }

  /** `etag` identifies the cached list. It is the same on every phone. */
  fetchLocalities(etag: string | null): Promise<ApiResult<LocalityList>> {
    const headers = etag === null ? {} : { 'If-None-Match': etag };
    return this.sendRequest(
      { method: 'GET', url: '/localities', headers, timeout: LOCALITIES_TIMEOUT_MS },
      readLocalityList,
    );
  }

  requestRoute(
    from: Coordinate,
    to: Coordinate,
    signal?: AbortSignal,
  ): Promise<ApiResult<RouteResponse>> {
    // Callers pass fixes and places, whose other fields must not be sent.
    const data: RouteRequest = {
      from: { lat: from.lat, lon: from.lon },
      to: { lat: to.lat, lon: to.lon },
    };
    return this.sendRequest({ method: 'POST', url: '/route', data, signal }, (response) =>
      routeResponseSchema.parse(response.data),
    );
  }

  private async sendRequest<Value>(
    request: AxiosRequestConfig,
    readResponse: (response: AxiosResponse<unknown>) => Value,
  ): Promise<ApiResult<Value>> {
    try {
      const response = await this.httpClient.request<unknown>(request);
      const failure = getResponseFailure(response);
      return failure === null
        ? { status: 'ok', value: readResponse(response) }
        : { status: 'failed', failure };
    } catch (error) {
      // An AxiosError contains the query or the coordinates, so it is not logged.
      if (isAxiosError(error)) return { status: 'failed', failure: 'network' };
      this.dependencies.logger.logError(`Failed to read the response of ${request.url}`, error);
      return { status: 'failed', failure: 'server' };
    }
  }
}

function readLocalityList({ status, data, headers }: AxiosResponse<unknown>): LocalityList {
  if (status === HttpStatusCode.NotModified) return 'notModified';
  const etag = typeof headers.etag === 'string' ? headers.etag : null;
  return { items: z.instanceof(Array).parse(data), etag };
}
