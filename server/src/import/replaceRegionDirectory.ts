import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, realpath, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { getRegionPaths } from '../region/manifest';

/** A directory is replaceable when it is absent, empty, or a region and nothing else. */
async function assertReplaceable(directory: string): Promise<void> {
  if (!existsSync(directory)) return;
  if (!(await stat(directory)).isDirectory()) {
    throw new Error(`output ${directory} is not a directory`);
  }
  const paths = getRegionPaths(directory);
  const regionFiles = existsSync(paths.manifest) ? Object.values(paths) : [];
  const foreignEntry = (await readdir(directory)).find(
    (entry) => entry !== '.DS_Store' && !regionFiles.includes(path.join(directory, entry)),
  );
  if (foreignEntry) {
    throw new Error(
      `output ${directory} contains ${foreignEntry}, which is not part of a region. ` +
        'Pass a new or empty directory as --output',
    );
  }
}

/**
 * Calls `buildRegion` with an empty directory on the same file system and, once it resolves,
 * renames that to `outputDirectory`. On any failure `outputDirectory` is unchanged.
 */
export async function replaceRegionDirectory<Result>(
  outputDirectory: string,
  buildRegion: (regionDirectory: string, workDirectory: string) => Promise<Result>,
): Promise<Result> {
  const target = existsSync(outputDirectory)
    ? await realpath(outputDirectory)
    : path.resolve(outputDirectory);
  await assertReplaceable(target);
  await mkdir(path.dirname(target), { recursive: true });

  const workDirectory = await mkdtemp(`${target}.import-`);
  const nextDirectory = path.join(workDirectory, 'next');
  const previousDirectory = path.join(workDirectory, 'previous');
  try {
    await mkdir(nextDirectory);
    const result = await buildRegion(nextDirectory, workDirectory);
    // Files may have been added during a long build.
    await assertReplaceable(target);
    if (existsSync(target)) await rename(target, previousDirectory);
    await rename(nextDirectory, target);
    return result;
  } finally {
    const isSwapIncomplete = existsSync(previousDirectory) && !existsSync(target);
    if (isSwapIncomplete) await rename(previousDirectory, target);
    await rm(workDirectory, { recursive: true });
  }
}
