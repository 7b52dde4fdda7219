import type { Locality, Place, SearchRequest } from '@pacenote/contract';
import { workerData } from 'piscina';

import { SearchIndex } from './searchIndex';
import { searchPlaces } from './searchPlaces';

const index = new SearchIndex((workerData as { databasePath: string }).databasePath);

export function findPlaces({ q, limit }: SearchRequest): Place[] {
  return searchPlaces(index, q, limit);
}

export function listLocalities(): Locality[] {
  return index.listLocalities();
}
