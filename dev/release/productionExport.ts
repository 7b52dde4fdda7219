import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SourceMap } from './bundleContents';
import { runExpoExecutable } from './expoCli';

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
  sourceMap: SourceMap;
}

export function readJson<Value>(...pathSegments: string[]): Value {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function readPlatformExport(outputDirectory: string, platform: string): PlatformExport {
  const { fileMetadata } = readJson<ExportMetadata>(outputDirectory, 'metadata.json');
  const { bundle, assets } = fileMetadata[platform];
  const sourceMap = readJson<SourceMap>(outputDirectory, `${bundle}.map`);
  const getFileSize = (file: string): number => statSync(path.join(outputDirectory, file)).size;
  return {
    platform,
    bundleBytes: getFileSize(bundle),
    assetBytes: assets.reduce((total, asset) => total + getFileSize(asset.path), 0),
    fontNames: sourceMap.sources
      .filter((sourcePath) => /\.[ot]tf$/.test(sourcePath))
      .map((sourcePath) => path.parse(sourcePath).name),
    sourceMap,
  };
}

/** Exports the production bundle of each platform to a temporary directory and describes it. */
export async function exportProductionBundles(): Promise<PlatformExport[]> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pacenote-export-'));
  try {
    console.log(`Exporting the production bundles for ${PLATFORMS.join(' and ')}…`);
    await runExpoExecutable(
      'cli',
      [
        'export',
        '--source-maps',
        `--output-dir=${outputDirectory}`,
        ...PLATFORMS.map((platform) => `--platform=${platform}`),
      ],
      EXAMPLE_VARIABLES,
    );
    return PLATFORMS.map((platform) => readPlatformExport(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
