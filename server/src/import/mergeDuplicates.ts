import type { PlaceCategory } from '@pacenote/contract';

import type { Feature } from './feature';
import { groupBy } from './groupBy';
import { findCentralPoint, getDistanceM } from '../geo/geometry';
import { splitWords } from '../search/tokenize';

/** Features of one name within this distance are one place. Branches of a chain can be close. */
const MERGE_DISTANCES_M: Partial<Record<PlaceCategory, number>> = {
  settlement: 5000,
  street: 4000,
  park: 2000,
  transit: 300,
  food: 50,
  shop: 50,
};
const DEFAULT_MERGE_DISTANCE_M = 150;

/** Points of interest merge across categories, since a shop and its building often share a name. */
function getMergeKey({ category, name, city }: Feature): string {
  // Not transliterated: distinct Chinese or accented names can share one Latin form.
  const nameKey = splitWords(name).join(' ');
  if (category === 'settlement') return nameKey;
  return `${nameKey}|${category === 'street' || category === 'address' ? category : ''}|${city}`;
}

function isSamePlace(first: Feature, second: Feature): boolean {
  const distanceM = getDistanceM(first, second);
  return [first, second].every(
    ({ category }) => distanceM <= (MERGE_DISTANCES_M[category] ?? DEFAULT_MERGE_DISTANCE_M),
  );
}

/** Links features through their neighbors. Each cluster starts with its most important feature. */
function clusterFeatures(features: Feature[]): Feature[][] {
  const unassigned = new Set(
    features.sort((first, second) => second.importance - first.importance),
  );
  const clusters: Feature[][] = [];
  for (const seed of unassigned) {
    unassigned.delete(seed);
    const cluster = [seed];
    // Also visits the members that it appends.
    for (const member of cluster) {
      const neighbors = [...unassigned].filter((feature) => isSamePlace(member, feature));
      for (const neighbor of neighbors) unassigned.delete(neighbor);
      cluster.push(...neighbors);
    }
    clusters.push(cluster);
  }
  return clusters;
}

function mergeCluster(cluster: Feature[]): Feature {
  const representative = findCentralPoint(
    cluster.filter(({ importance }) => importance === cluster[0].importance),
  );
  const { street, houseNumber } = cluster.find((member) => member.houseNumber) ?? representative;
  const aliases = [...new Set(cluster.flatMap((member) => member.aliases))];
  return { ...representative, street, houseNumber, aliases };
}

/** Reduces the segments of a street, or a node and its building, to one feature. */
export function mergeDuplicates(features: Feature[]): Feature[] {
  return [...groupBy(features, getMergeKey).values()].flatMap((group) =>
    group.length === 1 ? group : clusterFeatures(group).map(mergeCluster),
  );
}
