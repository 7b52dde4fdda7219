import type { Locality, Place, RouteRequest, RouteResponse } from '@pacenote/contract';
import axios, { type AxiosAdapter, AxiosError } from 'axios';

import { buildCornerRoute } from '../builders/routes';

export const API_URL = 'https://api.pacenote.test';
export const TILE_BASE_URL = 'https://tiles.pacenote.test';

interface BackendRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: RouteRequest | undefined;
  sentAtMs: number;
}

/** An axios adapter that simulates the backend and the tile server. */
export class FakeNetwork {
  readonly backendRequests: BackendRequest[] = [];
  readonly tileRequestPaths: string[] = [];
  isOnline = true;
  latencyMs = 0;
  /** When set, the response to every backend request. */
  forcedResponse: { status: number; data: unknown } | null = null;
  places: Place[] = [];
  localities: Locality[] = [];
  calculateRoute = ({ from, to }: RouteRequest): RouteResponse => buildCornerRoute(from, to);

  readonly adapter: AxiosAdapter = async (config) => {
    const url = new URL(axios.getUri(config));
    const { isOnline } = this;
    let result: { status: number; data: unknown } = { status: 200, data: '' };
    if (url.origin === TILE_BASE_URL) this.tileRequestPaths.push(url.pathname);
    if (url.origin === API_URL) {
      const request = {
        method: String(config.method).toUpperCase(),
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        headers: config.headers.toJSON(),
        body: config.data && JSON.parse(config.data),
        sentAtMs: Date.now(),
      };
      this.backendRequests.push(request);
      result = this.forcedResponse ?? this.getResponse(request);
    }
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = { statusText: '', headers: {}, ...result, config };
    if (config.validateStatus?.(result.status) === false) {
      throw new AxiosError(
        `HTTP ${result.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };

  private getResponse({ path, query, headers, body }: BackendRequest) {
    if (body) return { status: 200, data: this.calculateRoute(body) };
    if (path === '/localities') {
      const etag = `"${this.localities.length}-${this.localities[0]?.name}"`;
      const isCached = headers['If-None-Match'] === etag;
      return {
        status: isCached ? 304 : 200,
        data: isCached ? '' : this.localities,
        headers: { etag },
      };
    }
    const text = query.q.toLowerCase().replace(/ near .+$/, '');
    const places = this.places.filter(
      ({ name, category }) => name.toLowerCase().includes(text) || category === text,
    );
    return { status: 200, data: places };
  }
}
