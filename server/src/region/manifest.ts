import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { coordinateSchema, type DrivingSide, drivingSideSchema } from '@pacenote/contract';
import { z } from 'zod';

export const DEFAULT_REGION_DIRECTORY = 'data/region';

/** Increment when the search schema, the tokenizer or the routing graph's content changes. */
export const REGION_FORMAT_VERSION = 2;

const versionedSchema = z.object({ formatVersion: z.number().int() });

const manifestSchema = versionedSchema.extend({
  /** Extent of the drivable roads. */
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  /** A point on a drivable road in the most important settlement. */
  center: coordinateSchema,
  /** The side of most roads. A route has the side of the road that it starts on. */
  drivingSide: drivingSideSchema,
  counts: z.object({
    nodes: z.number(),
    ways: z.number(),
    relations: z.number(),
    places: z.number(),
  }),
  /** Result of `measureServedBytes` at import. A mismatch indicates an incomplete copy of the region. */
  servedBytes: z.number(),
});
export type RegionManifest = z.infer<typeof manifestSchema>;

type RegionPaths = Record<'manifest' | 'searchIndex' | 'routingGraph' | 'sourceExtract', string>;

export function getRegionPaths(regionDirectory: string): RegionPaths {
  return {
    manifest: path.resolve(regionDirectory, 'pacenote-region.json'),
    searchIndex: path.resolve(regionDirectory, 'search.sqlite'),
    routingGraph: path.resolve(regionDirectory, 'routing.tar'),
    sourceExtract: path.resolve(regionDirectory, 'source.osm.pbf'),
  };
}

/** Returns the total size of the files that a server reads. */
export async function measureServedBytes(regionDirectory: string): Promise<number> {
  const { searchIndex, routingGraph } = getRegionPaths(regionDirectory);
  return (await stat(searchIndex)).size + (await stat(routingGraph)).size;
}

/** Rejects when `regionDirectory` contains no region, or one of another format version. */
export async function readRegionManifest(regionDirectory: string): Promise<RegionManifest> {
  const paths = getRegionPaths(regionDirectory);
  const throwInvalidManifest = (cause: unknown): never => {
    throw new Error(
      `${regionDirectory} is not a region: ${path.basename(paths.manifest)} is missing or ` +
        'invalid. Build one with: npm run import-region -- FILE.osm.pbf',
      { cause },
    );
  };
  const content = await readFile(paths.manifest, 'utf8')
    .then((text) => versionedSchema.loose().parse(JSON.parse(text)))
    .catch(throwInvalidManifest);
  if (content.formatVersion !== REGION_FORMAT_VERSION) {
    throw new Error(
      `${regionDirectory} has formatVersion ${content.formatVersion}, expected ` +
        `${REGION_FORMAT_VERSION}. Rebuild it with: npm run import-region -- ` +
        `"${paths.sourceExtract}" --output "${path.resolve(regionDirectory)}"`,
    );
  }
  return manifestSchema.parseAsync(content).catch(throwInvalidManifest);
}

/** When `sourcePath` is the extract inside a region of any format, returns that region's side. */
export async function readSourceDrivingSide(sourcePath: string): Promise<DrivingSide | undefined> {
  const { manifest, sourceExtract } = getRegionPaths(path.dirname(sourcePath));
  if (path.resolve(sourcePath) !== sourceExtract) return undefined;
  // A damaged manifest must not prevent the rebuild that replaces it.
  return readFile(manifest, 'utf8')
    .then((text) => manifestSchema.pick({ drivingSide: true }).parse(JSON.parse(text)).drivingSide)
    .catch(() => undefined);
}

export async function writeRegionManifest(
  regionDirectory: string,
  manifest: RegionManifest,
): Promise<void> {
  await writeFile(getRegionPaths(regionDirectory).manifest, JSON.stringify(manifest, null, 2));
}
