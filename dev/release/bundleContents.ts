const PRODUCTION_PATH_PATTERN = /^\/(index\.ts$|(app|assets|contract|src)[/?])/;
const TEST_FILE_PATTERN = /\.test\.tsx?$/;
/** Metro prefixes the modules that it generates with a NUL character. */
const VIRTUAL_MODULE_PREFIX = '\0';

export interface PackageManifest {
  dependencies?: Record<string, string>;
  devDependencies?: Record<string, string>;
}

/** Returns the innermost package directory of `sourcePath`, or undefined for the app's source. */
export function getPackageDirectory(sourcePath: string): string | undefined {
  return /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(sourcePath)?.[0];
}

function getPackageName(sourcePath: string): string | undefined {
  return getPackageDirectory(sourcePath)?.split('node_modules/').at(-1);
}

/** The packages that any manifest declares, except the app's own `dependencies`. */
export function getDevOnlyPackageNames(
  appManifest: PackageManifest,
  workspaceManifests: PackageManifest[],
): string[] {
  return [appManifest, ...workspaceManifests]
    .flatMap((manifest) => Object.keys({ ...manifest.dependencies, ...manifest.devDependencies }))
    .filter((name) => appManifest.dependencies?.[name] === undefined);
}

export function findForbiddenSources(
  sourcePaths: string[],
  devOnlyPackageNames: string[],
): string[] {
  return sourcePaths.filter((sourcePath) => {
    if (sourcePath.startsWith(VIRTUAL_MODULE_PREFIX)) return false;
    const packageName = getPackageName(sourcePath);
    if (packageName !== undefined) return devOnlyPackageNames.includes(packageName);
    return !PRODUCTION_PATH_PATTERN.test(sourcePath) || TEST_FILE_PATTERN.test(sourcePath);
  });
}
