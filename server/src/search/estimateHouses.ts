import type { Coordinate } from '@pacenote/contract';

import type { Candidate } from './indexSchema';
import type { Query } from './parseQuery';
import { QUERY_QUALITY_WEIGHT, type Result } from './scoreCandidate';
import type { House, SearchIndex } from './searchIndex';
import { getDistanceM } from '../geo/geometry';

const HOUSE_NUMBER = /^\d{1,5}[a-z]?$/;
const MAX_STREET_COUNT = 50;
/** Enough to reach past the flats of one building to the other side of the street. */
const NEIGHBOR_LIMIT = 12;
/** The difference between two numbers beyond which the ones between them can be anywhere. */
const MAX_NUMBER_SPAN = 200;
/** Odd and even numbers can advance at different rates, so the same side is preferred up to this. */
const MAX_SAME_SIDE_SPAN = 40;
const MAX_SPAN_M = 1000;
/** How far past the first or last mapped number a house is still put beside it. */
const MAX_END_OFFSET = 10;

function interpolateHouse(
  houses: House[],
  number: number,
  maxSpan: number,
): Coordinate | undefined {
  const lower = houses.findLast((house) => house.number < number);
  const upper = houses.find((house) => house.number > number);
  if (!lower || !upper || upper.number - lower.number > maxSpan) return undefined;
  const [start, end] = [lower.candidate.place, upper.candidate.place];
  if (getDistanceM(start, end) > MAX_SPAN_M) return undefined;
  const fraction = (number - lower.number) / (upper.number - lower.number);
  const [lat, lon] = (['lat', 'lon'] as const).map((axis) =>
    Number((start[axis] + (end[axis] - start[axis]) * fraction).toFixed(6)),
  );
  return { lat, lon };
}

function estimateHouse(
  index: SearchIndex,
  street: Candidate,
  typedNumber: string,
): Candidate | undefined {
  const number = parseInt(typedNumber, 10);
  const houses = index
    .findHousesAround(street.streetKey ?? '', number, NEIGHBOR_LIMIT)
    .sort((first, second) => first.number - second.number);
  if (houses.length === 0) return undefined;
  const getOffset = (house: House): number => Math.abs(house.number - number);
  const nearest = houses.reduce((best, house) =>
    getOffset(house) < getOffset(best) ? house : best,
  );
  const { place } = nearest.candidate;

  const sameSideHouses = houses.filter((house) => getOffset(house) % 2 === 0);
  // With an offset of 0, "12" was typed where "12a" is mapped, or the reverse.
  const interpolated =
    getOffset(nearest) === 0
      ? undefined
      : (interpolateHouse(sameSideHouses, number, MAX_SAME_SIDE_SPAN) ??
        interpolateHouse(houses, number, MAX_NUMBER_SPAN));
  if (!interpolated && getOffset(nearest) > MAX_END_OFFSET) return undefined;

  const streetName = street.place.name;
  const isNumberFirst = place.name.startsWith(String(nearest.number));
  const name = isNumberFirst ? `${typedNumber} ${streetName}` : `${streetName} ${typedNumber}`;
  const mappedHouse = houses.find(
    ({ candidate }) => candidate.place.name.toLowerCase() === name.toLowerCase(),
  );
  if (mappedHouse) return mappedHouse.candidate;
  return {
    ...nearest.candidate,
    // The house is not in the index, so it takes an id that no place has.
    id: -nearest.candidate.id,
    place: { ...place, ...interpolated, name, isApproximate: true },
  };
}

/** For each street among `results`, estimates the position of the house that `query` numbers. */
export function estimateHouses(index: SearchIndex, query: Query, results: Result[]): Result[] {
  const numbers = query.tokens.map(({ term }) => term).filter((term) => HOUSE_NUMBER.test(term));
  return results
    .filter(({ candidate }) => candidate.streetKey !== undefined)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_STREET_COUNT)
    .flatMap((result) => {
      const streetTerms = result.candidate.terms.names.flat();
      const houseNumbers = numbers.filter((term) => !streetTerms.includes(term));
      if (houseNumbers.length !== 1) return [];
      const candidate = estimateHouse(index, result.candidate, houseNumbers[0]);
      if (!candidate) return [];
      // Scores the house as the street would score if it had the number.
      const numberShare = 1 / query.tokens.filter(({ isOptional }) => !isOptional).length;
      const { queryQuality, inexactWordCount } = result.match;
      const match = {
        ...result.match,
        queryQuality: Math.min(queryQuality + numberShare, 1),
        inexactWordCount: Math.max(inexactWordCount - 1, 0),
      };
      const score =
        match.queryQuality * QUERY_QUALITY_WEIGHT + match.nameCoverage + candidate.importance;
      return { candidate, source: 'name' as const, match, score };
    });
}
