import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoExecutable } from '../expoCli';
import { withTemporaryDirectory } from '../temporaryFiles';

const PLATFORMS = ['ios', 'android'];
/** A production export fails without these. The bundles are only inspected, never run. */
const EXAMPLE_VARIABLES = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example',
};

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

export interface PlatformExport {
  platform: string;
  bundleBytes: number;
  assetBytes: number;
  fontNames: string[];
  /** From the project root, with a leading slash. */
  sourcePaths: string[];
}

export function readJson<Value>(...pathSegments: string[]): Value {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function readPlatformExport(outputDirectory: string, platform: string): PlatformExport {
  const { fileMetadata } = readJson<ExportMetadata>(outputDirectory, 'metadata.json');
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(outputDirectory, `${bundle}.map`);
  const getFileSize = (file: string): number => statSync(path.join(outputDirectory, file)).size;
  return {
    platform,
    bundleBytes: getFileSize(bundle),
    assetBytes: assets.reduce((total, asset) => total + getFileSize(asset.path), 0),
    fontNames: sources
      .filter((sourcePath) => /\.[ot]tf$/.test(sourcePath))
      .map((sourcePath) => path.parse(sourcePath).name),
    sourcePaths: sources,
  };
}

/** Exports the production bundle of each platform to a temporary directory and describes it. */
export function exportProductionBundles(): Promise<PlatformExport[]> {
  console.log(`Exporting the production bundles for ${PLATFORMS.join(' and ')}…`);
  return withTemporaryDirectory(async (outputDirectory) => {
    const platformOptions = PLATFORMS.map((platform) => `--platform=${platform}`);
    const options = ['--source-maps', `--output-dir=${outputDirectory}`, ...platformOptions];
    await runExpoExecutable('cli', ['export', ...options], EXAMPLE_VARIABLES);
    return PLATFORMS.map((platform) => readPlatformExport(outputDirectory, platform));
  });
}
