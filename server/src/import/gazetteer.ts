import type { Coordinate } from '@pacenote/contract';

import type { Feature } from './feature';
import { groupBy } from '../groupBy';
import type { NamedPoint } from './readExtract';
import { getDistanceM } from '../geo/geometry';
import { PointIndex } from '../geo/pointIndex';

/** Typical radius by kind, so that a point on the edge of a city is not assigned to a hamlet. */
const SETTLEMENT_RADII_M = {
  city: 4000,
  town: 1500,
  village: 1000,
  municipality: 500,
  hamlet: 300,
};
const MAX_SETTLEMENT_DISTANCE_M = 100_000;
const MAX_NEIGHBOR_DISTANCE_M = 250;
const MAX_DISTRICT_DISTANCE_M = 1500;
const MAX_STREET_DISTANCE_M = 100;

/** Finds the settlement, district and street of a coordinate. */
export class Gazetteer {
  private readonly settlementsByName: Map<string, Feature[]>;
  private readonly settlementIndexes: { index: PointIndex<Feature>; radiusM: number }[];
  private readonly townIndex: PointIndex<Feature>;
  private readonly districtIndex: PointIndex<Feature>;
  private readonly neighborIndex: PointIndex<Feature>;
  private readonly streetIndex: PointIndex<NamedPoint>;

  constructor(
    features: Feature[],
    streetPoints: NamedPoint[],
    readonly countryNames: string[],
  ) {
    const areas = features.filter(({ category }) => category === 'settlement');
    const selectKinds = (...kinds: string[]): Feature[] =>
      areas.filter(({ kind }) => kinds.includes(kind));

    const settlements = selectKinds(...Object.keys(SETTLEMENT_RADII_M));
    this.settlementsByName = groupBy(settlements, ({ name }) => name);
    this.settlementIndexes = Object.entries(SETTLEMENT_RADII_M).map(([kind, radiusM]) => ({
      index: new PointIndex(selectKinds(kind)),
      radiusM,
    }));
    this.neighborIndex = new PointIndex(
      features.filter(({ city }) => city !== undefined && this.settlementsByName.has(city)),
    );
    this.townIndex = new PointIndex(selectKinds('city', 'town'));
    this.districtIndex = new PointIndex(
      selectKinds('borough', 'suburb', 'quarter').map((district) => ({
        ...district,
        city: this.findSettlementName(district),
      })),
    );
    this.streetIndex = new PointIndex(streetPoints);
  }

  /** Prefers a neighbor's `addr:city`, which reflects boundaries, to the nearest center. */
  findSettlementName(point: Coordinate): string | undefined {
    const neighbor = this.neighborIndex.findNearest(point, MAX_NEIGHBOR_DISTANCE_M);
    if (neighbor) return neighbor.city;
    return this.settlementIndexes
      .flatMap(({ index, radiusM }) => {
        const nearest = index.findNearest(point, MAX_SETTLEMENT_DISTANCE_M);
        if (!nearest) return [];
        return { name: nearest.name, relativeDistance: getDistanceM(point, nearest) / radiusM };
      })
      .sort((first, second) => first.relativeDistance - second.relativeDistance)[0]?.name;
  }

  getSettlementAliases(name: string): string[] {
    return this.settlementsByName.get(name)?.[0].aliases ?? [];
  }

  findTownName(point: Coordinate): string | undefined {
    return this.townIndex.findNearest(point, MAX_SETTLEMENT_DISTANCE_M)?.name;
  }

  findDistrictName(feature: Coordinate & { city?: string }): string | undefined {
    const district = this.districtIndex.findNearest(feature, MAX_DISTRICT_DISTANCE_M);
    return district?.city === feature.city ? district?.name : undefined;
  }

  findStreetName(point: Coordinate): string | undefined {
    return this.streetIndex.findNearest(point, MAX_STREET_DISTANCE_M)?.name;
  }
}
