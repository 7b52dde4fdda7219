import { distinguishAddresses } from './distinguishAddresses';
import type { Feature } from './feature';
import { Gazetteer } from './gazetteer';
import { inferSettlements } from './inferSettlements';
import { findJunctions, type Junction } from './junctions';
import { mergeDuplicates } from './mergeDuplicates';
import type { Extract } from './readExtract';
import { createStreetAddressFormatter, type StreetAddressFormatter } from './streetAddress';
import { normalizeNumbers } from '../search/numberWords';
import { getKindLabel } from '../search/placeKinds';
import { getNameKey } from '../search/tokenize';
import type { IndexedPlace } from '../search/writeSearchIndex';

const JUNCTION_IMPORTANCE = 0.3;

function joinDistinct(parts: (string | undefined)[], separator: string): string {
  return [...new Set(parts.filter(Boolean))].join(separator);
}

/** The address line of a settlement, such as "Village near Vaduz". */
function formatSettlementAddress(
  { kind, name, city }: Feature,
  townName: string | undefined,
): string {
  const label = kind[0].toUpperCase() + kind.slice(1);
  if (kind === 'village' || kind === 'hamlet') return joinDistinct([label, townName], ' near ');
  if (kind === 'city' || kind === 'town' || city === name) return label;
  return joinDistinct([label, city], ' in ');
}

function formatAddress({ lat, lon }: Feature | Junction, parts: (string | undefined)[]): string {
  return joinDistinct(parts, ', ') || `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

interface StreetForms {
  key: string;
  /** "5 Avenue" for "Fifth Avenue". Undefined when the name has no such number. */
  nameInDigits: string | undefined;
}

class PlaceBuilder {
  /** Many houses share each street, so its forms are computed once. */
  private readonly streetForms = new Map<string, StreetForms>();

  constructor(
    private readonly gazetteer: Gazetteer,
    private readonly formatStreetAddress: StreetAddressFormatter,
  ) {}

  buildPlace(feature: Feature): IndexedPlace {
    const { name, aliases, category, importance, lat, lon, city, postcode } = feature;
    const district = this.gazetteer.findDistrictName(feature);
    const place: IndexedPlace = {
      name,
      address: formatAddress(feature, [district, city]),
      lat,
      lon,
      category,
      importance,
      aliases,
      keywords: joinDistinct([feature.operator, postcode], ' '),
      context: this.formatContext([district], city),
    };
    if (category === 'settlement') return Object.assign(place, this.describeSettlement(feature));
    if (category === 'street') return Object.assign(place, this.describeStreet(feature));
    if (category === 'address') return Object.assign(place, this.describeHouse(feature));
    return Object.assign(place, this.describePointOfInterest(feature, district));
  }

  buildJunction(junction: Junction): IndexedPlace {
    const { streets, lat, lon } = junction;
    const city = this.gazetteer.findSettlementName(junction);
    const district = this.gazetteer.findDistrictName({ lat, lon, city });
    const [first, second] = streets.map((street) => this.joinStreetForms(street));
    return {
      name: streets.join(' & '),
      address: formatAddress(junction, [district, city]),
      lat,
      lon,
      category: 'street',
      kind: 'Junction',
      importance: JUNCTION_IMPORTANCE,
      aliases: [],
      keywords: '',
      context: this.formatContext([district], city),
      junctionStreets: [first, second],
    };
  }

  private describeSettlement(feature: Feature): Partial<IndexedPlace> {
    const townName = this.gazetteer.findTownName(feature);
    const context = this.formatContext([townName], feature.city);
    return { address: formatSettlementAddress(feature, townName), keywords: '', context };
  }

  private describeStreet({ name, aliases, city }: Feature): Partial<IndexedPlace> {
    const { key, nameInDigits } = this.getStreetForms(name);
    return { aliases: aliases.concat(nameInDigits ?? []), streetKey: `${key} ${city}` };
  }

  private describeHouse({ street = '', houseNumber = '', city }: Feature): Partial<IndexedPlace> {
    const { key, nameInDigits } = this.getStreetForms(street);
    const alias = nameInDigits && this.formatStreetAddress({ street: nameInDigits, houseNumber });
    return {
      aliases: alias ? [alias] : [],
      streetKey: `${key} ${city}`,
      houseNumber: parseInt(houseNumber, 10) || undefined,
    };
  }

  private describePointOfInterest(
    feature: Feature,
    district: string | undefined,
  ): Partial<IndexedPlace> {
    const { street = '', city, kindKey, kind, kindIds, isUnnamed } = feature;
    const streetAddress = this.formatStreetAddress(feature);
    const { nameInDigits } = this.getStreetForms(street);
    return {
      address: formatAddress(feature, [streetAddress ?? district, city]),
      context: this.formatContext([streetAddress, nameInDigits, district], city),
      kind: getKindLabel(kindKey, kind),
      kindIds,
      isUnnamed,
    };
  }

  private formatContext(parts: (string | undefined)[], city: string | undefined): string {
    const cityNames = city ? [city, ...this.gazetteer.getSettlementAliases(city)] : [];
    return joinDistinct([...parts, ...cityNames, ...this.gazetteer.countryNames], ' ');
  }

  /** Returns the words of both forms of `street`, each once. */
  private joinStreetForms(street: string): string {
    const { nameInDigits = '' } = this.getStreetForms(street);
    return joinDistinct(`${street} ${nameInDigits}`.split(' '), ' ');
  }

  private getStreetForms(street: string): StreetForms {
    let forms = this.streetForms.get(street);
    if (!forms) {
      const nameInDigits = normalizeNumbers(street);
      forms = {
        key: getNameKey(nameInDigits),
        nameInDigits: nameInDigits === street ? undefined : nameInDigits,
      };
      this.streetForms.set(street, forms);
    }
    return forms;
  }
}

/** Converts the features of `extract` to places. Sets their missing fields in place. */
export function buildPlaces(extract: Extract): IndexedPlace[] {
  const features = extract.features.concat(inferSettlements(extract));
  const gazetteer = new Gazetteer(features, extract.streetPoints, extract.countryNames);
  const formatStreetAddress = createStreetAddressFormatter(features);

  for (const feature of features) {
    feature.city ??= gazetteer.findSettlementName(feature);
    if (feature.category !== 'street') feature.street ??= gazetteer.findStreetName(feature);
    if (feature.category === 'address') feature.name = formatStreetAddress(feature) ?? '';
  }

  const builder = new PlaceBuilder(gazetteer, formatStreetAddress);
  const places = mergeDuplicates(features.filter(({ name }) => name !== ''))
    .map((feature) => builder.buildPlace(feature))
    .concat(findJunctions(extract.streetWays).map((junction) => builder.buildJunction(junction)));
  distinguishAddresses(places);
  return places;
}
