import { describe, expect, it } from 'vitest';

import { buildFakeServer } from './fakeServer';
import { LANDMARKS } from '../sampleTown/landmarks';

const server = buildFakeServer();

function requestSearch(query: Record<string, string>) {
  return server.inject({ url: '/search', query });
}

function requestRoute(payload: object) {
  return server.inject({ method: 'POST', url: '/route', payload });
}

describe('GET /search', () => {
  it('returns a place at its coordinate in the sample town', async () => {
    const { name, coordinate } = LANDMARKS.centralStation;

    expect((await requestSearch({ q: 'central' })).json()).toMatchObject([{ name, ...coordinate }]);
  });

  it('ignores case, accents and spacing', async () => {
    expect((await requestSearch({ q: ' CAFE  zoe' })).json()).toMatchObject([{ name: 'Café Zoë' }]);
  });

  it('returns at most limit places', async () => {
    expect((await requestSearch({ q: 'Wrenford', limit: '3' })).json()).toHaveLength(3);
  });

  it.each(['airport', '???'])('returns no places for "%s"', async (q) => {
    expect((await requestSearch({ q })).json()).toEqual([]);
  });

  it('rejects a limit above 50 and names the parameter', async () => {
    const response = await requestSearch({ q: 'market', limit: '51' });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain('limit');
  });
});

describe('POST /route', () => {
  it('returns the straight line between the coordinates', async () => {
    const response = await requestRoute({ from: { lat: 47, lon: 2 }, to: { lat: 47.01, lon: 2 } });

    expect(response.json()).toMatchObject({
      distanceM: 1112,
      timeS: 100,
      geometry: [
        [2, 47],
        [2, 47.01],
      ],
      steps: [{ maneuverType: 'depart' }, { maneuverType: 'arrive', fromIndex: 1 }],
    });
  });

  it('rejects a latitude above 90', async () => {
    const response = await requestRoute({ from: { lat: 91, lon: 2 }, to: { lat: 47, lon: 2 } });

    expect(response.statusCode).toBe(400);
    expect(response.json().code).toBe('invalid_request');
  });
});
