import type { Coordinate } from '@pacenote/contract';

import { classifyTags, type FeatureClass, isOpenToDrivers } from './classifyTags';
import type { OsmTags } from '../osm/pbfReader';
import { findKindIds, getKindLabel, isDriverStop } from '../search/placeKinds';

/** A searchable OSM element, before its address is resolved and its duplicates are merged. */
export interface Feature extends Coordinate, FeatureClass {
  /** Empty for an address, which is named once its street is known. */
  name: string;
  aliases: string[];
  kindIds: string[];
  /** A driver stop without a `name` tag or a brand. `name` is its operator or its kind. */
  isUnnamed?: boolean;
  operator?: string;
  street?: string;
  houseNumber?: string;
  postcode?: string;
  city?: string;
}

const ALIAS_KEYS = ['name:en', 'int_name', 'alt_name', 'short_name', 'official_name', 'brand'];
const TRANSLATION_KEY = /^name:[a-z]{2,3}([-_]\w+)?$/;
/** More translations than this are exonyms of a famous place, not the local languages. */
const MAX_TRANSLATION_COUNT = 5;

const ADDRESS_IMPORTANCE = 0.1;
/** Subtracted from `importance`, so that an unnamed stop ranks below a named one of its kind. */
const UNNAMED_PENALTY = 0.05;

function getAliases(tags: OsmTags): string[] {
  const translationKeys = Object.keys(tags).filter((key) => TRANSLATION_KEY.test(key));
  const keys = ALIAS_KEYS.concat(
    translationKeys.length <= MAX_TRANSLATION_COUNT ? translationKeys : [],
  );
  return keys.flatMap((key) => tags[key]?.split(';') ?? []);
}

function getName(tags: OsmTags): string | undefined {
  return (tags.name ?? tags['name:en'] ?? tags.brand ?? tags['addr:housename'])?.trim();
}

function isPublicStop(tags: OsmTags): boolean {
  const featureClass = (tags.amenity ?? tags.shop ?? tags.highway) && classifyTags(tags);
  if (!featureClass) return false;
  return isDriverStop(`${featureClass.kindKey}/${featureClass.kind}`) && isOpenToDrivers(tags);
}

export function isSearchable(tags: OsmTags): boolean {
  return Boolean(getName(tags) ?? tags['addr:housenumber']) || isPublicStop(tags);
}

function createFeature(
  tags: OsmTags,
  { lat, lon }: Coordinate,
  featureClass: FeatureClass,
): Feature {
  return {
    name: '',
    aliases: [],
    kindIds: [],
    category: featureClass.category,
    kindKey: featureClass.kindKey,
    kind: featureClass.kind,
    importance: featureClass.importance,
    lat,
    lon,
    street: tags['addr:street'] ?? tags['addr:place'],
    houseNumber: tags['addr:housenumber']?.replace(/\s*;\s*/g, ', '),
    postcode: tags['addr:postcode'],
    city: tags['addr:city'],
  };
}

function createPlaceFeatures(tags: OsmTags, coordinate: Coordinate): Feature[] {
  const name = getName(tags);
  const isStop = isPublicStop(tags);
  const featureClass = name || isStop ? classifyTags(tags) : undefined;
  if (!featureClass) return [];

  const { category, kindKey, kind } = featureClass;
  const feature = createFeature(tags, coordinate, featureClass);
  feature.name = name || (tags.operator ?? getKindLabel(kindKey, kind));
  feature.aliases = getAliases(tags);
  if (category === 'street' || category === 'settlement') return [feature];

  // A private car park is found by its name, but not as "parking".
  feature.kindIds = findKindIds(tags, category).filter(
    (kindId) => !isDriverStop(kindId) || isOpenToDrivers(tags),
  );
  // The operator and network of a driver stop are aliases, like the brand of a shop.
  if (isStop) feature.aliases.push(...[tags.operator ?? [], tags.network ?? []].flat());
  else feature.operator = tags.operator;
  if (!name) {
    feature.isUnnamed = true;
    feature.importance -= UNNAMED_PENALTY;
  }
  return [feature];
}

function createAddressFeatures(tags: OsmTags, coordinate: Coordinate): Feature[] {
  const houseNumber = tags['addr:housenumber'];
  if (!houseNumber) return [];
  // Shorter numbers rank first, so the prefix "1" returns number 1 before 100 to 199.
  const importance = ADDRESS_IMPORTANCE / houseNumber.length;
  return [
    createFeature(tags, coordinate, { category: 'address', kindKey: '', kind: '', importance }),
  ];
}

/** A named shop with a house number yields two features: the shop and its address. */
export function createFeatures(tags: OsmTags, coordinate: Coordinate): Feature[] {
  return [...createPlaceFeatures(tags, coordinate), ...createAddressFeatures(tags, coordinate)];
}
