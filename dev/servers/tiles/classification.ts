import type { OsmTags } from '../../../server/src/osm/pbfReader';

/** Maps a class to the tags that select it. The first matching class is used. */
type TagRules<Class extends string> = Record<Class, Record<string, RegExp>>;

const AREA_RULES = {
  building: { building: /^(?!no$)/ },
  water: { natural: /^water$/, waterway: /^(riverbank|dock)$/, landuse: /^(reservoir|basin)$/ },
  wood: { natural: /^(wood|scrub)$/, landuse: /^forest$/ },
  park: {
    leisure: /^(park|garden|pitch|golf_course|playground)$/,
    landuse: /^(grass|cemetery|recreation_ground|village_green|allotments)$/,
  },
  field: { landuse: /^(farmland|meadow|orchard|vineyard)$/, natural: /^(grassland|heath)$/ },
  paved: { place: /^square$/, amenity: /^parking$/, railway: /^platform$/ },
};

const LINE_RULES = {
  highway: { highway: /^(motorway|trunk)$/ },
  major: { highway: /^(primary|secondary)$/ },
  collector: { highway: /^tertiary$|_link$/ },
  minor: { highway: /^(residential|unclassified|living_street)$/ },
  service: { highway: /^(service|pedestrian|track)$/ },
  path: { highway: /^(footway|path|cycleway|steps)$/ },
  railway: { railway: /^(rail|light_rail|narrow_gauge)$/ },
  river: { waterway: /^(river|canal)$/ },
  stream: { waterway: /^stream$/ },
};

const SETTLEMENT_RULES = {
  town: { place: /^(city|town)$/ },
  village: { place: /^village$/ },
  suburb: { place: /^(suburb|quarter|hamlet)$/ },
};

/** Keys are Material Icons ligatures. */
const LANDMARK_ICON_RULES = {
  train: { railway: /^station$/ },
  local_hospital: { amenity: /^hospital$/ },
  local_gas_station: { amenity: /^fuel$/ },
  account_balance: { amenity: /^townhall$/ },
  storefront: { amenity: /^marketplace$/ },
  castle: { historic: /^castle$/ },
};

const PLACE_ICON_RULES = {
  directions_bus: { amenity: /^bus_station$/ },
  museum: { tourism: /^museum$/ },
  church: { religion: /^christian$/ },
  theater_comedy: { amenity: /^(theatre|cinema)$/ },
  school: { amenity: /^(school|college|university)$/ },
  local_library: { amenity: /^library$/ },
  local_parking: { amenity: /^parking$/ },
  shopping_cart: { shop: /^(supermarket|mall)$/ },
};

const BUSINESS_ICON_RULES = {
  hotel: { tourism: /^(hotel|guest_house)$/ },
  restaurant: { amenity: /^(restaurant|pub)$/ },
  local_cafe: { amenity: /^cafe$/, shop: /^bakery$/ },
};

export type AreaClass = keyof typeof AREA_RULES;
export type LineClass = keyof typeof LINE_RULES;
export type PointClass = keyof typeof SETTLEMENT_RULES | 'landmark' | 'place' | 'business';

function createClassifier<Class extends string>(
  rules: TagRules<Class>,
): (tags: OsmTags) => Class | undefined {
  const patterns = (Object.keys(rules) as Class[]).flatMap((name) =>
    Object.entries(rules[name]).map(([key, pattern]) => ({ name, key, pattern })),
  );
  return (tags) =>
    patterns.find(({ key, pattern }) => tags[key] !== undefined && pattern.test(tags[key]))?.name;
}

export const classifyArea = createClassifier(AREA_RULES);
export const classifyLine = createClassifier(LINE_RULES);
const classifySettlement = createClassifier(SETTLEMENT_RULES);
const ICON_CLASSIFIERS = [
  ['landmark', createClassifier(LANDMARK_ICON_RULES)],
  ['place', createClassifier(PLACE_ICON_RULES)],
  ['business', createClassifier(BUSINESS_ICON_RULES)],
] as const;

export function classifyPoint(tags: OsmTags): { kind: PointClass; icon?: string } | undefined {
  const settlementClass = classifySettlement(tags);
  if (settlementClass) return { kind: settlementClass };
  for (const [kind, classifyIcon] of ICON_CLASSIFIERS) {
    const icon = classifyIcon(tags);
    if (icon) return { kind, icon };
  }
  return undefined;
}
