import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildSampleDrives } from './sampleDrives';
import { START_TIME_MS } from '../../test/builders/fixes';

const drives = buildSampleDrives(randomUUID, START_TIME_MS);

describe('buildSampleDrives', () => {
  it('ends every drive in the past', () => {
    expect(Math.max(...drives.map((drive) => Date.parse(drive.endedAt)))).toBeLessThan(
      START_TIME_MS,
    );
  });

  it('alternates the recent drives with and without a 0–100 time', () => {
    const hasTimes = drives.slice(0, 6).map((drive) => drive.zeroToHundredS !== null);
    expect(hasTimes).toEqual([true, false, true, false, true, false]);
  });
});
