import { describe, expect, it } from 'vitest';

import { routeRequestSchema, routeResponseSchema } from './route';

const point = { lat: 47, lon: 9 };

describe('routeRequestSchema', () => {
  it('accepts coordinates at the ends of their ranges', () => {
    const request = { from: { lat: -90, lon: -180 }, to: { lat: 90, lon: 180 } };
    expect(routeRequestSchema.parse(request)).toEqual(request);
  });

  it.each([
    ['from.lat must be a number from -90 to 90, received 91', { from: { lat: 91, lon: 9 } }],
    ['to.lon must be a number from -180 to 180, received 369', { to: { lat: 47, lon: 369 } }],
    ['to.lat must be a number from -90 to 90, received "47"', { to: { lat: '47', lon: 9 } }],
    ['to must be an object with lat and lon, received nothing', { to: undefined }],
    ['from accepts only lat and lon, received heading', { from: { ...point, heading: 90 } }],
    ['request accepts only from and to, received deviceId', { deviceId: 'a' }],
  ])('reports: %s', (expectedMessage, overrides) => {
    const { error } = routeRequestSchema.safeParse({ from: point, to: point, ...overrides });
    expect(error?.issues[0].message).toBe(expectedMessage);
  });
});

describe('routeResponseSchema', () => {
  const step = {
    instruction: 'Head north',
    maneuverType: 'depart',
    distanceM: 0,
    timeS: 0,
    fromIndex: 0,
  };
  const route = { distanceM: 0, timeS: 0, geometry: [[9, 47]] };

  it('accepts a maneuverType that a later server adds', () => {
    const steps = [{ ...step, maneuverType: 'hook-turn' }];
    expect(routeResponseSchema.safeParse({ ...route, steps }).success).toBe(true);
  });

  it('rejects a fromIndex outside geometry', () => {
    const steps = [{ ...step, fromIndex: 1 }];
    expect(routeResponseSchema.safeParse({ ...route, steps }).success).toBe(false);
  });

  it('rejects a roundaboutExitIndex outside geometry', () => {
    const steps = [{ ...step, roundaboutExitIndex: 1 }];
    expect(routeResponseSchema.safeParse({ ...route, steps }).success).toBe(false);
  });

  it('rejects an alternative with a road segment outside its geometry', () => {
    const alternatives = [{ ...route, steps: [], roadSegments: [{ fromIndex: 1 }] }];
    expect(routeResponseSchema.safeParse({ ...route, steps: [], alternatives }).success).toBe(
      false,
    );
  });
});
