import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Keeps `extract` in an `.osm.pbf` file until `readExtract` settles. */
export async function withTemporaryExtract<Result>(
  extract: Buffer,
  readExtract: (sourcePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pacenote-'));
  try {
    const sourcePath = path.join(directory, 'extract.osm.pbf');
    await writeFile(sourcePath, extract);
    return await readExtract(sourcePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
