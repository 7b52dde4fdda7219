import type { Feature } from './feature';
import { Gazetteer } from './gazetteer';
import { inferSettlements } from './inferSettlements';
import { mergeDuplicates } from './mergeDuplicates';
import type { Extract } from './readExtract';
import { createStreetAddressFormatter, type StreetAddressFormatter } from './streetAddress';
import type { IndexedPlace } from '../search/writeSearchIndex';

/** What people call a kind of place, where the OSM tag value and its plural do not say it. */
const KIND_KEYWORDS = new Map([
  ['fuel', 'fuel petrol gas station stations'],
  ['charging_station', 'ev charger chargers charging station stations'],
  ['parking', 'parking car park parks'],
  ['aerodrome', 'airport airports'],
  ['station', 'train railway station stations'],
  ['halt', 'train railway station stations'],
  ['cafe', 'cafe cafes coffee shop shops'],
  ['pharmacy', 'pharmacy pharmacies chemist chemists'],
  ['yes', ''],
]);

function joinDistinct(parts: (string | undefined)[], separator: string): string {
  return [...new Set(parts.filter(Boolean))].join(separator);
}

/** The address line of a settlement, such as "Village near Vaduz". */
function describeSettlement({ kind, name, city }: Feature, townName: string | undefined): string {
  const label = kind[0].toUpperCase() + kind.slice(1);
  if (kind === 'village' || kind === 'hamlet') return joinDistinct([label, townName], ' near ');
  if (kind === 'city' || kind === 'town' || city === name) return label;
  return joinDistinct([label, city], ' in ');
}

function describeFeature(
  feature: Feature,
  gazetteer: Gazetteer,
  formatStreetAddress: StreetAddressFormatter,
): Pick<IndexedPlace, 'address' | 'keywords' | 'context'> {
  const { category, kind, city, postcode, lat, lon } = feature;
  const cityNames = city ? [city, ...gazetteer.getSettlementAliases(city)] : [];
  const areaNames = [...cityNames, ...gazetteer.countryNames];
  if (category === 'settlement') {
    const townName = gazetteer.findTownName(feature);
    const context = joinDistinct([townName, ...areaNames], ' ');
    return { address: describeSettlement(feature, townName), keywords: '', context };
  }

  const isPointOfInterest = category !== 'street' && category !== 'address';
  const streetAddress = isPointOfInterest ? formatStreetAddress(feature) : undefined;
  const district = gazetteer.findDistrictName(feature);
  const address = joinDistinct([streetAddress ?? district, city], ', ');
  const kindKeywords = isPointOfInterest
    ? (KIND_KEYWORDS.get(kind) ?? `${kind} ${kind}s`)
    : undefined;
  return {
    address: address || `${lat.toFixed(4)}, ${lon.toFixed(4)}`,
    keywords: joinDistinct([kindKeywords, postcode], ' '),
    context: joinDistinct([streetAddress, district, ...areaNames], ' '),
  };
}

/** Turns the features of `extract` into search results. Fills their missing fields in place. */
export function buildPlaces(extract: Extract): IndexedPlace[] {
  const features = extract.features.concat(inferSettlements(extract));
  const gazetteer = new Gazetteer(features, extract.streetPoints, extract.countryNames);
  const formatStreetAddress = createStreetAddressFormatter(features);

  for (const feature of features) {
    feature.city ??= gazetteer.findSettlementName(feature);
    if (feature.category !== 'street') feature.street ??= gazetteer.findStreetName(feature);
    if (feature.category === 'address') feature.name = formatStreetAddress(feature) ?? '';
  }

  return mergeDuplicates(features.filter(({ name }) => name !== '')).map((feature) => {
    const { name, aliases, category, importance, lat, lon } = feature;
    const { address, keywords, context } = describeFeature(feature, gazetteer, formatStreetAddress);
    return { name, address, lat, lon, category, importance, aliases, keywords, context };
  });
}
