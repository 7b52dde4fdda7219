// Exports the production bundles, prints their sizes, and fails if they contain development code.
import {
  findForbiddenSources,
  getDevOnlyPackageNames,
  getPackageSizes,
  type PackageManifest,
} from './bundleContents';
import { PROJECT_ROOT } from './expoCli';
import { exportProductionBundles, type PlatformExport, readJson } from './productionExport';
import appManifest from '../../package.json';
import { fontFamilies } from '../../src/theme/typography';

const EXPECTED_FONT_NAMES = [...Object.values(fontFamilies), 'Ionicons', 'MaterialIcons'];
const LISTED_PACKAGE_COUNT = 8;

function formatSize(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function printReport({
  platform,
  bundleBytes,
  assetBytes,
  fontNames,
  sourceMap,
}: PlatformExport): void {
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
  for (const platformExport of await exportProductionBundles()) {
    printReport(platformExport);
    for (const name of findUnexpectedContents(platformExport)) {
      console.error(`The ${platformExport.platform} production bundle must not contain ${name}`);
      process.exitCode = 1;
    }
  }
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
