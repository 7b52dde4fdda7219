import { copyFile } from 'node:fs/promises';

import type { DrivingSide } from '@pacenote/contract';

import { buildPlaces } from './buildPlaces';
import { resolveDrivingSide } from './drivingSide';
import { createFallbackBoundaries } from './fallbackBoundaries';
import { findRegionCenter } from './findRegionCenter';
import { readExtract } from './readExtract';
import { replaceRegionDirectory } from './replaceRegionDirectory';
import { RoutingGraphBuilder } from './routingGraphBuilder';
import { findTimeZoneAreas } from './timeZoneAreas';
import {
  getRegionPaths,
  measureServedBytes,
  readSourceDrivingSide,
  REGION_FORMAT_VERSION,
  type RegionManifest,
  writeRegionManifest,
} from '../region/manifest';
import { writeSearchIndex } from '../search/writeSearchIndex';

interface ImportOptions {
  sourcePath: string;
  outputDirectory: string;
  /**
   * Required when the extract lacks the complete boundary of its country, unless `sourcePath` is
   * the `source.osm.pbf` of a region, whose side then applies.
   */
  drivingSide?: DrivingSide;
  /** Receives a line such as "Reading the extract: 40%" whenever that line changes. */
  onProgress?: (message: string) => void;
  signal?: AbortSignal;
}

export interface BuildOptions extends Omit<ImportOptions, 'outputDirectory'> {
  regionDirectory: string;
  /** Receives intermediate files. */
  workDirectory: string;
}

type ProgressReporter = (stage: string, fraction?: number) => void;

function createProgressReporter({ onProgress, signal }: BuildOptions): ProgressReporter {
  let previousMessage = '';
  return (stage, fraction) => {
    signal?.throwIfAborted();
    const message = fraction === undefined ? stage : `${stage}: ${Math.floor(fraction * 10) * 10}%`;
    if (message !== previousMessage) onProgress?.(message);
    previousMessage = message;
  };
}

/** Writes a region's files into `regionDirectory`. */
export async function buildRegion(options: BuildOptions): Promise<RegionManifest> {
  const { sourcePath, regionDirectory, workDirectory, signal } = options;
  const reportProgress = createProgressReporter(options);
  const paths = getRegionPaths(regionDirectory);
  const extract = await readExtract(sourcePath, (fraction) =>
    reportProgress('Reading the extract', fraction),
  );
  await copyFile(sourcePath, paths.sourceExtract);

  reportProgress('Reading country boundaries');
  const graphBuilder = new RoutingGraphBuilder(paths.sourceExtract, workDirectory, signal);
  const countries = await graphBuilder.findCountries();
  const requestedSide = options.drivingSide ?? (await readSourceDrivingSide(sourcePath));
  const drivingSide = resolveDrivingSide(countries, extract.roadPoints, requestedSide);

  reportProgress('Building the routing graph');
  const timeZoneAreas = findTimeZoneAreas(extract.roadPoints, extract.roadBounds);
  const fallbackBoundaries = createFallbackBoundaries(timeZoneAreas, drivingSide);
  await graphBuilder.writeGraph(paths.routingGraph, fallbackBoundaries);

  reportProgress('Resolving addresses');
  const places = buildPlaces(extract);
  await writeSearchIndex(paths.searchIndex, places, (fraction) =>
    reportProgress('Building the search index', fraction),
  );

  const manifest: RegionManifest = {
    formatVersion: REGION_FORMAT_VERSION,
    bounds: extract.roadBounds,
    center: findRegionCenter(extract),
    drivingSide,
    counts: { ...extract.counts, places: places.length },
    servedBytes: await measureServedBytes(regionDirectory),
  };
  await writeRegionManifest(regionDirectory, manifest);
  return manifest;
}

/** Builds a region from an `.osm.pbf` file. An existing region is replaced only on success. */
export function importRegion({
  outputDirectory,
  ...options
}: ImportOptions): Promise<RegionManifest> {
  return replaceRegionDirectory(outputDirectory, (regionDirectory, workDirectory) =>
    buildRegion({ ...options, regionDirectory, workDirectory }),
  );
}
