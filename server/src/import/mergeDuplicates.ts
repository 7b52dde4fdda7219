import type { PlaceCategory } from '@pacenote/contract';

import type { Feature } from './feature';
import { findCentralPoint, getDistanceM } from '../geo/geometry';
import { PointIndex } from '../geo/pointIndex';
import { groupBy } from '../groupBy';
import { isDriverStop } from '../search/placeKinds';
import { splitWords } from '../search/tokenize';

/** Features of one name within this distance are one place. Branches of a chain can be close. */
const MERGE_DISTANCES_M: Partial<Record<PlaceCategory, number>> = {
  settlement: 5000,
  street: 4000,
  park: 2000,
  transit: 300,
  food: 50,
  fuel: 50,
  charging: 50,
  groceries: 50,
  shop: 50,
};
const DEFAULT_MERGE_DISTANCE_M = 150;
/** Applies when `isUnnamed` is true, since the name then does not identify the place. */
const UNNAMED_MERGE_DISTANCE_M = 40;

/** Points of interest merge across categories, since a shop and its building often share a name. */
function getMergeKey({ category, name, city }: Feature): string {
  // Not transliterated: distinct Chinese or accented names can share one Latin form.
  const nameKey = splitWords(name).join(' ');
  if (category === 'settlement') return nameKey;
  return `${nameKey}|${category === 'street' || category === 'address' ? category : ''}|${city}`;
}

function getMergeDistanceM({ category, isUnnamed }: Feature): number {
  if (isUnnamed) return UNNAMED_MERGE_DISTANCE_M;
  return MERGE_DISTANCES_M[category] ?? DEFAULT_MERGE_DISTANCE_M;
}

function isSamePlace(first: Feature, second: Feature): boolean {
  const pair = [first, second];
  // A driver stop is not merged with another category, such as a hotel of the same name.
  const areDistinctKinds =
    first.category !== second.category && pair.every(({ kindIds }) => kindIds.length > 0);
  if (areDistinctKinds && pair.some(({ kindIds }) => kindIds.some(isDriverStop))) return false;
  return getDistanceM(first, second) <= Math.min(...pair.map(getMergeDistanceM));
}

/** Links features through their neighbors. Each cluster starts with its most important feature. */
function clusterFeatures(features: Feature[]): Feature[][] {
  const unassigned = new Set(
    features.sort((first, second) => second.importance - first.importance),
  );
  const featureIndex = new PointIndex(features);
  const clusters: Feature[][] = [];
  for (const seed of unassigned) {
    unassigned.delete(seed);
    const cluster = [seed];
    // Also visits the members that it appends.
    for (const member of cluster) {
      const neighbors = featureIndex
        .findWithin(member, getMergeDistanceM(member))
        .filter((feature) => unassigned.has(feature) && isSamePlace(member, feature));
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
  const kindIds = [...new Set(cluster.flatMap((member) => member.kindIds))];
  return { ...representative, street, houseNumber, aliases, kindIds };
}

/** Drops the unnamed node or outline of a stop that is also mapped with its name. */
function removeUnnamedDuplicates(features: Feature[]): Feature[] {
  const namedStopIndex = new PointIndex(
    features.filter(({ isUnnamed, kindIds }) => !isUnnamed && kindIds.some(isDriverStop)),
  );
  return features.filter(
    (feature) =>
      !feature.isUnnamed ||
      namedStopIndex
        .findWithin(feature, UNNAMED_MERGE_DISTANCE_M)
        .every(({ kind }) => kind !== feature.kind),
  );
}

/** Reduces the segments of a street, or a node and its building, to one feature. */
export function mergeDuplicates(features: Feature[]): Feature[] {
  return [...groupBy(removeUnnamedDuplicates(features), getMergeKey).values()].flatMap((group) =>
    group.length === 1 ? group : clusterFeatures(group).map(mergeCluster),
  );
}
