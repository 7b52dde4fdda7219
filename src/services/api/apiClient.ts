import {
  type Coordinate,
  DEFAULT_SEARCH_LIMIT,
  type Place,
  type RouteRequest,
  type RouteResponse,
  routeResponseSchema,
  type SearchRequest,
  searchResponseSchema,
} from '@pacenote/contract';
import { type AxiosInstance, type AxiosRequestConfig, create, isAxiosError } from 'axios';
import type { z } from 'zod';

import { normalizeQuery } from './normalizeQuery';
import { getResponseFailure } from './responseFailure';
import type { ApiResult } from '../../types/api';
import type { AppDependencies } from '../../types/dependencies';

const REQUEST_TIMEOUT_MS = 8000;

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
    const params: SearchRequest = { q: normalizeQuery(query), limit: DEFAULT_SEARCH_LIMIT };
    return this.sendRequest(
      { method: 'GET', url: '/search', params, signal },
      searchResponseSchema,
    );
  }

  requestRoute(
    from: Coordinate,
    to: Coordinate,
    signal?: AbortSignal,
  ): Promise<ApiResult<RouteResponse>> {
    // Callers pass fixes and places, whose other fields must not leave the phone.
    const data: RouteRequest = {
      from: { lat: from.lat, lon: from.lon },
      to: { lat: to.lat, lon: to.lon },
    };
    return this.sendRequest({ method: 'POST', url: '/route', data, signal }, routeResponseSchema);
  }

  private async sendRequest<Value>(
    request: AxiosRequestConfig,
    responseSchema: z.ZodType<Value>,
  ): Promise<ApiResult<Value>> {
    try {
      const response = await this.httpClient.request<unknown>(request);
      const failure = getResponseFailure(response);
      return failure === null
        ? { status: 'ok', value: responseSchema.parse(response.data) }
        : { status: 'failed', failure };
    } catch (error) {
      // An AxiosError holds the query or the coordinates, so it stays out of the log.
      if (isAxiosError(error)) return { status: 'failed', failure: 'network' };
      this.dependencies.logger.logError(`Failed to read the response of ${request.url}`, error);
      return { status: 'failed', failure: 'server' };
    }
  }
}
