import type { ExtractBuilder } from './extractBuilder';
import type { TemporaryDirectory } from './temporaryDirectory';
import { buildPlaces } from '../../server/src/import/buildPlaces';
import { readExtract } from '../../server/src/import/readExtract';
import { SearchIndex } from '../../server/src/search/searchIndex';
import { writeSearchIndex } from '../../server/src/search/writeSearchIndex';

/** Imports the places of an extract, without the routing graph. */
export async function createSearchIndex(directory: TemporaryDirectory, { data }: ExtractBuilder) {
  const databasePath = directory.createPath();
  await writeSearchIndex(
    databasePath,
    buildPlaces(await readExtract(directory.writeExtract(data))),
  );
  return new SearchIndex(databasePath);
}
