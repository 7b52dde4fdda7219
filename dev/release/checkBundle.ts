// Exports the production bundles, prints their sizes, and fails if they hold development code.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  findForbiddenSources,
  getDevOnlyPackageNames,
  getPackageSizes,
  type PackageManifest,
  type SourceMap,
} from './bundleContents';
import { PROJECT_ROOT, runExpoExecutable } from './expoCli';
import appManifest from '../../package.json';
import { fontFamilies } from '../../src/theme/typography';

const PLATFORMS = ['ios', 'android'];
const EXPECTED_FONT_NAMES = [...Object.values(fontFamilies), 'Ionicons', 'MaterialIcons'];
const LISTED_PACKAGE_COUNT = 8;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

interface PlatformExport {
  bundleBytes: number;
  assetBytes: number;
  fontNames: string[];
  sourceMap: SourceMap;
}

function readJson<Value>(...pathSegments: string[]): Value {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function readPlatformExport(outputDirectory: string, platform: string): PlatformExport {
  const { fileMetadata } = readJson<ExportMetadata>(outputDirectory, 'metadata.json');
  const { bundle, assets } = fileMetadata[platform];
  const sourceMap = readJson<SourceMap>(outputDirectory, `${bundle}.map`);
  const getFileSize = (file: string): number => statSync(path.join(outputDirectory, file)).size;
  return {
    bundleBytes: getFileSize(bundle),
    assetBytes: assets.reduce((total, asset) => total + getFileSize(asset.path), 0),
    fontNames: sourceMap.sources
      .filter((sourcePath) => /\.[ot]tf$/.test(sourcePath))
      .map((sourcePath) => path.parse(sourcePath).name),
    sourceMap,
  };
}

function printReport(
  platform: string,
  { bundleBytes, assetBytes, fontNames, sourceMap }: PlatformExport,
): void {
  console.log(`
${platform}
  Hermes bytecode  ${formatSize(bundleBytes)}, ${sourceMap.sources.length} modules
  Assets           ${formatSize(assetBytes)}
  Fonts            ${fontNames.join(', ')}
  Largest packages by source size`);
  for (const [name, size] of getPackageSizes(sourceMap).slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`    ${formatSize(size)}  ${name}`);
  }
}

function findUnexpectedContents({ fontNames, sourceMap }: PlatformExport): string[] {
  const workspaceManifests = appManifest.workspaces.map((workspace) =>
    readJson<PackageManifest>(PROJECT_ROOT, workspace, 'package.json'),
  );
  const devOnlyPackageNames = getDevOnlyPackageNames(appManifest, workspaceManifests);
  return [
    ...findForbiddenSources(sourceMap.sources, devOnlyPackageNames),
    ...fontNames.filter((name) => !EXPECTED_FONT_NAMES.includes(name)),
  ];
}

async function checkBundles(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pacenote-export-'));
  try {
    console.log(`Exporting the production bundles for ${PLATFORMS.join(' and ')}…`);
    await runExpoExecutable('cli', [
      'export',
      '--source-maps',
      `--output-dir=${outputDirectory}`,
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ]);
    for (const platform of PLATFORMS) {
      const platformExport = readPlatformExport(outputDirectory, platform);
      printReport(platform, platformExport);
      for (const name of findUnexpectedContents(platformExport)) {
        console.error(`The ${platform} production bundle must not contain ${name}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
