import { existsSync } from 'node:fs';

import { afterAll, describe, expect, it } from 'vitest';

import { importRegion } from './importRegion';
import { toCoordinate } from '../../../dev/servers/sampleTown/landmarks';
import { ExtractBuilder } from '../../../test/server/extractBuilder';
import { findRoute } from '../../../test/server/findRoute';
import { TemporaryDirectory } from '../../../test/server/temporaryDirectory';
import { getDistanceM } from '../geo/geometry';
import { getRegionPaths } from '../region/manifest';
import { openRegion } from '../region/openRegion';
import { createValhallaActor } from '../routing/valhallaActor';

const directory = new TemporaryDirectory();

afterAll(() => directory.remove());

function createOptions({ data }: ExtractBuilder) {
  return { sourcePath: directory.writeExtract(data), outputDirectory: directory.createPath() };
}

/** Returns Valhalla's `driving_side` for the eastbound road at `y`. */
async function readGraphDrivingSide(regionDirectory: string, y = 0) {
  const { routes } = await createValhallaActor(getRegionPaths(regionDirectory).routingGraph).route({
    locations: [toCoordinate([50, y]), toCoordinate([450, y])],
    costing: 'auto',
    format: 'osrm',
  });
  return routes[0].legs[0].steps[0].driving_side;
}

describe('importRegion', () => {
  it.each(['left', 'right'] as const)(
    'builds a %s-hand graph from the drivingSide option',
    async (drivingSide) => {
      const regionDirectory = await directory.createRegion(new ExtractBuilder().data, drivingSide);
      expect(await readGraphDrivingSide(regionDirectory)).toBe(drivingSide);
    },
  );

  it('reads the driving side from a complete country boundary', async () => {
    const options = createOptions(new ExtractBuilder().addCountry('Malta', 4000));
    expect((await importRegion(options)).drivingSide).toBe('left');
  });

  it('extends the driving side to roads beyond the country boundary', async () => {
    const options = createOptions(
      new ExtractBuilder()
        .addRoad([0, 500], [500, 500], {})
        .addRoad([0, 5000], [500, 5000], {})
        .addCountry('Andorra', 4000),
    );
    await importRegion(options);
    expect(await readGraphDrivingSide(options.outputDirectory, 5000)).toBe('right');
  });

  it('uses the side of each country in an extract that spans both', async () => {
    const londonY = 500_000;
    const options = createOptions(
      new ExtractBuilder()
        .addRoad([0, 500], [500, 500], {})
        .addRoad([-160_000, londonY], [-159_500, londonY], {})
        .addCountry('Andorra', 4000),
    );
    await importRegion(options);

    const { router } = await openRegion(options.outputDirectory);
    const points = [toCoordinate([50, 0]), toCoordinate([-159_900, londonY])];
    const routes = await Promise.all(
      points.map((from) => findRoute(router, { from, to: { ...from, lon: from.lon + 0.003 } })),
    );
    expect(routes.map(({ drivingSide }) => drivingSide)).toEqual(['right', 'left']);
  });

  it('centers the region on a road in its most important settlement', async () => {
    const builder = new ExtractBuilder()
      .addNode([250, 30], { place: 'village', name: 'Planken' })
      .addNode([250, 5030], { place: 'town', name: 'Schaan' })
      .addNode([0, 50_000], { place: 'city', name: 'Outside the extract' })
      .addRoad([0, 5000], [500, 5000], {});
    const { center } = await importRegion({ ...createOptions(builder), drivingSide: 'right' });
    expect(getDistanceM(center, toCoordinate([250, 5000]))).toBeLessThan(1);
  });

  it('centers the region on its capital although another town is larger', async () => {
    const builder = new ExtractBuilder()
      .addNode([250, 30], { place: 'town', name: 'Schaan', population: '6000', capital: '8' })
      .addNode([250, 5030], { place: 'town', name: 'Vaduz', population: '5700', capital: 'yes' })
      .addRoad([0, 5000], [500, 5000], {});
    const { center } = await importRegion({ ...createOptions(builder), drivingSide: 'right' });
    expect(getDistanceM(center, toCoordinate([250, 5000]))).toBeLessThan(1);
  });

  it('rebuilds a region from the extract inside it', async () => {
    const outputDirectory = await directory.createRegion(new ExtractBuilder().data);
    const sourcePath = getRegionPaths(outputDirectory).sourceExtract;
    await importRegion({ sourcePath, outputDirectory, drivingSide: 'left' });
    expect(await readGraphDrivingSide(outputDirectory)).toBe('left');
  });

  it('rejects an extract without roads', async () => {
    const builder = new ExtractBuilder();
    builder.data.ways = [];
    await expect(importRegion(createOptions(builder))).rejects.toThrow('no drivable roads');
  });

  it('rejects an extract that keeps only tagged nodes, as add-locations-to-ways does', async () => {
    const builder = new ExtractBuilder().addRoad([0, 500], [500, 500], {});
    builder.data.nodes = [{ ...builder.data.nodes[0], tags: { highway: 'crossing' } }];
    await expect(importRegion(createOptions(builder))).rejects.toThrow(
      /lacks 75% of the nodes of its roads.*add-locations-to-ways/,
    );
  });

  it('writes no region when signal aborts', async () => {
    const controller = new AbortController();
    const options = createOptions(new ExtractBuilder().addCountry('Malta', 4000));
    const onProgress = () => controller.abort(new Error('interrupted'));
    const result = importRegion({ ...options, onProgress, signal: controller.signal });
    await expect(result).rejects.toThrow('interrupted');
    expect(existsSync(options.outputDirectory)).toBe(false);
  });
});
