import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Operation<Result> = (temporaryPath: string) => Promise<Result>;

/** The directory exists until `operation` settles. */
export async function withTemporaryDirectory<Result>(
  operation: Operation<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pacenote-'));
  return operation(directory).finally(() => rm(directory, { recursive: true }));
}

/** Keeps `extract` in an `.osm.pbf` file until `operation` settles. */
export function withTemporaryExtract<Result>(
  extract: Buffer,
  operation: Operation<Result>,
): Promise<Result> {
  return withTemporaryDirectory(async (directory) => {
    const sourcePath = path.join(directory, 'extract.osm.pbf');
    await writeFile(sourcePath, extract);
    return operation(sourcePath);
  });
}
