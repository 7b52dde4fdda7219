import type { ErrorResponse } from '@pacenote/contract';
import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { NetworkCondition, World } from './world';

/** Under the app's request timeout, so a slow request still succeeds. */
export const SLOW_LATENCY_MS = 5000;

const BACKEND_ERRORS: Partial<Record<NetworkCondition, { status: number; data: ErrorResponse }>> = {
  serverError: { status: 500, data: { code: 'internal_error', message: 'Simulated error' } },
  clientError: { status: 429, data: { code: 'rate_limited', message: 'Simulated client error' } },
};

/** Applies the world's network condition. Error statuses affect only requests to `apiUrl`. */
export function createSimulatedHttpAdapter(
  world: World,
  httpAdapter: AxiosAdapter,
  apiUrl: string,
): AxiosAdapter {
  return async (config) => {
    if (world.getState().networkCondition === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_LATENCY_MS));
    }
    const { networkCondition } = world.getState();
    if (networkCondition === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const backendError = BACKEND_ERRORS[networkCondition];
    if (!backendError || !axios.getUri(config).startsWith(apiUrl)) return httpAdapter(config);

    const response = { ...backendError, statusText: '', headers: {}, config };
    if (config.validateStatus?.(response.status) !== false) return response;
    throw new AxiosError(
      response.data.message,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  };
}
