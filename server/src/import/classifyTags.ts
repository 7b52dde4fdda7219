import type { PlaceCategory } from '@pacenote/contract';

import type { OsmTags } from '../osm/pbfReader';

export interface FeatureClass {
  category: PlaceCategory;
  /** The key of the matching tag, such as `place` or `amenity`. */
  kindKey: string;
  /** The value of the matching tag, such as `village` or `fast_food`. */
  kind: string;
  /** From 0 to 1. Orders results that match a query equally well. */
  importance: number;
}

type Rule = [key: string, values: RegExp, category: PlaceCategory, importance: number];

const ANY_VALUE = /^(?!no$)/;
const RESTRICTED_ACCESS = /^(no|private|permit|residents|employees)$/;
const WIKIDATA_BONUS = 0.12;
/** Above the maximum population bonus, and below the difference between a town and a city. */
const CAPITAL_BONUS = 0.09;
/** Other values are the `admin_level` of a state or a district. */
const NATIONAL_CAPITAL_VALUE = /^(yes|2)$/;

/** The first matching rule applies. */
const RULES: Rule[] = [
  ['place', /^city$/, 'settlement', 0.9],
  ['place', /^town$/, 'settlement', 0.8],
  ['place', /^village$/, 'settlement', 0.7],
  ['place', /^(borough|suburb|quarter)$/, 'settlement', 0.65],
  ['place', /^(hamlet|neighbourhood|municipality)$/, 'settlement', 0.63],
  ['place', /^square$/, 'street', 0.42],
  ['aeroway', /^(aerodrome|terminal|heliport)$/, 'transit', 0.5],
  ['railway', /^(station|halt)$/, 'transit', 0.45],
  ['amenity', /^(bus_station|ferry_terminal)$/, 'transit', 0.4],
  ['amenity', /^(restaurant|cafe|fast_food|bar|pub|ice_cream|food_court|biergarten)$/, 'food', 0.3],
  ['amenity', /^fuel$/, 'fuel', 0.33],
  ['amenity', /^charging_station$/, 'charging', 0.31],
  ['amenity', /^(parking|parking_entrance)$/, 'parking', 0.28],
  ['amenity', /^hospital$/, 'health', 0.45],
  ['amenity', /^(clinic|doctors|dentist|pharmacy|veterinary)$/, 'health', 0.3],
  ['amenity', /^(university|college|school|kindergarten|library)$/, 'education', 0.35],
  ['amenity', /^(place_of_worship|theatre|cinema|arts_centre|casino)$/, 'attraction', 0.38],
  ['amenity', /^marketplace$/, 'shop', 0.38],
  ['tourism', /^(hotel|motel|hostel|guest_house|apartment|chalet|camp_site)$/, 'lodging', 0.33],
  ['tourism', /^(information|artwork)$/, 'attraction', 0.2],
  ['tourism', ANY_VALUE, 'attraction', 0.4],
  ['shop', /^supermarket$/, 'groceries', 0.35],
  ['shop', /^(convenience|grocery|greengrocer)$/, 'groceries', 0.3],
  ['shop', /^(mall|department_store)$/, 'shop', 0.35],
  ['shop', ANY_VALUE, 'shop', 0.3],
  ['healthcare', ANY_VALUE, 'health', 0.3],
  ['leisure', /^(park|garden|nature_reserve|playground)$/, 'park', 0.35],
  ['historic', ANY_VALUE, 'attraction', 0.28],
  ['amenity', /^(bicycle_rental|bicycle_parking|taxi|post_box|atm)$/, 'other', 0.15],
  ['amenity', ANY_VALUE, 'other', 0.3],
  ['leisure', ANY_VALUE, 'other', 0.3],
  ['office', ANY_VALUE, 'other', 0.28],
  ['craft', ANY_VALUE, 'shop', 0.28],
  ['highway', /^(services|rest_area)$/, 'parking', 0.35],
  ['highway', /^(bus_stop|platform)$/, 'transit', 0.16],
  ['railway', /^(tram_stop|subway_entrance)$/, 'transit', 0.16],
  ['public_transport', /^(station|platform)$/, 'transit', 0.16],
  ['highway', /^(motorway|trunk|primary|secondary|tertiary)$/, 'street', 0.45],
  ['highway', /^(residential|unclassified|living_street|pedestrian|road)$/, 'street', 0.42],
  ['highway', /^(service|track|footway|path|cycleway|bridleway|steps|.+_link)$/, 'street', 0.32],
  ['natural', ANY_VALUE, 'park', 0.25],
  ['waterway', ANY_VALUE, 'park', 0.2],
  ['mountain_pass', ANY_VALUE, 'attraction', 0.35],
  ['place', ANY_VALUE, 'other', 0.25],
  ['man_made', ANY_VALUE, 'other', 0.22],
  ['landuse', ANY_VALUE, 'other', 0.22],
  ['club', ANY_VALUE, 'other', 0.22],
  ['building', ANY_VALUE, 'other', 0.2],
  ['addr:housenumber', ANY_VALUE, 'other', 0.2],
];

function getProminenceBonus(tags: OsmTags, category: PlaceCategory): number {
  if (category === 'street') return 0;
  if (category !== 'settlement') return tags.wikidata || tags.wikipedia ? WIKIDATA_BONUS : 0;
  if (NATIONAL_CAPITAL_VALUE.test(tags.capital ?? '')) return CAPITAL_BONUS;
  const population = Number(tags.population);
  return population > 1 ? Math.log10(population) / 100 : 0;
}

/** Returns undefined when no rule matches `tags`, as for a power line. */
export function classifyTags(tags: OsmTags): FeatureClass | undefined {
  for (const [key, values, category, importance] of RULES) {
    const kind = tags[key];
    if (kind !== undefined && values.test(kind)) {
      const bonus = getProminenceBonus(tags, category);
      return { category, kindKey: key, kind, importance: importance + bonus };
    }
  }
  return undefined;
}

/** A public road for cars. Service roads and tracks are often private or disconnected. */
export function isDrivableRoad(tags: OsmTags): boolean {
  return (
    /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street)/.test(
      tags.highway ?? '',
    ) && !/^(no|private)$/.test(tags.motorcar ?? tags.motor_vehicle ?? tags.access ?? '')
  );
}

/** False for restricted access, as at a staff car park, and for a bicycle charging station. */
export function isOpenToDrivers(tags: OsmTags): boolean {
  const isForBicycles =
    tags.amenity === 'charging_station' && /^(yes|designated)$/.test(tags.bicycle ?? '');
  const carAccess = tags.motorcar ?? tags.car ?? (isForBicycles ? 'no' : undefined);
  return ![tags.access, carAccess].some((access = '') => RESTRICTED_ACCESS.test(access));
}
