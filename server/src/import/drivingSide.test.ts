import { describe, expect, it } from 'vitest';

import { type Country, resolveDrivingSide } from './drivingSide';

const roadPoints = [0.5, 1.5, 2.5, 3.5].map((lon) => ({ lat: 0.5, lon }));
const enclave: Country = { drivingSide: 'left', west: 0, south: 0, east: 1, north: 1 };
const country: Country = { ...enclave, drivingSide: 'right', east: 4 };

describe('resolveDrivingSide', () => {
  it('returns the side of the country that contains most road points', () => {
    expect(resolveDrivingSide([enclave, country], roadPoints, undefined)).toBe('right');
  });

  it('throws when the only country contains 25% of the road points', () => {
    expect(() => resolveDrivingSide([enclave], roadPoints, undefined)).toThrow(
      'Pass --driving-side left or --driving-side right',
    );
  });

  it('returns requestedSide when countries is empty', () => {
    expect(resolveDrivingSide([], roadPoints, 'left')).toBe('left');
  });

  it('rejects a requestedSide that contradicts the country', () => {
    expect(() => resolveDrivingSide([country], roadPoints, 'left')).toThrow('drives on the right');
  });
});
