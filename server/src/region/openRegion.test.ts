import { cpSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { getRegionPaths, REGION_FORMAT_VERSION } from './manifest';
import { openRegion } from './openRegion';
import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';

const directory = new TemporaryDirectory();
let intactDirectory: string;
let regionDirectory: string;

beforeAll(async () => {
  intactDirectory = await directory.createRegion(new ExtractBuilder().data);
});
beforeEach(() => {
  regionDirectory = directory.createPath();
  cpSync(intactDirectory, regionDirectory, { recursive: true });
});
afterAll(() => directory.remove());

describe('openRegion', () => {
  it('rejects with the import command when the directory is not a region', async () => {
    await expect(openRegion(directory.createPath())).rejects.toThrow('npm run import-region');
  });

  it('rejects with the source extract’s path when formatVersion differs', async () => {
    writeFileSync(getRegionPaths(regionDirectory).manifest, '{"formatVersion":0}');
    await expect(openRegion(regionDirectory)).rejects.toThrow(/formatVersion 0.*source\.osm\.pbf/);
  });

  it('rejects with the manifest’s file name when a field is missing', async () => {
    const manifest = JSON.stringify({ formatVersion: REGION_FORMAT_VERSION });
    writeFileSync(getRegionPaths(regionDirectory).manifest, manifest);
    await expect(openRegion(regionDirectory)).rejects.toThrow(
      'pacenote-region.json is missing or invalid',
    );
  });

  describe.each(['routingGraph', 'searchIndex'] as const)('%s', (file) => {
    it('is rejected when missing', async () => {
      rmSync(getRegionPaths(regionDirectory)[file]);
      await expect(openRegion(regionDirectory)).rejects.toThrow('is damaged');
    });

    it('is rejected when truncated', async () => {
      const filePath = getRegionPaths(regionDirectory)[file];
      truncateSync(filePath, statSync(filePath).size - 512);
      await expect(openRegion(regionDirectory)).rejects.toThrow('is damaged');
    });
  });
});
