// Writes the data of the Licences screen. Paths are relative to the repository root.
import { readFileSync, writeFileSync } from 'node:fs';

import { getProjectLicenses } from 'generate-license-file';
import { format, resolveConfig } from 'prettier';

import { createLicenseCatalog, type PackageLicense } from './licenseCatalog';
import { dependencies } from '../../package.json';
import { getPackageDirectory } from '../release/bundleContents';
import { exportProductionBundles, readJson } from '../release/productionExport';

interface PackageManifest {
  name: string;
  version: string;
  license: string;
  private?: boolean;
}

const OUTPUT_FILE = 'src/components/about/licenses.json';

/** Packages that are published without the license file of their monorepo. */
const MONOREPO_LICENSE_FILES = [
  { namePattern: /^(@react-native\/|metro-runtime$)/, file: 'node_modules/react-native/LICENSE' },
  { namePattern: /^(expo-router|@expo\/ui)$/, file: 'node_modules/expo/LICENSE' },
];

/** Assets whose license differs from that of the package that contains them. */
const ASSET_LICENSE_FILES = [
  {
    name: 'Source Sans 3',
    license: 'OFL-1.1',
    file: 'node_modules/@expo-google-fonts/source-sans-3/LICENSE_FONT',
  },
  { name: 'Material Icons', license: 'Apache-2.0', file: 'dev/licenses/Apache-2.0.txt' },
  { name: 'Mapbox logo', license: 'BSD-3-Clause', file: 'assets/images/mapbox-logo.LICENSE.txt' },
];

/** Bundled packages, plus direct dependencies, some of which ship only native code. */
async function readShippedManifests(): Promise<PackageManifest[]> {
  const sourcePaths = (await exportProductionBundles()).flatMap((bundle) => bundle.sourcePaths);
  const directories = new Set([
    ...sourcePaths.flatMap((sourcePath) => getPackageDirectory(sourcePath) ?? []),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ]);
  const manifestsByName = new Map<string, PackageManifest>();
  for (const directory of directories) {
    const manifest = readJson<PackageManifest>(directory, 'package.json');
    if (!manifest.private) manifestsByName.set(manifest.name, manifest);
  }
  return [...manifestsByName.values()];
}

async function readPackageLicenses(manifests: PackageManifest[]): Promise<PackageLicense[]> {
  const replacements = MONOREPO_LICENSE_FILES.flatMap(({ namePattern, file }) =>
    manifests.filter(({ name }) => namePattern.test(name)).map(({ name }) => [name, file]),
  );
  const projectLicenses = await getProjectLicenses('package.json', {
    replace: Object.fromEntries(replacements),
  });
  return manifests.map(({ name, version, license }) => {
    const packageId = `${name}@${version}`;
    const match = projectLicenses.find((entry) => entry.dependencies.includes(packageId));
    if (match === undefined) throw new Error(`No production license entry for ${packageId}`);
    return { name, license, text: [match.content, ...match.notices].join('\n\n') };
  });
}

async function writeLicenseCatalog(): Promise<void> {
  const catalog = createLicenseCatalog([
    ...(await readPackageLicenses(await readShippedManifests())),
    ...ASSET_LICENSE_FILES.map((asset) => ({ ...asset, text: readFileSync(asset.file, 'utf8') })),
  ]);
  const formatOptions = { ...(await resolveConfig(OUTPUT_FILE)), filepath: OUTPUT_FILE };
  writeFileSync(OUTPUT_FILE, await format(JSON.stringify(catalog), formatOptions));
  console.log(`Wrote ${catalog.packages.length} licenses to ${OUTPUT_FILE}`);
}

void writeLicenseCatalog();
