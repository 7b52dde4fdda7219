import type { Coordinate } from '@pacenote/contract';

import { classifyTags, type FeatureClass } from './classifyTags';
import type { OsmTags } from '../osm/pbfReader';

/** A searchable OSM element, before its address is resolved and its duplicates are merged. */
export interface Feature extends Coordinate, FeatureClass {
  /** Empty for an address, which is named once its street is known. */
  name: string;
  aliases: string[];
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

export function isSearchable(tags: OsmTags): boolean {
  return Boolean(getName(tags) ?? tags['addr:housenumber']);
}

/** A named shop with a house number yields two features: the shop and its address. */
export function createFeatures(tags: OsmTags, { lat, lon }: Coordinate): Feature[] {
  const houseNumber = tags['addr:housenumber']?.replace(/\s*;\s*/g, ', ');
  const createFeature = (name: string, aliases: string[], featureClass: FeatureClass): Feature => ({
    name,
    aliases,
    category: featureClass.category,
    kind: featureClass.kind,
    importance: featureClass.importance,
    lat,
    lon,
    street: tags['addr:street'] ?? tags['addr:place'],
    houseNumber,
    postcode: tags['addr:postcode'],
    city: tags['addr:city'],
  });

  const features: Feature[] = [];
  const name = getName(tags);
  const featureClass = name ? classifyTags(tags) : undefined;
  if (name && featureClass) features.push(createFeature(name, getAliases(tags), featureClass));
  if (houseNumber) {
    // Shorter numbers rank first, so the prefix "1" reaches number 1 before 100 to 199.
    const importance = ADDRESS_IMPORTANCE / houseNumber.length;
    features.push(createFeature('', [], { category: 'address', kind: '', importance }));
  }
  return features;
}
