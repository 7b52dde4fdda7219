import type { Coordinate, Place } from '@pacenote/contract';

import { isExactMatch, type Result } from './scoreCandidate';
import { getDistanceM } from '../geo/geometry';
import { groupBy } from '../groupBy';

/** Bus stops, houses and the like, which are often named after something more important. */
const MAX_MINOR_IMPORTANCE = 0.2;
/** Settlements, stations, hospitals and places that have a Wikipedia article. */
const MIN_PROMINENT_IMPORTANCE = 0.45;
const MIN_TOWN_IMPORTANCE = 0.8;
/** How many prominent places can outrank nearer ones on a part of their name. */
const MAX_PROMINENT_COUNT = 3;
const MIN_BRANCH_COUNT = 3;
const QUALITY_TOLERANCE = 0.001;

function isPointOfInterest({ candidate: { place, importance } }: Result): boolean {
  return (
    place.kind !== undefined && place.category !== 'street' && importance >= MAX_MINOR_IMPORTANCE
  );
}

/** "alb" covers the one word of "Alba", but is as likely to start "Albert Heijn". */
function isSingleWordPrefix({ candidate, match }: Result): boolean {
  return match.inexactWordCount > 0 && !match.usesContext && candidate.terms.names[0]?.length === 1;
}

/** Returns the best result of each place, best first. A place of the queried kind stays one. */
function removeDuplicates(results: Result[]): Result[] {
  results.sort(
    (first, second) => second.score - first.score || first.candidate.id - second.candidate.id,
  );
  return Array.from(groupBy(results, ({ candidate }) => candidate.id).values(), (duplicates) => {
    const [best] = duplicates;
    return duplicates.some(({ source }) => source === 'kind') ? { ...best, source: 'kind' } : best;
  });
}

/** A cash machine or a bicycle rack, which often has the name of the shop that it belongs to. */
function isFacility({ candidate: { place, importance }, source }: Result): boolean {
  return source === 'name' && place.category === 'other' && importance < MAX_MINOR_IMPORTANCE;
}

/** When the best result is a branch of a chain, "Spar Express" matches as well as "Spar" does. */
function findBranches(results: Result[]): Set<Result> {
  const best = results.find((result) => !isFacility(result));
  if (best?.source !== 'name' || !isPointOfInterest(best) || isSingleWordPrefix(best)) {
    return new Set();
  }
  if (best.match.inexactWordCount > results[0].match.inexactWordCount) return new Set();
  const peers = results.filter(
    (result) =>
      isPointOfInterest(result) &&
      result.source === best.source &&
      result.match.nameCoverage > 0 &&
      result.match.queryQuality > best.match.queryQuality - QUALITY_TOLERANCE,
  );
  const wholeNamePeers = peers.filter(({ match }) => match.nameCoverage === 1);
  const { kind, name } = best.candidate.place;
  const similarCount = peers.filter(
    ({ candidate: { place } }) => place.kind === kind || place.name === name,
  ).length;
  const isProminent = best.candidate.importance >= MIN_PROMINENT_IMPORTANCE;
  const isChain = wholeNamePeers.length > 1 || (similarCount >= MIN_BRANCH_COUNT && !isProminent);
  if (!isChain) return new Set();
  const categories = new Set(
    [best, ...wholeNamePeers].map(({ candidate }) => candidate.place.category),
  );
  return new Set(peers.filter(({ candidate }) => categories.has(candidate.place.category)));
}

/** Returns a key that is equal for results that match equally well. */
function getMatchClass(result: Result, resultIndex: number): string {
  const { candidate, source, match } = result;
  if (source === 'kind' || source === 'relatedKind') return source;

  const { importance, place } = candidate;
  const isInexact = match.inexactWordCount > 0;
  const isWholeName = match.nameCoverage === 1 && !isSingleWordPrefix(result);
  const isProminent =
    place.category !== 'street' &&
    importance >= (isInexact && !isWholeName ? MIN_TOWN_IMPORTANCE : MIN_PROMINENT_IMPORTANCE) &&
    (isExactMatch(result) || resultIndex < MAX_PROMINENT_COUNT);
  const prominence = isProminent ? Math.floor(importance * 10) : importance < MAX_MINOR_IMPORTANCE;
  const isInexactNamePrefix = isInexact && result.isNamePrefix === true;
  const usesContext = match.usesContext === true;
  return [
    source,
    match.inexactWordCount,
    isWholeName,
    isInexactNamePrefix,
    usesContext,
    prominence,
  ].join();
}

/**
 * Groups the results that match equally well, in the order of each group's best score, with the
 * branches of a chain first. A group is ordered by distance from `center`, or by score without one.
 */
export function rankResults(
  results: Result[],
  center: Coordinate | undefined,
  limit: number,
): Place[] {
  const distinctResults = removeDuplicates(results);
  const branches = findBranches(distinctResults);
  const entries = distinctResults.map((result, resultIndex) => ({
    place: result.candidate.place,
    matchClass: branches.has(result) ? 'branch' : getMatchClass(result, resultIndex),
    distanceM: center ? getDistanceM(center, result.candidate.place) : 0,
  }));
  const groups = groupBy(entries, ({ matchClass }) => matchClass);
  const branchGroup = groups.get('branch');
  groups.delete('branch');
  return [...(branchGroup ? [branchGroup] : []), ...groups.values()]
    .flatMap((group, matchRank) =>
      group
        .sort((first, second) => first.distanceM - second.distanceM)
        .slice(0, limit)
        .map(({ place }) => ({ ...place, matchRank })),
    )
    .slice(0, limit);
}
