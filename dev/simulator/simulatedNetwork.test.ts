import { afterEach, describe, expect, it, vi } from 'vitest';

import { createSimulatedHttpAdapter, SLOW_LATENCY_MS } from './simulatedNetwork';
import { createWorld } from './world';
import { ApiClient } from '../../src/services/api/apiClient';
import { FakeLogger } from '../../test/fakes/fakeDevices';
import { API_URL, FakeNetwork } from '../../test/fakes/fakeNetwork';

function searchPlaces(networkCondition) {
  const world = createWorld({ networkCondition });
  const httpAdapter = createSimulatedHttpAdapter(world, new FakeNetwork().adapter, API_URL);
  const config = { apiUrl: API_URL };
  return new ApiClient({ config, httpAdapter, logger: new FakeLogger() }).searchPlaces('mill');
}

afterEach(() => void vi.useRealTimers());

describe('the simulated network', () => {
  it.each([
    ['online', { status: 'ok', value: [] }],
    ['offline', { status: 'failed', failure: 'network' }],
    ['serverError', { status: 'failed', failure: 'server' }],
    ['clientError', { status: 'failed', failure: 'rejected' }],
  ])(
    'with networkCondition %s resolves a search to %j',
    async (networkCondition, expectedResult) => {
      expect(await searchPlaces(networkCondition)).toEqual(expectedResult);
    },
  );

  it('delays a request by SLOW_LATENCY_MS with networkCondition slow', async () => {
    vi.useFakeTimers({ now: 0 });
    const endTime = searchPlaces('slow').then(() => Date.now());
    await vi.runAllTimersAsync();
    expect(await endTime).toBe(SLOW_LATENCY_MS);
  });
});
