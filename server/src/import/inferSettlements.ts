import { createFeatures, type Feature } from './feature';
import { groupBy } from '../groupBy';
import type { Extract } from './readExtract';
import { findCentralPoint } from '../geo/geometry';
import { getNameKey } from '../search/tokenize';

/** Rarer `addr:city` values are mostly misspellings. */
const MIN_FEATURE_COUNT = 30;

/**
 * Returns a settlement for each common `addr:city` value that has no `place` element, as happens
 * when a clipped extract omits the center of its city.
 */
export function inferSettlements({ features, areaTags }: Extract): Feature[] {
  const knownKeys = new Set(
    features
      .filter(({ category }) => category === 'settlement')
      .flatMap(({ name, aliases }) => [name, ...aliases].map(getNameKey)),
  );
  return [...groupBy(features, ({ city }) => city)].flatMap(([name, members]) => {
    if (!name || members.length < MIN_FEATURE_COUNT || knownKeys.has(getNameKey(name))) return [];
    const tags = areaTags.get(name);
    const place = tags?.place === 'city' ? 'city' : 'municipality';
    return createFeatures({ ...tags, name, place }, findCentralPoint(members));
  });
}
