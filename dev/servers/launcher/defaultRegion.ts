import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { importRegion } from '../../../server/src/import/importRegion';
import {
  DEFAULT_REGION_DIRECTORY,
  getRegionPaths,
  readRegionManifest,
} from '../../../server/src/region/manifest';
import { withTemporaryExtract } from '../../temporaryFiles';

const SAMPLE_TOWN_DIRECTORY = 'data/sample-town';

type ImportControls = Pick<Parameters<typeof importRegion>[0], 'onProgress' | 'signal'>;

async function isRegionCurrent(regionDirectory: string, expectedExtract: Buffer): Promise<boolean> {
  // `readRegionManifest` rejects when the region is absent or has another format version.
  const [manifest, extract] = await Promise.allSettled([
    readRegionManifest(regionDirectory),
    readFile(getRegionPaths(regionDirectory).sourceExtract),
  ]);
  return (
    manifest.status === 'fulfilled' &&
    extract.status === 'fulfilled' &&
    extract.value.equals(expectedExtract)
  );
}

/** Returns the directory of the imported region, or else that of the up-to-date sample town. */
export async function prepareDefaultRegion(
  projectDirectory: string,
  createSampleExtract: () => Buffer,
  controls: ImportControls,
): Promise<string> {
  const importedDirectory = path.join(projectDirectory, DEFAULT_REGION_DIRECTORY);
  if (existsSync(importedDirectory)) return importedDirectory;

  const outputDirectory = path.join(projectDirectory, SAMPLE_TOWN_DIRECTORY);
  const extract = createSampleExtract();
  if (!(await isRegionCurrent(outputDirectory, extract))) {
    controls.onProgress?.(`Importing the sample town into ${SAMPLE_TOWN_DIRECTORY}`);
    await withTemporaryExtract(extract, (sourcePath) =>
      importRegion({ sourcePath, outputDirectory, drivingSide: 'right', signal: controls.signal }),
    );
  }
  return outputDirectory;
}
