// Exports the production bundles, prints their sizes, and fails if they contain development code.
import {
  findForbiddenSources,
  getDevOnlyPackageNames,
  type PackageManifest,
} from './bundleContents';
import { PROJECT_DIRECTORY } from '../expoCli';
import { exportProductionBundles, type PlatformExport, readJson } from './productionExport';
import appManifest from '../../package.json';
import { fontFamilies } from '../../src/theme/typography';

const EXPECTED_FONT_NAMES = [...Object.values(fontFamilies), 'Ionicons', 'MaterialIcons'];

function formatSize(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function printReport(bundle: PlatformExport): void {
  console.log(`
${bundle.platform}
  Hermes bytecode  ${formatSize(bundle.bundleBytes)}, ${bundle.sourcePaths.length} modules
  Assets           ${formatSize(bundle.assetBytes)}
  Fonts            ${bundle.fontNames.join(', ')}`);
}

function findUnexpectedContents({ fontNames, sourcePaths }: PlatformExport): string[] {
  const workspaceManifests = appManifest.workspaces.map((workspace) =>
    readJson<PackageManifest>(PROJECT_DIRECTORY, workspace, 'package.json'),
  );
  const devOnlyPackageNames = getDevOnlyPackageNames(appManifest, workspaceManifests);
  return [
    ...findForbiddenSources(sourcePaths, devOnlyPackageNames),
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
