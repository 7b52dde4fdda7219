import type { Coordinate } from '@pacenote/contract';

import { getDistanceM } from '../geo/geometry';
import { PointIndex } from '../geo/pointIndex';
import { decodeZCode, encodeZCode } from '../geo/zOrder';
import { groupBy } from '../groupBy';
import type { OsmTags } from '../osm/pbfReader';

/** A drivable way. Its vertices are Z-order codes, which take less memory than coordinates. */
export interface StreetWay {
  name: string | undefined;
  isRoundabout: boolean;
  vertexCodes: number[];
}

export interface Junction extends Coordinate {
  streets: [string, string];
}

/** A vertex of a named street that is shared with another way. */
interface SharedVertex extends Coordinate {
  name: string;
  code: number;
}

const MAX_ROUNDABOUT_WIDTH_M = 100;
/** Two divided roads cross at four vertices, which are one junction. */
const MAX_JUNCTION_WIDTH_M = 200;

/** Returns an empty array for an unnamed way that is not a roundabout. */
export function createStreetWays(tags: OsmTags, line: Coordinate[]): StreetWay[] {
  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  if (!tags.name && !isRoundabout) return [];
  return [{ name: tags.name, isRoundabout, vertexCodes: line.map(encodeZCode) }];
}

function findSharedVertices(ways: StreetWay[]): SharedVertex[] {
  const sortedCodes = Float64Array.from(ways.flatMap(({ vertexCodes }) => vertexCodes)).sort();
  const sharedCodes = new Set(sortedCodes.filter((code, index) => code === sortedCodes[index + 1]));
  return ways.flatMap(({ name, vertexCodes }) =>
    name === undefined
      ? []
      : vertexCodes
          .filter((code) => sharedCodes.has(code))
          .map((code) => ({ name, code, ...decodeZCode(code) })),
  );
}

function pairVertex({ name, lat, lon }: SharedVertex, others: SharedVertex[]): Junction[] {
  return others.flatMap((other): Junction[] =>
    name < other.name ? [{ streets: [name, other.name], lat, lon }] : [],
  );
}

/** Returns each point where two streets share a vertex or a roundabout. */
export function findJunctions(ways: StreetWay[]): Junction[] {
  const vertices = findSharedVertices(ways);
  const crossings = [...groupBy(vertices, ({ code }) => code).values()].flatMap((group) =>
    group.flatMap((vertex) => pairVertex(vertex, group)),
  );

  const roundaboutCodes = new Set(ways.flatMap((way) => (way.isRoundabout ? way.vertexCodes : [])));
  const arms = vertices.filter(({ code }) => roundaboutCodes.has(code));
  const armIndex = new PointIndex(arms);
  const roundabouts = arms.flatMap((arm) =>
    pairVertex(arm, armIndex.findWithin(arm, MAX_ROUNDABOUT_WIDTH_M)),
  );

  const junctionsByStreets = groupBy(crossings.concat(roundabouts), ({ streets }) =>
    streets.join('\n'),
  );
  return [...junctionsByStreets.values()].flatMap((junctions) => {
    const distinctJunctions: Junction[] = [];
    for (const junction of junctions) {
      if (
        distinctJunctions.every((other) => getDistanceM(junction, other) > MAX_JUNCTION_WIDTH_M)
      ) {
        distinctJunctions.push(junction);
      }
    }
    return distinctJunctions;
  });
}
